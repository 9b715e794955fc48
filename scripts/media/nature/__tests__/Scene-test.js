import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNear, noise } from '../../lib/__tests__/support.js';
import { loopLength } from '../../lib/loop.js';
import { createRandom } from '../../lib/random.js';
import { mixInto, RATE, rms, toDb } from '../../lib/sound.js';
import { jobs } from '../index.js';
import * as MODELS from '../models/index.js';
import { turbulence } from '../parts/curves.js';
import { Stage } from '../parts/stage.js';
import { scatter } from '../parts/timing.js';
import { renderScene } from '../scene.js';
import { soften } from '../soften.js';

const LAYERS = jobs().flatMap((job) => Object.values(job.recipe.layers ?? {}));

function play(model, seed) {
    const layer = { ...LAYERS.find((candidate) => candidate.model === model), space: undefined };
    return renderScene({ seed, seconds: 2, layers: { layer } }, () => {});
}

for (const model of Object.keys(MODELS)) {
    test(`the ${model} model sounds different in each ear`, () => {
        const [left, right] = play(model, 1);
        assert.ok(rms(mixInto([left], [right], -1)) > rms([right]) / 5);
    });
}

test('the seed alone decides the sound', () => {
    assert.equal(rms(mixInto(play('crackle', 1), play('crackle', 1), -1)), 0);
    assert.ok(rms(mixInto(play('crackle', 1), play('crackle', 2), -1)) > 0.01);
});

test('a continuous layer keeps its level where it joins itself', () => {
    const layer = { model: 'hush', hz: 4000, q: 0.5, swayDb: 0, levelDb: 0, filters: [] };
    const sound = renderScene({ seed: 1, seconds: 2, layers: { layer } }, () => {});
    assertNear(toDb(rms(sound, 0, RATE / 4) / rms(sound)), 0, 0.3);
});

test('an event that runs past the end carries on at the start', () => {
    const stage = new Stage(4);
    stage.add(Float32Array.of(1, 2, 3), 3 / RATE, Math.SQRT2, 0);
    assert.deepEqual([...stage.sound[0]], [2, 3, 0, 1]);
});

test('the far ear hears an event later and softer', () => {
    const stage = new Stage(32);
    stage.add(Float32Array.of(1), 0, 1, 0.5);
    const [left, right] = stage.sound;
    assert.ok(left.findIndex(Boolean) > right.findIndex(Boolean));
    assert.ok(rms([left]) < rms([right]));
});

test('the weather repeats with the loop', () => {
    const weather = turbulence(createRandom(1), 181, 8);
    assertNear(weather(-2), weather(179), 1e-9);
    assert.notEqual(weather(0), weather(90));
});

test('events follow their rate', () => {
    const times = [...scatter(createRandom(1), 2, (time) => (time < 1 ? 500 : 5000))];
    assertNear(times.filter((time) => time < 1).length, 500, 70);
    assertNear(times.length, 5500, 220);
});

test('a burst 12 dB over the rest is eased down, and the rest is left alone', () => {
    const isBurst = (i) => i > 5 * RATE && i < 6 * RATE;
    const sound = noise(loopLength(20)).map((samples) => samples.map((x, i) => (isBurst(i) ? 4 * x : x)));
    soften(sound);
    assert.ok(toDb(rms(sound, 5 * RATE, 6 * RATE) / 0.1) < 8.5);
    assertNear(rms(sound, 0, 4 * RATE), 0.1, 0.001);
});
