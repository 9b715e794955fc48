import { swell, turbulence, wander } from '../parts/curves.js';
import { impacts } from '../parts/impacts.js';
import { rush } from '../parts/rush.js';
import { number } from '../parts/settings.js';
import { across } from '../parts/stage.js';
import { recur, scatter } from '../parts/timing.js';
import { createWater } from '../parts/water.js';

// The life of one stretch of a crest, in seconds from the moment it spills. `glide` is the change of pitch in
// octaves a second, and `grains` are the separate events heard above the roar, `rate` a second at the peak.
const PHASES = [
    { name: 'heave', at: -1.6, rise: 2.1, fall: 0.8, hz: 170, glide: 0.15, gain: 0.45, grains: 'splashes', rate: 4 },
    { name: 'break', at: -0.3, rise: 1.1, fall: 0.7, hz: 620, glide: -0.15, gain: 1, grains: 'splashes', rate: 45 },
    { name: 'wash', at: -0.2, rise: 1.3, fall: 1.1, hz: 1500, glide: 0.08, gain: 0.8, grains: 'splashes', rate: 70 },
    { name: 'foam', at: -0.1, rise: 1.5, fall: 1.4, hz: 4400, glide: 0.08, gain: 0.42, grains: 'fizz', rate: 800 },
    { name: 'backwash', at: 3, rise: 2.2, fall: 1, hz: 1900, glide: -0.16, gain: 0.22, grains: 'pebbles', rate: 70 }
];
const PEBBLE = { hz: [1100, 5200], q: [3, 9], decayMs: [0.2, 1] };
const STRETCHES = 4;

export const settings = {
    everySec: number(2, 30),
    /** Stretches a wave in time: above 1 for ocean swell, below for ripples. */
    scale: number(0.3, 2),
    /** How far single splashes, bubbles and pebbles stand out from the roar. Distant surf has none. */
    detail: number(0, 4)
};

function playPhase({ stage, random, grains, scale, detail }, phase, { time, size, pan }) {
    const [rise, fall] = [phase.rise, phase.fall].map((span) => span * scale * random.logBetween(0.75, 1.35));
    const start = time + phase.at * scale;
    const seconds = rise + 6 * fall;
    const gain = size * phase.gain * random.between(0.7, 1);
    const hz = phase.hz * random.logBetween(0.8, 1.25);
    const churn = turbulence(random, seconds, 0.11);
    const surge = wander(random, seconds, 0.35 * scale);
    const hzAt = (t) => hz * 2 ** ((phase.glide * (t - rise)) / scale);
    const levelAt = (t) => swell(t, rise, fall) * Math.exp(0.55 * churn(t) + 0.4 * surge(t));
    stage.add(rush(random, seconds, { q: 0.7, hzAt, gainAt: levelAt }), start, gain, pan);

    for (const t of scatter(random, seconds, (at) => phase.rate * levelAt(at))) {
        const strength = detail * gain * random.logBetween(0.1, 1) * Math.sqrt((2e5 * levelAt(t) ** 0.6) / phase.rate);
        grains[phase.grains](hzAt(t) * random.logBetween(0.5, 2), start + t, strength, pan + random.normal(0, 0.2));
    }
}

/** Waves that come in sets. Each crest spills at one end and peels along the shore, then foams and drains back. */
export function play({ stage, random }, { everySec, scale, detail }) {
    const water = createWater(stage, random);
    const clicks = impacts(random, 600, PEBBLE);
    const pebbles = (_, time, gain, pan) => stage.add(random.pick(clicks), time, gain, pan);
    const shore = { stage, random, scale, detail, grains: { splashes: water.splash, fizz: water.bubble, pebbles } };
    const sets = wander(random, stage.seconds, everySec * 2.5);

    for (const arrival of recur(random, stage.seconds, everySec, 0.3)) {
        const size = (1 + 0.22 * sets(arrival)) * random.between(0.8, 1);
        const centre = random.between(-0.2, 0.2);
        let time = arrival;
        for (const offset of across(STRETCHES, random.chance(0.7) ? 0.45 : -0.45)) {
            PHASES.forEach((phase) => playPhase(shore, phase, { time, size, pan: centre + offset }));
            time += scale * random.between(0.1, 0.6);
        }
    }
}
