import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyFilters } from '../filters.js';
import { limit } from '../limiter.js';
import { unroll } from '../loop.js';
import { addReverb, convolve } from '../reverb.js';
import { mixInto, RATE, rms, toDb } from '../sound.js';
import { assertNear, noise, tone } from './support.js';

for (const [type, hz, db] of [
    ['lowpass', 1000, -3],
    ['lowpass', 100, 0],
    ['highpass', 100, -40],
    ['bandpass', 1000, 0],
    ['peak', 1000, 6],
    ['lowshelf', 50, 6],
    ['lowshelf', 10000, 0],
    ['highshelf', 10000, 6]
]) {
    test(`a ${type} filter at 1 kHz changes ${hz} Hz by ${db} dB`, () => {
        const filtered = applyFilters(tone(RATE, hz, Math.SQRT2), [{ type, hz: 1000, gainDb: 6 }], { loop: true });
        assertNear(toDb(rms(filtered)), db, 0.1);
    });
}

test('refuses a filter that cannot exist', () => {
    assert.throws(() => applyFilters(noise(8), [{ type: 'lowpass', hz: 30000 }]), /no "lowpass" filter at 30000 Hz/);
});

test('convolve agrees with the direct sum', () => {
    const [samples, other] = noise(500);
    const impulse = other.subarray(0, 20);
    convolve(samples, impulse).forEach((sample, i) => {
        const direct = impulse.reduce((total, tap, lag) => total + tap * (samples[i - lag] ?? 0), 0);
        assertNear(sample, direct, 1e-6);
    });
});

test('on a loop, filters and reverb give the same sound wherever the circle starts', () => {
    const treat = (sound) => {
        applyFilters(sound, [{ type: 'lowpass', hz: 200 }], { loop: true });
        return addReverb(sound, { seconds: 0.2, wetDb: 0, loop: true });
    };
    const turn = (sound) => unroll(sound, 12345, RATE);
    assertNear(rms(mixInto(turn(treat(noise(RATE))), treat(turn(noise(RATE))), -1)), 0, 1e-7);
});

test('the limiter holds a peak to the ceiling and leaves the rest alone', () => {
    const samples = new Float32Array(RATE).fill(0.0625);
    samples[100] = 1;
    limit([samples], -20);
    assertNear(samples[100], 0.1, 1e-6);
    assert.equal(samples[RATE / 2], 0.0625);
});
