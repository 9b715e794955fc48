import { Chord, Interval, Note } from 'tonal';

/**
 * Times are in beats, and pitches are MIDI numbers.
 *
 * @typedef {{ beat: number, beats: number, pitch: number }} WrittenNote
 * @typedef {{ degree: number, chroma: number }} Tone
 * @typedef {{ beat: number, beats: number, symbol: string, root: number, tones: Tone[] }} WrittenChord
 */

/** Beats in a bar, and the length of one step of a pattern. */
export const BAR = 4;
export const STEP = 0.25;

const words = (text) => text.trim().split(/\s+/);

/** The beat on which a note or chord stops. */
export const endOf = ({ beat, beats }) => beat + beats;

/** For how many beats two notes or chords sound together. */
export const overlap = (a, b) => Math.max(0, Math.min(endOf(a), endOf(b)) - Math.max(a.beat, b.beat));

/** The chord that sounds on a beat. */
export const chordAt = (chords, beat) => chords.findLast((chord) => chord.beat <= beat);

function readChord(symbol) {
    const { notes, intervals } = Chord.get(symbol);
    if (notes.length < 4 || symbol.includes('/')) {
        throw new Error(`"${symbol}" is not a root-position chord of four notes or more.`);
    }
    const tones = notes.map((note, i) => ({ degree: Interval.num(intervals[i]), chroma: Note.chroma(note) }));
    return { symbol, root: tones[0].chroma, tones };
}

function addToMelody(melody, sign, beat, beats) {
    if (sign === '-' && melody.length > 0 && endOf(melody.at(-1)) === beat) {
        melody.at(-1).beats += beats;
    } else if (Note.midi(sign) !== null) {
        melody.push({ beat, beats, pitch: Note.midi(sign) });
    } else if (sign !== '.') {
        throw new Error(`"${sign}" in bar ${Math.floor(beat / BAR) + 1} is not a note, a rest or a note's hold.`);
    }
}

/** Reads bars such as `Gm7 C7b9 | Bb4 - D5 - E5,F5 G5 . .` into `{ chords, melody }`. */
export function readBars(bars) {
    const [chords, melody] = [[], []];
    bars.forEach((bar, index) => {
        const [symbols, eighths = []] = bar.split('|').map(words);
        if (symbols.length > 2 || eighths.length !== 8) {
            throw new Error(`The bar "${bar}" needs one or two chords, a "|" and eight eighths.`);
        }
        const beats = BAR / symbols.length;
        chords.push(...symbols.map((symbol, i) => ({ ...readChord(symbol), beat: index * BAR + i * beats, beats })));
        eighths.forEach((eighth, slot) => {
            const signs = eighth.split(',');
            const length = 0.5 / signs.length;
            signs.forEach((sign, i) => addToMelody(melody, sign, index * BAR + slot / 2 + i * length, length));
        });
    });
    return { chords, melody };
}

/** Repeats a pattern of sixteenths for `beats` beats. `-` holds, `.` rests, and any other sign is a stroke. */
export function readPattern(pattern, beats) {
    const steps = ''.padEnd(beats / STEP, pattern.replaceAll(' ', ''));
    return [...steps.matchAll(/[^.-]-*/g)].map(({ 0: stroke, index }) => ({
        sign: stroke[0],
        beat: index * STEP,
        beats: stroke.length * STEP
    }));
}
