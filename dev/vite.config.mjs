import { fileURLToPath } from 'node:url';
import babel from '@babel/core';

import appBabel from '../babel.config.js';

const at = (path) => fileURLToPath(new URL(path, import.meta.url));

// The libraries' own browser builds are named .web.js. Our code has no such files.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

/** Our files go through the phone's Babel plugins, with JSX for the browser. */
const ourBabel = {
    name: 'headland-babel',
    enforce: 'pre',
    async transform(code, id) {
        if (!id.endsWith('.js') || id.includes('/node_modules/') || id.startsWith('\0')) {
            return null;
        }
        const presets = [['@babel/preset-react', { runtime: 'automatic' }]];
        const result = await babel.transformAsync(code, {
            filename: id,
            cwd: at('..'),
            configFile: false,
            sourceMaps: true,
            presets,
            plugins: appBabel.plugins,
            overrides: appBabel.overrides
        });
        return { code: result.code, map: result.map };
    }
};

export default ({ mode }) => ({
    root: at('.'),
    cacheDir: at('../node_modules/.vite'),
    plugins: [ourBabel],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    define: { __DEV__: mode !== 'production', global: 'globalThis', 'process.env': JSON.stringify({ NODE_ENV: mode }) },
    optimizeDeps: { rolldownOptions: { plugins: [ourBabel], resolve: { extensions }, moduleTypes } },
    server: { fs: { allow: [at('..')] } },
    build: {
        outDir: at('../build/preview'),
        emptyOutDir: true,
        chunkSizeWarningLimit: 4000,
        rolldownOptions: { moduleTypes }
    }
});
