import assert from 'node:assert/strict';
import { test } from 'node:test';

import { splitFrames } from '../adts.js';
import { closeLoop, FRAME, loopLength, startAtLull, unroll } from '../loop.js';
import { RATE, rms, toDb } from '../sound.js';
import { assertNear, noise, tone } from './support.js';

function adtsFrame(length) {
    const frame = Buffer.alloc(length, 0xff);
    frame.writeUIntBE(length * 32, 3, 3);
    return frame;
}

test('a loop is the fewest whole frames that last long enough', () => {
    assert.equal(loopLength(180), 7752 * FRAME);
});

test('unroll reads round the circle in both directions', () => {
    assert.deepEqual([...unroll([Float32Array.of(1, 2, 3)], -4, 8)[0]], [3, 1, 2, 3, 1, 2, 3, 1]);
});

test('closeLoop makes whole frames whose first sample follows the last, with no dip in the crossfade', () => {
    const sound = noise(3 * RATE);
    const circle = closeLoop(sound, 1);
    assert.equal(circle[0].length, 86 * FRAME);
    assert.equal(circle[1][0], sound[1][86 * FRAME]);
    assertNear(toDb(rms(circle, 20000, 24000) / rms(sound)), 0, 0.3);
});

test('closeLoop refuses a sound shorter than two crossfades', () => {
    assert.throws(() => closeLoop(noise(RATE), 4), /1.0 s is too short for a crossfade of 4 s/);
});

test('startAtLull starts in the quiet stretch, near zero, and loses nothing', () => {
    const sound = tone(4 * RATE, 101).map((samples) => samples.map((x, i) => (i > 3 * RATE ? x / 4 : x)));
    const turned = startAtLull(sound);
    assert.ok(rms(turned, 0, 4000) < rms(sound) / 3);
    assertNear(turned[0][0], 0, 0.001);
    assertNear(rms(turned), rms(sound), 1e-9);
});

test('splitFrames follows the stated lengths, whatever the payload looks like', () => {
    const frames = [7, 300, 2100].map(adtsFrame);
    assert.deepEqual(splitFrames(Buffer.concat(frames)), frames);
});

test('splitFrames refuses a cut frame and other formats', () => {
    assert.throws(() => splitFrames(Buffer.concat([20, 20].map(adtsFrame), 39)), /no whole ADTS frame at byte 20/);
    assert.throws(() => splitFrames(Buffer.from('RIFF....WAVE')), /no whole ADTS frame at byte 0/);
});
