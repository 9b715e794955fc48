// The preview at /, and the stand-in backend under /api.
import { fileURLToPath } from 'node:url';
import { ContentError } from '@headland/server';
import { createServer } from 'vite';

import { createStandInBackend } from './backend/index.js';

const { HOST = '127.0.0.1', PORT = '5173' } = process.env;

try {
    if (!/^\s*\d{1,5}\s*$/.test(PORT)) {
        throw new Error(`PORT must be a number, not "${PORT}".`);
    }
    const backend = await createStandInBackend();
    await backend.ready();
    const api = {
        name: 'stand-in-backend',
        configureServer({ middlewares }) {
            middlewares.use('/api', (request, response) => backend.routing(request, response));
        }
    };
    const preview = await createServer({
        configFile: fileURLToPath(new URL('vite.config.mjs', import.meta.url)),
        plugins: [api],
        server: { host: HOST, port: Number(PORT), strictPort: true }
    });
    await preview.listen();
    console.log(`Headland is at http://${HOST}:${Number(PORT)}`);
} catch (error) {
    console.error(error instanceof ContentError ? `content/ has faults:\n${error.message}` : error.message);
    process.exit(1);
}
