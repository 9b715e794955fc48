import { wander } from '../parts/curves.js';
import { impact } from '../parts/impacts.js';
import { count, number } from '../parts/settings.js';
import { across } from '../parts/stage.js';
import { recur } from '../parts/timing.js';
import { createWater } from '../parts/water.js';

export const settings = {
    spots: count(40),
    everySec: number(0.2, 20),
    /** The share of drips that trap a bubble in a puddle. */
    wetness: number(0, 1)
};

/** Water that gathers on an eave or a branch and falls on the same few spots, each with a voice of its own. */
export function play({ stage, random }, { spots, everySec, wetness }) {
    const water = createWater(stage, random);
    for (const pan of across(spots, 0.85)) {
        const hz = random.logBetween(450, 1900);
        const flow = wander(random, stage.seconds, 12);
        for (const time of recur(random, stage.seconds, everySec * random.logBetween(0.6, 1.7), 0.6)) {
            const gain = random.between(0.5, 1) * (0.6 + 0.4 * flow(time));
            const tap = impact(random, { hz: hz * random.logBetween(0.8, 1.25), q: 2.5, decaySec: 0.004 });
            stage.add(tap, time, gain, pan);
            if (random.chance(wetness)) {
                water.splash(hz * random.logBetween(1, 2.2), time, gain * 0.7, pan);
            }
        }
    }
}
