// Ways to play a written melody. Each takes a passage, `{ melody, chords, key, random }`, and returns notes.
// A note's `weight` scales how hard it is struck.
import { agrees, grates, isChordTone } from './harmony.js';
import { BAR, chordAt, endOf, STEP } from './notation.js';

const fitting = (pitches, beat, { chords, key }) => pitches.find((pitch) => agrees(pitch, chordAt(chords, beat), key));

/** As written. */
export const plain = ({ melody }) => melody;

/** The first two bars alone. */
export const motif = ({ melody }) => melody.filter((note) => note.beat < 2 * BAR);

/** The long notes alone. */
export const outline = ({ melody }) => melody.filter((note) => note.beats >= 1);

function leanInto(note, passage) {
    const pitch = fitting([note.pitch - 2, note.pitch + 2, note.pitch - 1], note.beat, passage);
    const late = { ...note, beat: note.beat + STEP, beats: note.beats - STEP };
    return pitch && [{ ...note, pitch, beats: STEP, weight: 0.85 }, late];
}

function fillLeap(note, next, passage) {
    const [beat, way] = [next.beat - STEP, Math.sign(next.pitch - note.pitch)];
    const pitch = fitting([next.pitch - 2 * way, next.pitch - way], beat, passage);
    return (
        pitch && [
            { ...note, beats: note.beats - STEP },
            { beat, beats: STEP, pitch, weight: 0.85 }
        ]
    );
}

function pickUp(note, next, passage) {
    const stepBelow = (pitch) => fitting([pitch - 2, pitch - 1, pitch - 3], next.beat - 1, passage);
    const second = stepBelow(next.pitch);
    const first = second && stepBelow(second);
    const run = [first, second].map((pitch, i) => ({ beat: next.beat - 1 + i / 2, beats: 0.5, pitch, weight: 0.85 }));
    return first && fitting([second], run[1].beat, passage) && [note, ...run];
}

/** With leaning notes, passing notes in its leaps, and runs into its phrases. */
export function ornamented(passage) {
    const { melody, random } = passage;
    return melody.flatMap((note, i) => {
        const next = melody[i + 1];
        if (!next || note.beats < 1) {
            return note;
        }
        const rest = next.beat - endOf(note);
        const leaps = rest === 0 && Math.abs(next.pitch - note.pitch) > 2;
        const resolves = Math.abs(note.pitch - melody[i - 1]?.pitch) <= 2;
        return (
            (rest >= 1 && random.chance(0.7) && pickUp(note, next, passage)) ||
            (leaps && random.chance(0.55) && fillLeap(note, next, passage)) ||
            (!resolves && random.chance(0.35) && leanInto(note, passage)) ||
            note
        );
    });
}

/** With a second voice, a third or a sixth below, on its long notes. */
export function harmonised({ melody, chords, key }) {
    const below = outline({ melody }).flatMap((note) => {
        const chord = chordAt(chords, note.beat);
        const pitch = [3, 4, 8, 9]
            .map((interval) => note.pitch - interval)
            .find((lower) => isChordTone(lower, chord) && agrees(lower, chord, key) && !grates(lower, chord.voicing));
        return pitch ? { ...note, pitch, beats: Math.min(note.beats, endOf(chord) - note.beat), weight: 0.78 } : [];
    });
    return [...melody, ...below];
}
