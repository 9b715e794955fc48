import { Biquad } from '../../lib/filters.js';
import { RATE, toSamples } from '../../lib/sound.js';
import { ease } from './curves.js';

const BLOCK = 64;
const FADE_SEC = 0.25;

/**
 * The sound of eddies or drops too many to tell apart: a band of noise whose centre and strength follow two curves.
 * It runs a little past `seconds` and fades at equal power, so a rush as long as a loop joins up with itself.
 */
export function rush(random, seconds, { q, hzAt, gainAt }) {
    const total = seconds + FADE_SEC;
    const grain = new Float32Array(toSamples(total));
    const band = new Biquad({ type: 'bandpass', hz: hzAt(0), q });
    for (let start = 0, gain = 0; start < grain.length; start += BLOCK) {
        const end = Math.min(grain.length, start + BLOCK);
        const time = end / RATE;
        const hz = hzAt(time);
        const fade = Math.sqrt(ease(Math.min(time, total - time) / FADE_SEC));
        const bandLoss = Math.sqrt(hz / (q * RATE));
        const slope = ((gainAt(time) * fade) / bandLoss - gain) / (end - start);
        band.tune({ type: 'bandpass', hz, q });
        for (let i = start; i < end; i++) {
            gain += slope;
            grain[i] = gain * band.step(2 * random.next() - 1);
        }
    }
    return grain;
}
