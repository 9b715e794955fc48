import { writeFile } from 'node:fs/promises';

import { splitFrames } from './adts.js';
import { BIT_EXACT, decode, ffmpegOn, measureLoudness } from './ffmpeg.js';
import { limit } from './limiter.js';
import { FRAME, unroll } from './loop.js';
import { amplify, fromDb, RATE, rms } from './sound.js';

const SILENCE_LUFS = -70;
const TOLERANCE_LU = 0.25;
// The encoder's rate control takes some 20 s to settle. With a shorter run-up, a loop starts 1 dB under its own end.
const RUN_UP_FRAMES = 1300;
const RUN_OUT_FRAMES = 8;
const ENCODER_DELAY_FRAMES = 1;

const aac = (kbps) => ['-c:a', 'aac', '-profile:a', 'aac_low', '-b:a', `${kbps}k`, ...BIT_EXACT];
// Noise substitution and intensity stereo would replace the single drops, and their places, with the decoder's hiss.
const LOOP_CODING = [...aac(96), '-aac_pns', '0', '-aac_is', '0', '-cutoff', '14000'];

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

// AAC frames overlap, so the encoder is given the loop's tail before it and its head after it, and only the loop's own
// frames are kept: the last then overlaps the first.
async function encodeLoop(circle, file) {
    const frames = circle[0].length / FRAME;
    const runUp = Math.min(RUN_UP_FRAMES, frames);
    const padded = unroll(circle, -runUp * FRAME, (runUp + frames + RUN_OUT_FRAMES) * FRAME);
    const { stdout } = await ffmpegOn(padded, [...LOOP_CODING, '-f', 'adts', '-']);
    const first = runUp + ENCODER_DELAY_FRAMES;
    await writeFile(file, Buffer.concat(splitFrames(stdout).slice(first, first + frames)));
}

/**
 * Sets the loudness of a circle, limits its peaks and writes it as an ADTS (`.aac`) file that repeats with no seam.
 *
 * @returns {Promise<{ durationSec: number }>} What a job's `render` returns.
 */
export async function masterLoop(sound, file, { lufs = -25, ceilingDb = -8 } = {}) {
    const { length } = sound[0];
    if (length % FRAME !== 0) {
        throw new Error(`A loop must be a multiple of ${FRAME} samples long, and this one has ${length}.`);
    }
    await encodeLoop(await levelled(sound, lufs, ceilingDb), file);
    // Coding noise makes rain and surf up to 1 LU louder, and the limiter makes a fire quieter.
    const excess = (await measureLoudness(await decode(file, sound.length))).lufs - lufs;
    if (Math.abs(excess) > TOLERANCE_LU) {
        await encodeLoop(await levelled(sound, lufs - excess, ceilingDb), file);
    }
    return { durationSec: length / RATE };
}
