import { turbulence } from '../parts/curves.js';
import { impacts } from '../parts/impacts.js';
import { keyOf, number } from '../parts/settings.js';
import { across } from '../parts/stage.js';
import { scatter } from '../parts/timing.js';

// `follow` is the chance that one crack sets off another, about `gapSec` later.
const SIZES = {
    ticks: { hz: [3500, 12000], q: [0.6, 2.5], decayMs: [0.1, 0.8], follow: 0.6, gapSec: 0.012 },
    snaps: { hz: [1400, 8000], q: [0.4, 2], decayMs: [0.3, 2.5], follow: 0.65, gapSec: 0.028 },
    pops: { hz: [350, 1600], q: [0.8, 4], decayMs: [0.8, 4], follow: 0.4, gapSec: 0.06 }
};
const LOGS = 5;

export const settings = { size: keyOf(SIZES), burstsPerSec: number(0.05, 500) };

/** Cells of wood that burst in the heat. Each log flares in its own time, and one crack often starts a run of them. */
export function play({ stage, random, weather }, { size, burstsPerSec }) {
    const { follow, gapSec, ...wood } = SIZES[size];
    const cracks = impacts(random, 2000, wood);
    for (const log of across(LOGS, 0.45)) {
        const flare = turbulence(random, stage.seconds, 3);
        const rateAt = (t) => (burstsPerSec / LOGS) * Math.exp(1.5 * flare(t) + 0.4 * weather(t));
        for (let time of scatter(random, stage.seconds, rateAt)) {
            // Weak cracks far outnumber strong ones, and the strongest has a bound, so that none is a bang.
            const strength = 1 / random.between(1, 12);
            const pan = log + random.normal(0, 0.1);
            do {
                stage.add(random.pick(cracks), time, strength * random.logBetween(0.3, 1), pan);
                time += random.exponential(gapSec);
            } while (random.chance(follow));
        }
    }
}
