import { BAR, endOf } from './notation.js';
import { GROOVES } from './styles.js';

/**
 * A note as it is played, in seconds. A drum stroke has no pitch.
 *
 * @typedef {{ time: number, seconds: number, pitch?: number, weight: number }} PlayedNote
 */

const [LEAD_IN_SEC, RING_OUT_SEC] = [0.4, 3.5];
const [SLOWING_BEATS, SLOWING] = [3 * BAR, 0.3];

// How far behind the beat each player sits, and how much that wavers, in milliseconds.
const FEEL = {
    kick: { lag: 0, waver: 2 },
    snare: { lag: 12, waver: 4 },
    hat: { lag: 4, waver: 5 },
    ride: { lag: 4, waver: 5 },
    bass: { lag: 6, waver: 4 },
    keys: { lag: 2, waver: 4, roll: 11 },
    pad: { lag: 0, waver: 8 },
    lead: { lag: 16, waver: 8, sings: true },
    answer: { lag: 14, waver: 8, sings: true }
};

/** Delays the second half of each pair of `pairBeats`, so that the first half takes the share `swing` of it. */
export function swung(beat, swing, pairBeats) {
    const within = (beat % pairBeats) / pairBeats;
    return beat + pairBeats * (2 * swing - 1) * Math.min(within, 1 - within);
}

// A melody grows a little as it climbs, and eases off on its short notes.
const phrasing = ({ pitch, beats }) => (1 + (pitch - 74) * 0.006) * (beats < 1 ? 0.93 : 1);

/** Plays a score with swing, human timing and a slowing close. Returns its length in `seconds`, and its `parts`. */
export function perform(score, { bpm, swing, groove }, random) {
    const timeOf = (beat) => {
        const slowed = Math.max(0, beat - score.beats + SLOWING_BEATS);
        const drag = (SLOWING * slowed ** 2) / (2 * SLOWING_BEATS);
        return LEAD_IN_SEC + ((swung(beat, swing, GROOVES[groove].swingBeats) + drag) * 60) / bpm;
    };
    const playPart = (part, notes) => {
        const { lag, waver, roll = 0, sings } = FEEL[part];
        const hand = random.fork(part);
        return notes.map((note) => ({
            time: timeOf(note.beat) + (hand.normal(lag, waver) + roll * (note.order ?? 0)) / 1000,
            seconds: timeOf(endOf(note)) - timeOf(note.beat),
            pitch: note.pitch,
            weight: note.weight * hand.between(0.94, 1.06) * (sings ? phrasing(note) : 1)
        }));
    };
    const parts = Object.entries(score.parts)
        .filter(([, notes]) => notes.length > 0)
        .map(([part, notes]) => [part, playPart(part, notes)]);
    return { seconds: timeOf(score.beats) + RING_OUT_SEC, parts: Object.fromEntries(parts) };
}
