import { RATE } from './sound.js';

/**
 * A second-order filter. `gainDb` applies to `peak` and the shelves.
 *
 * @typedef {object} Filter
 * @property {'lowpass' | 'highpass' | 'bandpass' | 'peak' | 'lowshelf' | 'highshelf'} type
 * @property {number} hz
 * @property {number} [q]
 * @property {number} [gainDb]
 */

function shelf(side, cos, alpha, a) {
    const slope = 2 * Math.sqrt(a) * alpha;
    const [zero, pole] = [a + 1 - side * (a - 1) * cos, a + 1 + side * (a - 1) * cos];
    const b1 = 2 * a * (side * (a - 1) - (a + 1) * cos);
    const a1 = -2 * (side * (a - 1) + (a + 1) * cos);
    return [a * (zero + slope), b1, a * (zero - slope), pole + slope, a1, pole - slope];
}

// The usual bilinear-transform designs, as [b0, b1, b2, a0, a1, a2].
const DESIGNS = {
    lowpass: (cos, alpha) => [(1 - cos) / 2, 1 - cos, (1 - cos) / 2, 1 + alpha, -2 * cos, 1 - alpha],
    highpass: (cos, alpha) => [(1 + cos) / 2, -1 - cos, (1 + cos) / 2, 1 + alpha, -2 * cos, 1 - alpha],
    bandpass: (cos, alpha) => [alpha, 0, -alpha, 1 + alpha, -2 * cos, 1 - alpha],
    peak: (cos, alpha, a) => [1 + alpha * a, -2 * cos, 1 - alpha * a, 1 + alpha / a, -2 * cos, 1 - alpha / a],
    lowshelf: (cos, alpha, a) => shelf(1, cos, alpha, a),
    highshelf: (cos, alpha, a) => shelf(-1, cos, alpha, a)
};

/** Every `type` that a filter can have. */
export const FILTER_TYPES = Object.keys(DESIGNS);

/** A filter that takes one sample at a time and can be retuned while it runs. */
export class Biquad {
    /** @param {Filter} settings */
    constructor(settings) {
        this.state = new Float64Array(2);
        this.tune(settings);
    }

    /** @param {Filter} settings */
    tune({ type, hz, q = Math.SQRT1_2, gainDb = 0 }) {
        if (!DESIGNS[type] || !(hz > 0 && hz < RATE / 2)) {
            throw new Error(`There is no "${type}" filter at ${hz} Hz.`);
        }
        const angle = (2 * Math.PI * hz) / RATE;
        const [b0, b1, b2, a0, a1, a2] = DESIGNS[type](Math.cos(angle), Math.sin(angle) / (2 * q), 10 ** (gainDb / 40));
        this.b0 = b0 / a0;
        this.b1 = b1 / a0;
        this.b2 = b2 / a0;
        this.a1 = a1 / a0;
        this.a2 = a2 / a0;
    }

    step(input) {
        const { state } = this;
        const output = this.b0 * input + state[0];
        // The tiny offset keeps a dying tail out of the denormal range, where arithmetic is very slow.
        state[0] = this.b1 * input - this.a1 * output + state[1] + 1e-30;
        state[1] = this.b2 * input - this.a2 * output;
        return output;
    }
}

/**
 * Runs a sound through filters in series, in place, and returns it. With `loop`, each filter first hears the last
 * second, so that the end still leads into the start.
 *
 * @param {import('./sound.js').Sound} sound
 * @param {Filter[]} filters
 */
export function applyFilters(sound, filters, { loop = false } = {}) {
    for (const samples of sound) {
        for (const settings of filters) {
            const biquad = new Biquad(settings);
            if (loop) {
                samples.subarray(-RATE).forEach((sample) => biquad.step(sample));
            }
            for (let i = 0; i < samples.length; i++) {
                samples[i] = biquad.step(samples[i]);
            }
        }
    }
    return sound;
}
