import assert from 'node:assert/strict';
import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { decode, measureLoudness } from '../ffmpeg.js';
import { FRAME } from '../loop.js';
import { masterLoop, masterPiece } from '../master.js';
import { mixInto, RATE, rms, silence, toDb } from '../sound.js';
import { assertNear, noise, temporaryFolder, tone } from './support.js';

const LENGTH = 64 * FRAME;

test('a loop appended to itself decodes to the unbroken sound, sample for sample', async (t) => {
    const file = path.join(temporaryFolder(t), 'loop.aac');
    const hz = (653 * RATE) / LENGTH;
    assert.deepEqual(await masterLoop(tone(LENGTH, hz), file), { durationSec: LENGTH / RATE });

    appendFileSync(file, readFileSync(file));
    const twice = await decode(file);
    assert.equal(twice[0].length, 2 * LENGTH);
    const error = mixInto(tone(2 * LENGTH, hz, rms(twice, LENGTH) * Math.SQRT2), twice, -1);
    assert.ok(toDb(rms(error, LENGTH - FRAME, LENGTH + FRAME) / rms(twice)) < -25);
});

test('a loop is at -25 LUFS after encoding, even where the encoder changes its loudness', async (t) => {
    const file = path.join(temporaryFolder(t), 'loop.aac');
    await masterLoop(noise(LENGTH), file);
    assertNear((await measureLoudness(await decode(file))).lufs, -25, 0.4);
});

test('a piece is at -20 LUFS, with a stray peak held down and its source untouched', async (t) => {
    const file = path.join(temporaryFolder(t), 'piece.m4a');
    const sound = tone(2 * RATE, 440, 0.02);
    sound[0][RATE] = 0.5;
    assert.deepEqual(await masterPiece(sound, file), { durationSec: 2 });
    const { lufs, truePeakDb } = await measureLoudness(await decode(file));
    assertNear(lufs, -20, 0.5);
    assert.ok(truePeakDb < -2);
    assert.equal(sound[0][RATE], 0.5);
});

test('says what is wrong with a sound that cannot be mastered', async (t) => {
    const file = path.join(temporaryFolder(t), 'loop.aac');
    await assert.rejects(masterLoop(noise(LENGTH + 1), file), /multiple of 1024 samples long, and this one has 65537/);
    await assert.rejects(masterLoop(silence(LENGTH), file), /The sound is silent/);
    await assert.rejects(masterLoop(tone(LENGTH, NaN), file), /not numbers/);
    await assert.rejects(decode(file), /ffmpeg failed: .*No such file/s);
});
