import { writeFile } from 'node:fs/promises';

import { splitFrames } from './adts.js';
import { BIT_EXACT, ffmpegOn, measureLoudness } from './ffmpeg.js';
import { limit } from './limiter.js';
import { FRAME, unroll } from './loop.js';
import { amplify, fromDb, RATE, rms } from './sound.js';

const SILENCE_LUFS = -70;
const RUN_UP_FRAMES = 64;
const ENCODER_DELAY_FRAMES = 1;

const aac = (kbps) => ['-c:a', 'aac', '-profile:a', 'aac_low', '-b:a', `${kbps}k`, ...BIT_EXACT];

async function levelled(sound, lufs, ceilingDb) {
    if (!Number.isFinite(rms(sound))) {
        throw new Error('The sound is empty or has samples that are not numbers.');
    }
    const measured = await measureLoudness(sound);
    if (measured.lufs <= SILENCE_LUFS) {
        throw new Error('The sound is silent.');
    }
    const copy = sound.map((samples) => samples.slice());
    return limit(amplify(copy, fromDb(lufs - measured.lufs)), ceilingDb);
}

/**
 * Sets the loudness of a sound with a start and an end, limits its peaks and writes it as AAC-LC in an `.m4a` file.
 *
 * @returns {Promise<{ durationSec: number }>} What a job's `render` returns.
 */
export async function masterPiece(sound, file, { lufs = -20, ceilingDb = -4, kbps = 96 } = {}) {
    await ffmpegOn(await levelled(sound, lufs, ceilingDb), [...aac(kbps), '-movflags', '+faststart', `file:${file}`]);
    return { durationSec: sound[0].length / RATE };
}

/**
 * The same for a circle, written as ADTS (`.aac`). AAC frames overlap, so the encoder is given the loop's tail before
 * it and its head after it, and only the loop's own frames are kept: the last then overlaps the first.
 *
 * @returns {Promise<{ durationSec: number }>} What a job's `render` returns.
 */
export async function masterLoop(sound, file, { lufs = -25, ceilingDb = -6, kbps = 96 } = {}) {
    const { length } = sound[0];
    if (length % FRAME !== 0) {
        throw new Error(`A loop must be a multiple of ${FRAME} samples long, and this one has ${length}.`);
    }
    const runUp = RUN_UP_FRAMES * FRAME;
    const padded = unroll(await levelled(sound, lufs, ceilingDb), -runUp, length + 2 * runUp);
    const { stdout } = await ffmpegOn(padded, [...aac(kbps), '-f', 'adts', '-']);
    const first = RUN_UP_FRAMES + ENCODER_DELAY_FRAMES;
    await writeFile(file, splitFrames(stdout).slice(first, first + length / FRAME));
    return { durationSec: length / RATE };
}
