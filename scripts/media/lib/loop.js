import { RATE, rms, toDb, toSamples } from './sound.js';

/** Samples in one AAC frame. */
export const FRAME = 1024;

const BLOCK = RATE / 4;
const FLOOR = 1e-9;

/** The length in samples of the shortest loop of whole frames that lasts `seconds`. */
export const loopLength = (seconds) => Math.ceil((seconds * RATE) / FRAME) * FRAME;

/** Reads `length` samples round a circle, from a start that may be negative. */
export function unroll(sound, start, length) {
    return sound.map((samples) => new Float32Array(length).map((_, i) => samples.at((start + i) % samples.length)));
}

/** Makes a circle of whole frames from a sound with two ends, by fading its end into its start at equal power. */
export function closeLoop(sound, crossfadeSec) {
    const overlap = toSamples(crossfadeSec);
    const length = Math.floor((sound[0].length - overlap) / FRAME) * FRAME;
    if (length < overlap) {
        const seconds = (sound[0].length / RATE).toFixed(1);
        throw new Error(`A sound of ${seconds} s is too short for a crossfade of ${crossfadeSec} s.`);
    }
    return sound.map((samples) => {
        const circle = samples.slice(0, length);
        for (let i = 0; i < overlap; i++) {
            const angle = (Math.PI / 2) * (i / overlap);
            circle[i] = samples[i] * Math.sin(angle) + samples[length + i] * Math.cos(angle);
        }
        return circle;
    });
}

function cheapest(count, cost) {
    const costs = Array.from({ length: count }, (_, i) => cost(i));
    return costs.indexOf(Math.min(...costs));
}

// How far the sharpest edge near a sample stands over the others there, in decibels.
function sharpness(sound, at) {
    const edges = sound.map((samples) =>
        samples
            .slice(at - 3 * FRAME, at + 3 * FRAME)
            .map((x, i, near) => (i < 2 ? 0 : x - 2 * near[i - 1] + near[i - 2]))
    );
    const peak = Math.max(...edges.map((samples) => Math.max(...samples.map(Math.abs))));
    return toDb((peak + FLOOR) / (rms(edges) + FLOOR));
}

/**
 * Turns a circle so that it starts in a quiet, level stretch with no drop or crack in it, where every channel is close
 * to zero. The first play then begins softly, and a player that pauses at the wrap makes no click.
 */
export function startAtLull(sound) {
    const count = Math.floor(sound[0].length / BLOCK);
    const levels = Array.from({ length: count }, (_, i) => toDb(rms(sound, i * BLOCK, (i + 1) * BLOCK) + FLOOR));
    const unrest = (i) => levels[i] + 6 * Math.abs(levels[i + 1] - levels[i]) + 4 * sharpness(sound, (i + 1) * BLOCK);
    const from = (cheapest(count - 1, unrest) + 1) * BLOCK;
    const distanceFromZero = (i) => rms(sound, from + i - 2, from + i + 1);
    return unroll(sound, from + cheapest(FRAME, distanceFromZero), sound[0].length);
}
