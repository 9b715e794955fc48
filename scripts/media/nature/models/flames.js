import { swell, turbulence } from '../parts/curves.js';
import { rush } from '../parts/rush.js';
import { number } from '../parts/settings.js';
import { across } from '../parts/stage.js';
import { scatter } from '../parts/timing.js';

export const settings = {
    widthMetres: number(0.1, 2),
    /** How far jets of steam from the wood stand out. */
    hiss: number(0, 2)
};

/** Tongues of flame that puff at a rate set by the fire's width, and steam that sputters from the ends of logs. */
export function play({ stage, random, weather }, { widthMetres, hiss }) {
    const puffSec = Math.sqrt(widthMetres) / 1.5;
    for (const pan of across(3, 0.5)) {
        const puff = turbulence(random, stage.seconds, puffSec / 2);
        const draught = turbulence(random, stage.seconds, 2.5);
        const heatAt = (t) => Math.exp(0.55 * puff(t) + 0.25 * draught(t) + 0.15 * weather(t));
        const roar = { q: 0.9, hzAt: (t) => 100 * heatAt(t) ** 0.5, gainAt: heatAt };
        const lapping = { q: 0.8, hzAt: (t) => 260 * heatAt(t), gainAt: (t) => heatAt(t) ** 1.5 };
        stage.add(rush(random, stage.seconds, roar), 0, 1, pan);
        stage.add(rush(random, stage.seconds, lapping), 0, 0.55, pan);
    }

    for (const time of scatter(random, stage.seconds, () => 0.6)) {
        const [rise, fall] = [random.between(0.4, 1.5), random.between(0.3, 1.2)];
        const seconds = rise + 6 * fall;
        const hz = random.logBetween(4000, 9500);
        const sputter = turbulence(random, seconds, 0.06);
        const gainAt = (t) => swell(t, rise, fall) * Math.exp(0.9 * sputter(t));
        const jet = rush(random, seconds, { q: 1.2, hzAt: (t) => hz * (1 - (0.2 * t) / seconds), gainAt });
        stage.add(jet, time, hiss * random.between(0.4, 1), random.between(-0.5, 0.5));
    }
}
