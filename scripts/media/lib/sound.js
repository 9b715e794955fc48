/**
 * Samples at `RATE`, one array for each channel: `[left, right]`, or `[mono]`.
 *
 * @typedef {Float32Array[]} Sound
 */

/** Samples a second, everywhere in the renderer. */
export const RATE = 44100;

/** Decibels as a factor of amplitude. */
export const fromDb = (db) => 10 ** (db / 20);

/** A factor of amplitude in decibels. */
export const toDb = (gain) => 20 * Math.log10(gain);

/** Seconds as a whole number of samples. */
export const toSamples = (seconds) => Math.round(seconds * RATE);

/** Stereo silence, `length` samples long. */
export const silence = (length) => [new Float32Array(length), new Float32Array(length)];

/** Equal-power gains `[left, right]` for a position from -1 (left) to 1 (right). */
export function panGains(pan) {
    const angle = ((pan + 1) * Math.PI) / 4;
    return [Math.cos(angle), Math.sin(angle)];
}

/** Multiplies a sound by `gain` in place and returns it. */
export function amplify(sound, gain) {
    for (const samples of sound) {
        for (let i = 0; i < samples.length; i++) {
            samples[i] *= gain;
        }
    }
    return sound;
}

/** Adds `source` times `gain` to `target`, as far as both reach, and returns `target`. */
export function mixInto(target, source, gain = 1) {
    target.forEach((samples, channel) => {
        const added = source[channel];
        for (let i = Math.min(samples.length, added.length) - 1; i >= 0; i--) {
            samples[i] += added[i] * gain;
        }
    });
    return target;
}

/** The root mean square of all channels between two samples. */
export function rms(sound, from = 0, to = sound[0].length) {
    let total = 0;
    for (const samples of sound) {
        for (let i = from; i < to; i++) {
            total += samples[i] * samples[i];
        }
    }
    return Math.sqrt(total / (sound.length * (to - from)));
}
