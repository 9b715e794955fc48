import { getSamplePath } from 'supersonic-scsynth-samples';

import { decode } from '../../lib/ffmpeg.js';
import { applyFilters } from '../../lib/filters.js';
import { amplify, mixInto, panGains, rms, silence, toSamples } from '../../lib/sound.js';
import { sampleAt, sway } from './effects.js';
import { openPreset } from './soundfont.js';

const ATTACK_SEC = 0.3;
const NOTE_LEVEL = 0.03;
const LAYER_GAIN = 0.5;
const DRUM_VELOCITY = 90;

function addAt(stem, sound, time, gains) {
    stem.forEach((samples, side) => mixInto([samples.subarray(toSamples(time))], [sound[side]], gains[side]));
}

/** Records notes on an instrument. They fan out from `pan` by `spread` an octave, low notes to the left. */
export async function recordInstrument(notes, instrument, { length, beatSec, pan = 0, spread = 0 }) {
    const play = await openPreset(instrument);
    const pitches = [...new Set(notes.map(({ pitch }) => pitch))];
    const middle = notes.reduce((total, { pitch }) => total + pitch, 0) / notes.length;
    // Neighbouring samples of a preset differ by up to 12 dB, so each pitch is first measured and evened out.
    const attackOf = (pitch) =>
        play(pitch, instrument.velocity, ATTACK_SEC).map((side) => rms([side], 0, toSamples(ATTACK_SEC)));
    const levels = new Map(pitches.map((pitch) => [pitch, attackOf(pitch)]));

    const stem = silence(length);
    for (const { time, seconds, pitch, weight } of notes) {
        const fan = Math.max(-0.6, Math.min(0.6, (pitch - middle) / 12));
        const gains = panGains(pan + spread * fan).map((gain, side) => (NOTE_LEVEL * gain) / levels.get(pitch)[side]);
        addAt(stem, play(pitch, instrument.velocity * weight, seconds), time, gains);
    }
    if (instrument.tremolo) {
        sway(stem, 2 / beatSec, instrument.tremolo);
    }
    return applyFilters(stem, [{ type: 'lowpass', hz: instrument.topHz }]);
}

async function loadHit({ sample, program, pitch, seconds, under }) {
    const [samples] = sample
        ? await decode(getSamplePath(`${sample}.flac`), 1)
        : (await openPreset({ program, drums: true }))(pitch, DRUM_VELOCITY, seconds);
    amplify([samples], 1 / samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0));
    return under ? mixInto([await loadHit(under)], [samples], LAYER_GAIN)[0] : samples;
}

/** Records strokes on a drum. No two are tuned quite alike, and softer ones are shorter. */
export async function recordDrum(strokes, drum, { length, pan = 0, random }) {
    const hit = await loadHit(drum);
    const stem = silence(length);
    for (const { time, weight } of strokes) {
        const speed = (drum.speed ?? 1) * random.between(0.988, 1.012);
        const count = toSamples(drum.seconds * weight);
        const stroke = new Float32Array(count).map((_, i) => sampleAt(hit, i * speed) * (1 - (i / count) ** 2) ** 2);
        addAt(
            stem,
            [stroke, stroke],
            time,
            panGains(pan).map((gain) => (gain * weight ** 2) / 2)
        );
    }
    return stem;
}
