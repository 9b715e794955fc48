import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createRandom } from '../random.js';
import { RATE, silence } from '../sound.js';

/** A folder that is deleted when the test `t` ends. */
export function temporaryFolder(t) {
    const folder = mkdtempSync(path.join(tmpdir(), 'headland-test-'));
    t.after(() => rmSync(folder, { recursive: true }));
    return folder;
}

/** A stereo sine. */
export const tone = (length, hz, level = 0.1) =>
    silence(length).map((samples) => samples.map((_, i) => level * Math.sin((2 * Math.PI * hz * i) / RATE)));

/** Seeded white noise, different on each side. */
export function noise(length, level = 0.1) {
    const random = createRandom('noise');
    return silence(length).map((samples) => samples.map(() => random.normal(0, level)));
}

/** Asserts that a number is within `tolerance` of the expected one. */
export const assertNear = (actual, expected, tolerance) =>
    assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`);
