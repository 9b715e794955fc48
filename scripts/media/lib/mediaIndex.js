import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from './paths.js';

const INDEX = 'index.json';

const sha256 = (data) => createHash('sha256').update(data).digest('hex');
const sortKeys = (object) => Object.fromEntries(Object.entries(object).sort(([a], [b]) => (a < b ? -1 : 1)));

function readIndex(folder) {
    const file = path.join(folder, INDEX);
    return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
}

/** A short hash of what a job is made from. Source text and the order of keys play no part in it. */
export function fingerprint({ id, version, recipe, inputs = [] }) {
    const files = inputs.map((input) => {
        const file = path.resolve(ROOT, input);
        if (!existsSync(file)) {
            throw new Error(`"${id}" is made from ${input}, which was not found.`);
        }
        return sha256(readFileSync(file));
    });
    const inKeyOrder = (_, value) => (value?.constructor === Object ? sortKeys(value) : value);
    return sha256(JSON.stringify({ version, recipe, files }, inKeyOrder)).slice(0, 16);
}

/** Whether `file` was made from this fingerprint and has not been touched since. */
export function isCurrent(file, recipe) {
    const entry = readIndex(path.dirname(file))[path.basename(file)];
    return entry?.recipe === recipe && existsSync(file) && entry.sha256 === sha256(readFileSync(file));
}

/** Enters `file` in the index of its folder, drops the entries of deleted files, and returns the new entry. */
export function recordFile(file, { recipe, durationSec }) {
    const folder = path.dirname(file);
    const data = readFileSync(file);
    const entry = { bytes: data.length, sha256: sha256(data), durationSec, recipe };
    const kept = Object.entries(readIndex(folder)).filter(([name]) => existsSync(path.join(folder, name)));
    const index = sortKeys({ ...Object.fromEntries(kept), [path.basename(file)]: entry });
    writeFileSync(path.join(folder, INDEX), `${JSON.stringify(index, null, 4)}\n`);
    return entry;
}
