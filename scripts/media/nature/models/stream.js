import { turbulence, wander } from '../parts/curves.js';
import { count, number } from '../parts/settings.js';
import { scatter } from '../parts/timing.js';
import { createWater } from '../parts/water.js';

export const settings = {
    riffles: count(40),
    splashesPerSec: number(0.1, 5000),
    /** The usual pitch of the deepest riffle and of the shallowest. */
    lowHz: number(200, 8000),
    highHz: number(200, 8000),
    pan: number(-1, 1),
    width: number(0, 1)
};

/** Water folding over stones. Each riffle has its place and its size of bubble, and gulps air in uneven surges. */
export function play({ stage, random }, { riffles, splashesPerSec, lowHz, highHz, pan, width }) {
    const water = createWater(stage, random);
    for (let riffle = 0; riffle < riffles; riffle++) {
        const hz = lowHz * (highHz / lowHz) ** ((riffle + 0.5) / riffles);
        const place = pan + width * (-1) ** riffle * random.between(0.15, 1);
        const surge = turbulence(random, stage.seconds, random.logBetween(0.07, 0.25));
        const flow = wander(random, stage.seconds, random.between(2, 7));
        const hollow = wander(random, stage.seconds, 0.2);
        const rateAt = (time) => (splashesPerSec / riffles) * Math.exp(1.6 * surge(time) + 0.3 * flow(time));
        for (const time of scatter(random, stage.seconds, rateAt)) {
            const pitch = hz * Math.exp(0.35 * hollow(time) + random.normal(0, 0.22));
            water.splash(pitch, time, random.logBetween(0.08, 1), place + random.normal(0, 0.06));
        }
    }
}
