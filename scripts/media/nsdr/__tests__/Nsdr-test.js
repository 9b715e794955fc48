import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { stringify } from 'yaml';

import { temporaryFolder, tone } from '../../lib/__tests__/support.js';
import { decode, FFMPEG, ffmpegOn } from '../../lib/ffmpeg.js';
import { fingerprint, isCurrent } from '../../lib/mediaIndex.js';
import { ROOT } from '../../lib/paths.js';
import { RATE, rms } from '../../lib/sound.js';
import { renderBed } from '../bed.js';
import { jobs } from '../index.js';
import { schedule } from '../script.js';
import { speak } from '../voice.js';

const SCRIPT = { minutes: 1, lines: [3, 20, 5].map((rest) => ({ say: 'Rest.', rest })) };

function folderWith(t, script) {
    const folder = temporaryFolder(t);
    writeFileSync(path.join(folder, 'short.yaml'), stringify(script));
    return folder;
}

test('long rests take up the spare time, and short ones stay as written', () => {
    assert.deepEqual(schedule(SCRIPT, [2, 2, 4]), [4, 9, 51]);
});

test('a script too long for its minutes is refused', () => {
    assert.throws(() => schedule(SCRIPT, [20, 20, 20]), /runs 32 s over 1 min/);
});

test('a faulty script is named with its field', (t) => {
    const folder = folderWith(t, { minutes: 1, lines: [{ say: 'Rest.' }] });
    assert.throws(() => jobs(folder), /short\.yaml is not valid:\s+lines\.0\.rest/);
});

test('a recording takes the place of the synthetic voice', async (t) => {
    const folder = folderWith(t, { minutes: 1, lines: [{ say: 'Rest.', rest: 20, recording: 'take.wav' }] });
    const recording = path.join(folder, 'take.wav');
    await ffmpegOn(tone(RATE, 200), [recording]);
    const [{ inputs, tools }] = jobs(folder);

    assert.deepEqual({ inputs, tools }, { inputs: [recording], tools: [FFMPEG] });
    assert.deepEqual(await speak({ say: 'Rest.', recording }, folder), await decode(recording, 1));
});

test('the bed rises from silence and ends in it', () => {
    const bed = renderBed({ ...jobs()[0].recipe.sea, seconds: 12 }, 25 * RATE);
    assert.ok(rms(bed, 3 * RATE, 15 * RATE) > 0.9);
    assert.ok(rms(bed, 0, RATE / 10) < 0.01);
    assert.ok(rms(bed, 24.5 * RATE) < 0.01);
});

test('the committed guides were made from the present scripts', () => {
    const current = jobs().filter((job) => isCurrent(path.join(ROOT, job.output), fingerprint(job)));
    assert.deepEqual(
        current.map(({ id }) => id),
        ['nsdr-10', 'nsdr-20']
    );
});
