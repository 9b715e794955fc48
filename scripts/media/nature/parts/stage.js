import { panGains, RATE, silence, toSamples } from '../../lib/sound.js';

const EAR_DELAY_SEC = 0.0003;

function addRound(samples, grain, start, gain) {
    let at = ((start % samples.length) + samples.length) % samples.length;
    for (let done = 0; done < grain.length; at = 0) {
        const count = Math.min(grain.length - done, samples.length - at);
        for (let i = 0; i < count; i++) {
            samples[at + i] += grain[done + i] * gain;
        }
        done += count;
    }
}

/** A stereo space whose time is a circle: what sounds past the end carries on at the start. */
export class Stage {
    constructor(length) {
        this.sound = silence(length);
        this.seconds = length / RATE;
    }

    /** Sounds mono samples from `pan`, -1 (left) to 1 (right). The far ear hears them softer and later. */
    add(grain, time, gain, pan) {
        const side = Math.max(-1, Math.min(1, pan));
        const [left, right] = panGains(side);
        const start = toSamples(time);
        const lag = toSamples(side * EAR_DELAY_SEC);
        addRound(this.sound[0], grain, start + Math.max(0, lag), gain * left);
        addRound(this.sound[1], grain, start + Math.max(0, -lag), gain * right);
    }
}

/** `count` positions spaced evenly from `-width` to `width`. */
export const across = (count, width) =>
    Array.from({ length: count }, (_, i) => (count === 1 ? 0 : width * ((2 * i) / (count - 1) - 1)));
