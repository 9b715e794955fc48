import { RATE } from './sound.js';

/** Samples in one AAC frame. */
export const FRAME = 1024;

/** The length in samples of the shortest loop of whole frames that lasts `seconds`. */
export const loopLength = (seconds) => Math.ceil((seconds * RATE) / FRAME) * FRAME;

/** Reads `length` samples round a circle, from a start that may be negative. */
export function unroll(sound, start, length) {
    return sound.map((samples) => new Float32Array(length).map((_, i) => samples.at((start + i) % samples.length)));
}
