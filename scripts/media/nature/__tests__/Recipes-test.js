import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from 'yaml';

import { assertNear, noise, temporaryFolder } from '../../lib/__tests__/support.js';
import { decode, ffmpegOn, measureLoudness } from '../../lib/ffmpeg.js';
import { FRAME } from '../../lib/loop.js';
import { fingerprint, isCurrent } from '../../lib/mediaIndex.js';
import { ROOT } from '../../lib/paths.js';
import { runJobs } from '../../lib/runner.js';
import { jobs } from '../index.js';

function folderWith(t, recipe) {
    const folder = temporaryFolder(t);
    writeFileSync(path.join(folder, 'harbour.yaml'), recipe);
    return folder;
}

test('every listed track has a recipe, and its committed file was made from that recipe', () => {
    const tracks = parse(readFileSync(path.join(ROOT, 'content/tracks/nature.yaml'), 'utf8'));
    const current = jobs().filter((job) => isCurrent(path.join(ROOT, job.output), fingerprint(job)));
    assert.deepEqual(
        current.map((job) => job.output).sort(),
        tracks.map((track) => `content${track.audioPath}`).sort()
    );
});

test('a 48 kHz recording becomes a mastered loop', async (t) => {
    const root = folderWith(t, 'recording: harbour.flac\ncrossfadeSec: 1');
    await ffmpegOn(noise(130000), ['-ar', '48000', path.join(root, 'harbour.flac')]);
    await runJobs(jobs(root), { root, log: () => {} });
    const loop = await decode(path.join(root, 'content/media/nature/harbour.aac'));
    assert.equal(loop[0].length, 83 * FRAME);
    assertNear((await measureLoudness(loop)).lufs, -25, 0.5);
});

const scene = (layer) => `{ seed: 1, seconds: 10, layers: { sea: { levelDb: 0, ${layer} } } }`;

for (const [fault, recipe, message] of [
    ['broken YAML', 'layers: [', /harbour.yaml is not valid YAML/],
    ['nothing in it', '', /harbour.yaml is not valid/],
    ['an unknown model', scene('model: hail'), /layers.sea.model: .*"surf".*"hail"/],
    ['a value out of range', scene('model: surf, everySec: 0, scale: 1, detail: 1'), /layers.sea.everySec: .*>=2/],
    ['a misspelt setting', scene('model: surf, everySec: 9, scael: 1, detail: 1'), /layers.sea.scael/],
    ['no name for its recording', 'recording: ""', /recording: Invalid length/],
    ['both a recording and layers', '{ recording: a.wav, layers: {} }', /layers: Invalid key/]
]) {
    test(`says where a recipe has ${fault}`, (t) => {
        assert.throws(() => jobs(folderWith(t, recipe)), message);
    });
}
