import { spawn } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import YAML from 'yaml';

import { completionOf, createFakeModel } from '../../dev/backend/FakeModel.js';
import { createServer, loadContent } from '../index.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const MEDIA = { audio: ['rain.aac', 'rest.m4a'], herald: ['forest.jpg', 'space.jpg'], lessons: ['001.mp4'] };
export const MEDIA_BYTES = randomBytes(5000);

export const quote = (id, more) => ({
    id,
    text: `The words of ${id}.`,
    author: 'Seneca',
    source: 'Letters 1.1',
    category: 'fear',
    keywords: ['worry'],
    ...more
});
export const scenario = (id, more) => ({
    id,
    version: 1,
    title: 'A wait',
    tags: ['work'],
    situation: 'The café is shut.',
    quoteId: 'calm',
    tryToday: 'Wait.',
    options: [
        { id: 'a', kind: 'reason', motive: 'wisdom', xp: 20, text: 'Walk on.', outcome: 'You find another.' },
        { id: 'b', kind: 'emotion', motive: 'anger', xp: 0, text: 'Knock.', outcome: 'Nobody comes.' }
    ],
    ...more
});
const sound = (file, room) => ({
    id: room,
    title: 'Sound',
    description: 'Quiet.',
    room,
    audioPath: `/media/audio/${file}`,
    coverPath: '/media/herald/forest.jpg'
});
export const telling = (title) => ({
    title,
    summary: 'It happened.',
    reframe: 'Take heart.',
    category: 'science',
    source: 'Test Gazette'
});

/** Writes a small content folder, with `changes` (items, or a file's exact bytes) over it. */
export function writeContent(t, changes = {}) {
    const root = mkdtempSync(path.join(tmpdir(), 'headland-content-'));
    t.after(() => rmSync(root, { recursive: true }));
    const figures = { bytes: MEDIA_BYTES.length, sha256: createHash('sha256').update(MEDIA_BYTES).digest('hex') };
    const files = {
        'quotes/01.yaml': [quote('calm'), quote('delay', { category: 'anger', keywords: ['traffic'] })],
        'scenarios/01.yaml': [scenario('first')],
        'scenarios/02.yaml': [scenario('second'), scenario('third')],
        'lessons/01.yaml': [1, 2].map((day) => ({
            day,
            module: 'One',
            title: 'Day',
            quoteId: 'calm',
            idea: 'Idea',
            body: 'One.\n\nTwo.'
        })),
        'tracks/01.yaml': [sound('rain.aac', 'nature')],
        'guides/01.yaml': [sound('rest.m4a', 'nsdr')],
        'stories/archive.yaml': [1, 2, 3, 4, 5, 6].map((n) => ({
            ...telling(`Old ${n}`),
            id: `old-${n}`,
            year: 1900 + n,
            imagePath: '/media/herald/space.jpg'
        }))
    };
    for (const [folder, names] of Object.entries(MEDIA)) {
        const entry = folder === 'herald' ? figures : { ...figures, durationSec: 60 };
        names.forEach((name) => (files[`media/${folder}/${name}`] = MEDIA_BYTES));
        files[`media/${folder}/index.json`] = JSON.stringify(Object.fromEntries(names.map((name) => [name, entry])));
    }
    for (const [name, value] of Object.entries({ ...files, ...changes })) {
        mkdirSync(path.dirname(path.join(root, name)), { recursive: true });
        writeFileSync(path.join(root, name), Array.isArray(value) ? YAML.stringify(value) : value);
    }
    return root;
}

/** The backend on that small content. `server.logged` holds its log lines. */
export function backend(t, parts = {}) {
    const logged = [];
    const server = createServer({
        content: parts.content ?? loadContent(writeContent(t)),
        model: createFakeModel(),
        stories: { edition: async () => [] },
        quota: null,
        forceCloseConnections: true,
        logger: { level: 'trace', stream: { write: (line) => logged.push(line) } },
        ...parts
    });
    t.after(() => server.close());
    return Object.assign(server, { logged });
}

/** Serves `handler` on loopback until the test ends, and resolves with its address. */
export async function listen(t, handler) {
    const server = http.createServer(handler).listen(0, '127.0.0.1');
    await once(server, 'listening');
    t.after(() => server.close().closeAllConnections());
    return `http://127.0.0.1:${server.address().port}`;
}

/** A chat-completions server. `answer(data, call)` returns the model's object, or writes to `call.response` itself. */
export async function modelServer(t, answer) {
    const calls = [];
    const url = await listen(t, async (request, response) => {
        const call = { request, response, body: await json(request) };
        calls.push(call);
        const said = await answer(JSON.parse(call.body.messages[1].content), call);
        if (said && said !== response) {
            response.end(JSON.stringify(completionOf(JSON.stringify(said))));
        }
    });
    return { url, name: 'test-model', calls };
}

export const advising =
    (more) =>
    ({ passages }) => ({ verdict: 'advise', passage: passages[0].id, advice: 'Breathe.', ...more });
export const editing =
    (more) =>
    ({ items, title }) =>
        items ? { picks: items.map(({ id }) => id) } : { ...telling(title), theme: 'space', ...more?.(title) };

export const rss = (...titles) =>
    `<rss version="2.0"><channel><title>Test Gazette</title>${titles
        .map(
            (title) =>
                `<item><title>${title}</title><link>https://news.example/${title}</link><description>About ${title}.</description></item>`
        )
        .join('')}</channel></rss>`;

/** Runs one of the project's scripts with only the given settings. `finished` resolves with its exit code. */
export function run(t, args, env = {}) {
    const child = spawn(process.execPath, args, { cwd: ROOT, env });
    const script = { child, output: '', finished: once(child, 'close').then(([code]) => code) };
    [child.stdout, child.stderr].forEach((stream) => stream.on('data', (chunk) => (script.output += chunk)));
    t.after(() => child.kill('SIGKILL'));
    return script;
}

/** Runs `npm run server`'s script, and resolves once it listens. */
export async function startInstance(t, settings) {
    const env = {
        PORT: '0',
        MODEL_NAME: 'test-model',
        TRUST_PROXY: 'loopback',
        QUOTA_SECRET: 's'.repeat(32),
        ...settings
    };
    const instance = run(t, ['server/bin/serve.js'], env);
    instance.url = await new Promise((resolve, reject) => {
        instance.child.stdout.on('data', () => {
            const address = /listening at (http[^"]+)"/.exec(instance.output)?.[1];
            return address && resolve(address);
        });
        instance.finished.then(() => reject(new Error(instance.output)));
    });
    instance.ask = (text, from = '192.0.2.1') =>
        fetch(`${instance.url}/mentor`, {
            method: 'POST',
            headers: { 'content-type': 'application/json', 'x-forwarded-for': from },
            body: JSON.stringify({ text })
        });
    return instance;
}
