// React Native's command line and the Hermes compiler. Paths are from the project's root.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

export const read = (file) => readFileSync(file, 'utf8');

export function ensure(condition, fault) {
    if (!condition) {
        throw new Error(fault);
    }
}

/** Returns what a program prints, and throws it if the program fails. */
export function run(command, ...args) {
    const { status, stdout, stderr, error } = spawnSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });
    ensure(status === 0, error?.message ?? stdout + stderr);
    return stdout;
}

export const reactNative = (...args) => run(process.execPath, 'node_modules/react-native/cli.js', ...args);

/** Writes a release bundle to `<stem>.js` and `<stem>.map`, and returns the files that went into it. */
export function bundleRelease(phone, entry, stem) {
    // A release build leaves minifying to Hermes.
    const release = ['--entry-file', entry, '--dev', 'false', '--minify', 'false', '--max-workers', '2'];
    const outputs = ['--bundle-output', `${stem}.js`, '--sourcemap-output', `${stem}.map`];
    // Metro's cache outlives a change to babel.config.js.
    reactNative('bundle', '--reset-cache', '--platform', phone, ...release, ...outputs);
    return JSON.parse(read(`${stem}.map`)).sources.map((file) => path.relative('.', file));
}

/** Compiles `<stem>.js` to `<stem>.hbc`, and returns its size in bytes. */
export function compileBytecode(stem) {
    run(HERMESC, '-O', '-w', '-emit-binary', '-out', `${stem}.hbc`, `${stem}.js`);
    return statSync(`${stem}.hbc`).size;
}
