import { Biquad } from '../../lib/filters.js';
import { amplify, RATE, rms, toSamples } from '../../lib/sound.js';

const DECAYS_HEARD = 6;

/** Scales a grain in place to an energy of 1, so that its gain alone says how strong it is. */
export const withUnitEnergy = (grain) => amplify([grain], 1 / (rms([grain]) * Math.sqrt(grain.length)))[0];

/** A tap, tick or splat: a burst of noise that dies in `decaySec`, coloured by a body that resonates at `hz`. */
export function impact(random, { hz, q, decaySec }) {
    const body = new Biquad({ type: 'bandpass', hz, q });
    const grain = new Float32Array(toSamples(DECAYS_HEARD * (decaySec + q / (Math.PI * hz))));
    return withUnitEnergy(grain.map((_, i) => body.step(random.normal() * Math.exp(-i / (RATE * decaySec)))));
}

/** `count` different impacts on one material, whose `hz`, `q` and `decayMs` are each a `[low, high]` range. */
export const impacts = (random, count, { hz, q, decayMs }) =>
    Array.from({ length: count }, () =>
        impact(random, {
            hz: random.logBetween(...hz),
            q: random.logBetween(...q),
            decaySec: random.logBetween(...decayMs) / 1000
        })
    );
