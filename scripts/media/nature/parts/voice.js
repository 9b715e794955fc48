import { RATE, toSamples } from '../../lib/sound.js';
import { ease, spline, wander } from './curves.js';

/**
 * One note of an animal's call.
 *
 * @typedef {object} Note
 * @property {number[]} hz The pitches it passes through, evenly spaced in time.
 * @property {number} seconds
 * @property {number} gap The silence after it, in seconds.
 * @property {number} [level]
 * @property {number} [trillHz] How fast the pitch shakes.
 * @property {number} [trill] How far it shakes, as a share of the pitch.
 * @property {number} [overtone] The second harmonic against the first.
 */

/** Sounds a note, `transpose` times higher, with the small unsteadiness of pitch and breath that a throat has. */
export function voice(random, { hz, seconds, trillHz = 0, trill = 0, overtone = 0.05 }, transpose = 1) {
    const pitchAt = (i) => hz[Math.max(0, Math.min(hz.length - 1, i))];
    const jitter = wander(random, seconds, 0.006);
    const breath = wander(random, seconds, 0.025);
    let phase = 0;
    return new Float32Array(toSamples(seconds)).map((_, i) => {
        const time = i / RATE;
        const share = time / seconds;
        const shake = trill * Math.sin(2 * Math.PI * trillHz * time);
        const pitch = transpose * spline(pitchAt, share * (hz.length - 1)) * (1 + shake + 0.007 * jitter(time));
        phase += (2 * Math.PI * pitch) / RATE;
        const level = ease(share / 0.25) * ease((1 - share) / 0.35) * (1 + 0.25 * breath(time) + 4 * shake);
        return level * (Math.sin(phase) + overtone * Math.sin(2 * phase));
    });
}
