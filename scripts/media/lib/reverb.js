import FFT from 'fft.js';

import { Biquad } from './filters.js';
import { createRandom } from './random.js';
import { amplify, fromDb, mixInto, RATE, toSamples } from './sound.js';

const CROSSFEED = 0.5;

/** Convolves samples with an impulse response and keeps their length. With `loop`, the tail wraps to the start. */
export function convolve(samples, impulse, { loop = false } = {}) {
    const size = 2 ** Math.ceil(Math.log2(impulse.length * 2));
    const hop = size - impulse.length + 1;
    const fft = new FFT(size);
    const [response, spectrum, block] = [0, 1, 2].map(() => new Float64Array(size * 2));
    const output = new Float32Array(samples.length);
    impulse.forEach((sample, i) => (block[i * 2] = sample));
    fft.transform(response, block);

    // Each transform carries two stretches of sound, one as its real part and one as its imaginary part.
    for (let start = 0; start < samples.length; start += hop * 2) {
        const starts = [start, start + hop];
        block.fill(0);
        starts.forEach((from, part) => samples.subarray(from, from + hop).forEach((x, i) => (block[i * 2 + part] = x)));
        fft.transform(spectrum, block);
        for (let i = 0; i < spectrum.length; i += 2) {
            const real = spectrum[i] * response[i] - spectrum[i + 1] * response[i + 1];
            spectrum[i + 1] = spectrum[i] * response[i + 1] + spectrum[i + 1] * response[i];
            spectrum[i] = real;
        }
        fft.inverseTransform(block, spectrum);
        starts.forEach((from, part) => {
            const count = loop ? size : Math.min(size, samples.length - from);
            for (let i = 0; i < count; i++) {
                output[(from + i) % samples.length] += block[i * 2 + part];
            }
        });
    }
    return output;
}

// Noise that falls by 60 dB in `seconds` and grows duller as it does, reaching `dampingHz` a third of the way.
function diffuseTail({ seconds, dampingHz, preDelaySec }, random) {
    const [delay, length] = [toSamples(preDelaySec), toSamples(seconds)];
    const tail = new Float32Array(delay + length);
    const air = new Biquad({ type: 'lowpass', hz: dampingHz });
    let energy = 0;
    for (let i = 0; i < length; i++) {
        const level = fromDb((-60 * i) / length) * Math.min(1, i / toSamples(0.01));
        air.tune({ type: 'lowpass', hz: Math.min(RATE * 0.45, dampingHz / Math.sqrt(0.1 + (2.7 * i) / length)) });
        tail[delay + i] = air.step(random.normal()) * level;
        energy += level * level;
    }
    return amplify([tail], 1 / Math.sqrt(energy))[0];
}

/**
 * Adds a diffuse space to a sound, in place, and returns it. The length stays the same: a piece needs room at its end
 * for the tail, and with `loop` the tail wraps to the start.
 *
 * @param {import('./sound.js').Sound} sound
 * @param {{ seconds: number, wetDb: number, dampingHz?: number, preDelaySec?: number, loop?: boolean }} space
 */
export function addReverb(sound, { seconds, wetDb, dampingHz = 5000, preDelaySec = 0.015, loop = false }) {
    const wet = sound.map((samples, channel) => {
        const [send] = mixInto([samples.slice()], [sound.at(channel - 1)], CROSSFEED);
        const tail = diffuseTail({ seconds, dampingHz, preDelaySec }, createRandom(`reverb/${channel}`));
        return convolve(send, tail, { loop });
    });
    return mixInto(sound, wet, fromDb(wetDb) / Math.hypot(1, CROSSFEED));
}
