import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { runJobs } from '../runner.js';
import { temporaryFolder } from './support.js';

const ABSENT = { command: 'headland-absent-tool', hint: 'Install it first.' };

function setUp(t) {
    const root = temporaryFolder(t);
    const lines = [];
    const render = t.mock.fn(({ file, progress }) => {
        progress('writing');
        writeFileSync(file, 'abc');
        return { durationSec: 1.5 };
    });
    const job = { id: 'a', output: 'out/a.txt', version: 1, recipe: { x: 1, y: 2 }, render };
    return {
        root,
        lines,
        renders: () => render.mock.callCount(),
        read: (name) => readFileSync(path.join(root, 'out', name), 'utf8'),
        run: (changes, force) => runJobs([{ ...job, ...changes }], { root, force, log: (line) => lines.push(line) })
    };
}

test('writes the file and its index entry, and shows progress', async (t) => {
    const { run, read, lines } = setUp(t);
    await run();
    const { recipe, ...entry } = JSON.parse(read('index.json'))['a.txt'];
    const sha256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
    assert.deepEqual(entry, { bytes: 3, sha256, durationSec: 1.5 });
    assert.match(recipe, /^[0-9a-f]{16}$/);
    assert.deepEqual(lines.slice(0, 2), ['[1/1] out/a.txt', '    writing']);
});

test('skips an unchanged job, whatever the order of its keys, and asks for no tool', async (t) => {
    const { run, renders } = setUp(t);
    await run();
    await run({ recipe: { y: 2, x: 1 }, tools: [ABSENT] });
    assert.equal(renders(), 1);
});

test('renders again for a new version, a new recipe or force', async (t) => {
    const { run, renders } = setUp(t);
    await run();
    await run({}, true);
    await run({ version: 2 });
    await run({ version: 2, recipe: { x: 2, y: 2 } });
    assert.equal(renders(), 4);
});

test('renders again when an input or the output was changed', async (t) => {
    const { run, renders, root } = setUp(t);
    const inputs = [path.join(root, 'input')];
    for (const [file, text] of [
        ['input', 'one'],
        ['input', 'two'],
        ['out/a.txt', 'xyz']
    ]) {
        writeFileSync(path.join(root, file), text);
        await run({ inputs });
    }
    assert.equal(renders(), 3);
});

test('keeps the entries of other files and drops those of deleted ones', async (t) => {
    const { run, read, root } = setUp(t);
    await run({ output: 'out/c.txt' });
    await run({ output: 'out/b.txt' });
    rmSync(path.join(root, 'out/b.txt'));
    await run();
    assert.deepEqual(Object.keys(JSON.parse(read('index.json'))), ['a.txt', 'c.txt']);
});

test('names every missing tool before it renders anything', async (t) => {
    const { run, renders } = setUp(t);
    await assert.rejects(run({ tools: [ABSENT, { file: 'absent.sf3', hint: 'Fetch it.' }] }), {
        message: 'headland-absent-tool was not found. Install it first.\nabsent.sf3 was not found. Fetch it.'
    });
    assert.equal(renders(), 0);
});

test('names a missing input', async (t) => {
    await assert.rejects(setUp(t).run({ inputs: ['absent.wav'] }), /"a" is made from absent.wav, which was not found/);
});

test('leaves the old file alone when a job fails', async (t) => {
    const { run, read } = setUp(t);
    await run();
    const render = ({ file }) => {
        writeFileSync(file, 'half');
        throw new Error('No ink.');
    };
    await assert.rejects(run({ version: 2, render }), { message: 'Could not render out/a.txt: No ink.' });
    assert.equal(read('a.txt'), 'abc');
});
