// Effects change a sound in place.
import { applyFilters } from '../../lib/filters.js';
import { fromDb, panGains, RATE, silence, toSamples } from '../../lib/sound.js';

const wave = (hz, i) => Math.sin((2 * Math.PI * hz * i) / RATE);

function scale(sound, gainAt, from = 0, to = sound[0].length) {
    sound.forEach((samples, side) => {
        for (let i = from; i < to; i++) {
            samples[i] *= gainAt(i - from, side);
        }
    });
}

/** The value between two samples, by cubic interpolation. Beyond either end is silence. */
export function sampleAt(samples, position) {
    const i = Math.floor(position);
    if (i < 1 || i + 2 >= samples.length) {
        return 0;
    }
    const t = position - i;
    const outer = (t * (t - 1) * ((t + 1) * samples[i + 2] - (t - 2) * samples[i - 1])) / 6;
    return outer + ((t + 1) * (t - 2) * ((t - 1) * samples[i] - t * samples[i + 1])) / 2;
}

/** Moves a sound from side to side, as an electric piano's amplifier does. */
export const sway = (sound, hz, depth) => scale(sound, (i, side) => 1 + (side ? depth : -depth) * wave(hz, i));

/** Dips a sound by `db` at each of the `times`, to make room for the kick. */
export function duck(sound, times, db) {
    const [fall, whole] = [0.012, 0.3].map(toSamples);
    const depth = 1 - fromDb(-db);
    const dip = (i) => 1 - depth * Math.min(i / fall, ((whole - i) / (whole - fall)) ** 2);
    times.map(toSamples).forEach((from) => scale(sound, dip, from, from + whole));
}

/** Repeats that cross from side to side and grow duller. */
export function echo([left, right], seconds, db) {
    const [delay, gain] = [toSamples(seconds), fromDb(db)];
    for (let i = delay, fromLeft = 0, fromRight = 0; i < left.length; i++) {
        fromLeft += 0.25 * (left[i - delay] - fromLeft);
        fromRight += 0.25 * (right[i - delay] - fromRight);
        left[i] += gain * fromRight;
        right[i] += (gain / 2) * fromLeft;
    }
}

/** Old tape: the pitch drifts by a few cents, and peaks are rounded off towards `ceiling`. */
export function tape(sound, ceiling) {
    const drift = (hz, cents, i) => (((2 ** (cents / 1200) - 1) * RATE) / (2 * Math.PI * hz)) * wave(hz, i);
    const sources = sound.map((samples) => samples.slice());
    for (let i = 0; i < sources[0].length; i++) {
        const position = i + drift(0.55, 4, i) + drift(0.21, 2.5, i) + drift(6.3, 0.8, i);
        for (let side = 0; side < sound.length; side++) {
            sound[side][i] = ceiling * Math.tanh(sampleAt(sources[side], position) / ceiling);
        }
    }
}

/** Fades in from silence and out to it, and leaves the last `restSec` silent. */
export function fadeEnds(sound, inSec, outSec, restSec) {
    const [rise, fall] = [inSec, outSec].map(toSamples);
    const end = sound[0].length - toSamples(restSec);
    scale(sound, (i) => Math.max(0, Math.min(1, i / rise, (end - i) / fall)) ** 2);
}

/** Makes the surface noise of a record: faint hiss and specks of dust. */
export function vinyl(length, random) {
    const sound = silence(length).map((samples) => samples.map(() => random.between(-0.006, 0.006)));
    for (let at = 0; at < length; at += toSamples(random.exponential(0.11))) {
        const size = random.logBetween(0.04, 0.5) * random.pick([-1, 1]);
        panGains(random.between(-1, 1)).forEach((gain, side) => (sound[side][at] += size * gain));
    }
    return applyFilters(sound, [{ type: 'bandpass', hz: 1800, q: 0.5 }]);
}
