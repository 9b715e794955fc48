// Runs the backend. docs/backend.md lists its settings.
import { REQUEST_TIMEOUT_MS } from '@headland/contract';

import { loadContent } from '../src/Content/Load.js';
import { openDatabase } from '../src/Database/Database.js';
import { createQuota } from '../src/Database/Quota.js';
import { createStoryStore } from '../src/Database/StoryStore.js';
import { createChatModel } from '../src/Model/ChatModel.js';
import { reasonOf } from '../src/Refusal.js';
import { createServer } from '../src/Server.js';
import { modelIn, readSettings, SERVER_SETTINGS } from '../src/Settings.js';

/** Lets requests under way finish, for as long as the app would wait for one. */
async function shutDown(server) {
    server.log.info('Shutting down');
    setInterval(() => server.server.closeIdleConnections(), 200).unref();
    setTimeout(() => server.server.closeAllConnections(), REQUEST_TIMEOUT_MS).unref();
    await server.close();
}

async function serve() {
    const settings = readSettings(SERVER_SETTINGS, process.env);
    if (Boolean(settings.TLS_CERT) !== Boolean(settings.TLS_KEY)) {
        throw new Error('Set both TLS_CERT and TLS_KEY, or neither.');
    }
    const database = openDatabase(settings.DATABASE_URL, (message) => server.log.warn(message));
    const server = createServer({
        content: loadContent(),
        model: createChatModel(modelIn(settings)),
        stories: createStoryStore(database),
        quota: createQuota(database, {
            secret: settings.QUOTA_SECRET,
            perMinute: settings.MENTOR_PER_MINUTE,
            perDay: settings.MENTOR_PER_DAY,
            totalPerDay: settings.MENTOR_TOTAL_PER_DAY
        }),
        trustProxy: settings.TRUST_PROXY,
        https: settings.TLS_CERT && { cert: settings.TLS_CERT, key: settings.TLS_KEY },
        logger: true
    });
    server.addHook('onClose', database.close);
    for (const signal of ['SIGTERM', 'SIGINT']) {
        process.on(signal, () => shutDown(server));
    }
    await server.listen({ host: settings.HOST, port: settings.PORT });
    await database.ready().catch((error) => server.log.error(`Serving content only for now: ${reasonOf(error)}`));
}

serve().catch((error) => {
    console.error(reasonOf(error));
    process.exitCode = 1;
});
