import { ease, wander } from '../parts/curves.js';
import { count, keyOf } from '../parts/settings.js';
import { across } from '../parts/stage.js';
import { recur } from '../parts/timing.js';
import { voice } from '../parts/voice.js';

// A chirp is a few strokes of the wings, `strokeSec` apart.
const SPECIES = {
    field: { hz: [3900, 4800], strokes: [3, 4], strokeSec: 0.034, chirpSec: [0.42, 0.75] },
    tree: { hz: [2150, 2650], strokes: [6, 8], strokeSec: 0.021, chirpSec: [0.6, 0.72] },
    ground: { hz: [6200, 7600], strokes: [40, 70], strokeSec: 0.016, chirpSec: [1.6, 2.6] }
};

export const settings = { species: keyOf(SPECIES), insects: count(80) };

/** Crickets, each with its own pitch and pace, that drift in and out of step and fall quiet now and then. */
export function play({ stage, random }, { species, insects }) {
    const kind = SPECIES[species];
    for (const pan of across(insects, 0.75)) {
        const pitch = random.between(...kind.hz);
        const strokeSec = kind.strokeSec * random.between(0.9, 1.1);
        // The wings slow down as they close, so each stroke falls a little.
        const note = { hz: [pitch * 1.02, pitch, pitch * 0.95], seconds: strokeSec * 0.68, overtone: 0.03 };
        const strokes = Array.from({ length: 24 }, () => voice(random, note));
        const nearness = random.logBetween(0.5, 1);
        const eagerness = wander(random, stage.seconds, 11);
        const drift = wander(random, stage.seconds, 4);
        for (const chirp of recur(random, stage.seconds, random.between(...kind.chirpSec), 0.12)) {
            const gain = nearness * ease(1.1 + eagerness(chirp)) * random.between(0.8, 1);
            const start = chirp + 0.2 * drift(chirp);
            const total = random.integer(...kind.strokes);
            for (let stroke = 0; stroke < total; stroke++) {
                const effort = Math.sin((Math.PI * (stroke + 0.7)) / (total + 1));
                stage.add(random.pick(strokes), start + stroke * strokeSec, gain * effort, pan);
            }
        }
    }
}
