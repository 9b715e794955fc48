import { Range } from 'tonal';

import { grates, isChordTone } from './harmony.js';
import { overlap } from './notation.js';

const VOICES = 4;
const REGISTER = Range.numeric(['D3', 'B4']);
const [MIDDLE, LOWEST_SECOND, WIDEST_SPAN] = [60, 55, 16];
const GUIDE_DEGREES = [3, 4, 6, 7];

const sum = (values) => values.reduce((total, value) => total + value, 0);
const cheapest = (options) => options.reduce((best, option) => (option.cost < best.cost ? option : best));
const sounds = (voicing, chroma) => voicing.some((pitch) => pitch % 12 === chroma);

function combinations(pitches, count) {
    return count === 0
        ? [[]]
        : pitches.flatMap((pitch, i) => combinations(pitches.slice(i + 1), count - 1).map((rest) => [pitch, ...rest]));
}

function isClear(voicing, chord) {
    const gaps = voicing.slice(1).map((pitch, i) => pitch - voicing[i]);
    return (
        new Set(voicing.map((pitch) => pitch % 12)).size === VOICES &&
        chord.tones.every(({ degree, chroma }) => !GUIDE_DEGREES.includes(degree) || sounds(voicing, chroma)) &&
        sum(gaps) <= WIDEST_SPAN &&
        gaps.at(-1) > 1 &&
        gaps.every((gap, i) => gap > 2 || voicing[i] >= LOWEST_SECOND) &&
        !voicing.some((pitch) => voicing.includes(pitch + 13))
    );
}

// Faults are weighed in semitones of movement.
function faults(voicing, chord, melody) {
    const lostColours = chord.tones.filter(({ degree, chroma }) => degree > 7 && !sounds(voicing, chroma)).length;
    const againstMelody = melody.map((note) => {
        const rubs = grates(note.pitch, voicing);
        return overlap(note, chord) * ((rubs ? 16 : 0) + (voicing.at(-1) >= note.pitch ? 4 : 0));
    });
    const crowding = Math.max(0, 9 - (voicing.at(-1) - voicing[0])) + Number(voicing[1] - voicing[0] === 1);
    return 10 * lostColours + 3 * crowding + sum(againstMelody) + 0.6 * Math.abs(sum(voicing) / VOICES - MIDDLE);
}

/** The semitones that all voices travel from one voicing to the next. */
export const movement = (from, to) => sum(from.map((pitch, voice) => Math.abs(to[voice] - pitch)));

/** Gives each chord a four-note `voicing`: the path through the passage with the least movement and fewest faults. */
export function voiceChords({ chords, melody }) {
    let paths = [{ cost: 0, voicings: [] }];
    for (const chord of chords) {
        const pitches = REGISTER.filter((pitch) => isChordTone(pitch, chord));
        const choices = combinations(pitches, VOICES).filter((voicing) => isClear(voicing, chord));
        if (choices.length === 0) {
            throw new Error(`"${chord.symbol}" has no clear four-note voicing.`);
        }
        const before = paths;
        paths = choices.map((voicing) => {
            const { cost, voicings } = cheapest(
                before.map((path) => ({ ...path, cost: path.cost + movement(path.voicings.at(-1) ?? [], voicing) }))
            );
            return { cost: cost + faults(voicing, chord, melody), voicings: [...voicings, voicing] };
        });
    }
    const { voicings } = cheapest(paths);
    return chords.map((chord, i) => ({ ...chord, voicing: voicings[i] }));
}
