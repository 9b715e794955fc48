import { Note, Scale } from 'tonal';

import { BAR, endOf, overlap } from './notation.js';

/** Whether a pitch is one of a chord's own notes. */
export const isChordTone = (pitch, chord) => chord.tones.some(({ chroma }) => chroma === pitch % 12);

/** Whether a pitch makes a minor second or a minor ninth with a voice of a voicing. */
export const grates = (pitch, voicing) => voicing.some((voice) => [1, 13].includes(Math.abs(pitch - voice)));

/** The lowest pitch of a pitch class at or above `floor`. */
export const pitchFrom = (floor, chroma) => floor + ((chroma - (floor % 12) + 12) % 12);

/**
 * Whether a pitch can be held over a chord: it is a tension that the chord names, or else it belongs to the chord or
 * the key and does not lie a semitone above the root, third, fifth or seventh.
 */
export function agrees(pitch, chord, key) {
    const named = chord.tones.some(({ degree, chroma }) => degree > 7 && chroma === pitch % 12);
    const rubs = chord.tones.some(({ degree, chroma }) => degree <= 7 && chroma === (pitch - 1) % 12);
    const inKey = Scale.get(key).notes.some((note) => Note.chroma(note) === pitch % 12);
    return named || (!rubs && (inKey || isChordTone(pitch, chord)));
}

/** Describes each melody note that disagrees with its chord, unless it is short and moves on by a step. */
export function clashes({ chords, melody }, key) {
    return melody.flatMap((note, i) => {
        const next = melody[i + 1];
        const passes = note.beats <= 0.5 && next?.beat === endOf(note) && Math.abs(next.pitch - note.pitch) <= 2;
        return chords
            .filter((chord) => !passes && overlap(note, chord) > 0 && !agrees(note.pitch, chord, key))
            .map(
                ({ symbol, beat }) => `${Note.fromMidi(note.pitch)} over ${symbol} in bar ${Math.floor(beat / BAR) + 1}`
            );
    });
}
