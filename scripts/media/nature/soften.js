import { applyFilters } from '../lib/filters.js';
import { FRAME } from '../lib/loop.js';
import { fromDb, rms, toDb } from '../lib/sound.js';

const FREE_DB = 3;
const SHARE_REMOVED = 0.7;
const REACH_FRAMES = 9;
const LOUDNESS_WEIGHTING = [
    { type: 'highpass', hz: 38, q: 0.5 },
    { type: 'highshelf', hz: 1500, gainDb: 4 }
];

// The mean over about 0.4 s round a circle of frames.
const smooth = (values) =>
    values.map((_, centre) => {
        let total = 0;
        for (let i = centre - REACH_FRAMES; i <= centre + REACH_FRAMES; i++) {
            total += values.at(i % values.length);
        }
        return total / (2 * REACH_FRAMES + 1);
    });

/** Eases down, in place, the moments of a circle that stand well over its usual loudness, so that none startles. */
export function soften(sound) {
    const heard = applyFilters(structuredClone(sound), LOUDNESS_WEIGHTING, { loop: true });
    const usual = rms(heard);
    const frames = sound[0].length / FRAME;
    const powers = smooth(Array.from({ length: frames }, (_, i) => rms(heard, i * FRAME, (i + 1) * FRAME) ** 2));
    const excess = smooth(powers.map((power) => Math.max(0, toDb(Math.sqrt(power) / usual) - FREE_DB)));
    const gains = excess.map((db) => fromDb(-SHARE_REMOVED * db));
    for (const samples of sound) {
        gains.forEach((gain, frame) => {
            const slope = (gains[(frame + 1) % frames] - gain) / FRAME;
            for (let i = 0; i < FRAME; i++) {
                samples[frame * FRAME + i] *= gain + slope * i;
            }
        });
    }
    return sound;
}
