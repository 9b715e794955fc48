import { impacts } from '../parts/impacts.js';
import { roofStrikes } from '../parts/roof.js';
import { keyOf, number } from '../parts/settings.js';
import { scatter } from '../parts/timing.js';

const SURFACES = {
    leaves: (random) => impacts(random, 3000, { hz: [600, 4200], q: [0.8, 3.5], decayMs: [0.6, 5] }),
    stone: (random) => impacts(random, 3000, { hz: [2200, 10000], q: [0.5, 1.5], decayMs: [0.5, 4] }),
    earth: (random) => impacts(random, 3000, { hz: [220, 1500], q: [0.7, 2], decayMs: [1.5, 6] }),
    roof: roofStrikes
};
const [SMALLEST_MM, SPAN_MM, SCALE_MM] = [0.9, 2.3, 0.45];

const terminalSpeed = (diameterMm) => 9.65 - 10.3 * Math.exp(-0.6 * diameterMm);

export const settings = {
    surface: keyOf(SURFACES),
    dropsPerSec: number(1, 20000),
    /** How many times farther the farthest drop lands than the nearest. More makes the near ones stand out. */
    depth: number(1, 30),
    gustiness: number(0, 1)
};

/** Rain, drop by drop. Small drops far outnumber large ones, and each sounds with the energy of its fall. */
export function play({ stage, random, weather }, { surface, dropsPerSec, depth, gustiness }) {
    const strikes = SURFACES[surface](random);
    for (const time of scatter(random, stage.seconds, (t) => dropsPerSec * Math.exp(gustiness * weather(t)))) {
        const diameterMm = SMALLEST_MM + (random.exponential(SCALE_MM) % SPAN_MM);
        const distance = Math.sqrt(random.between(1, depth * depth));
        const gain = (diameterMm ** 1.5 * terminalSpeed(diameterMm)) / distance;
        stage.add(random.pick(strikes), time, gain, random.between(-0.5, 0.5) + random.between(-0.5, 0.5));
    }
}
