import { agrees, isChordTone, pitchFrom } from './harmony.js';
import { BAR, chordAt, endOf, readPattern } from './notation.js';

const [LOWEST_BASS_NOTE, LOWEST_BASS_ROOT, LOWEST_KEYS_ROOT] = [31, 33, 40];
const KEY_WEIGHTS = { X: 1, x: 0.88 };
const DRUM_WEIGHTS = { X: 1, x: 0.8, o: 0.55 };
const FILLS = ['.... X... ..o. X.ox', '.... X..o .o.. X.x.', '.... X... .... X.oo'];
const SHUFFLE_FILL = '.... X... ..o. X.x.';

/** A pattern's strokes, each with its chord. Every change of chord gets a stroke of `sign`, and none rings past one. */
function strokesOver(chords, pattern, sign) {
    const strokes = readPattern(pattern, endOf(chords.at(-1)));
    return chords.flatMap((chord) => {
        const later = strokes.filter(({ beat }) => beat > chord.beat && beat < endOf(chord));
        const written = strokes.find(({ beat }) => beat === chord.beat);
        const beats = written?.beats ?? (later[0]?.beat ?? endOf(chord)) - chord.beat;
        return [{ sign, beat: chord.beat, beats }, ...later].map((stroke) => ({
            ...stroke,
            chord,
            beats: Math.min(stroke.beats, endOf(chord) - stroke.beat)
        }));
    });
}

/** The keys' notes. `order` counts up through a chord, so that it can be rolled. */
export const comp = (chords, pattern) =>
    strokesOver(chords, pattern, 'X').flatMap(({ sign, beat, beats, chord }, index, strokes) => {
        const voicesOf = (stroke) => ({ X: [0, 1, 2, 3], x: [0, 1, 2, 3], o: [1, 2, 3] })[stroke] ?? [stroke - 1];
        const pedalled = !pattern.includes('.');
        return voicesOf(sign).map((voice, order) => {
            const again = strokes.slice(index + 1).find((next) => voicesOf(next.sign).includes(voice));
            const rings = pedalled ? (again?.beat ?? endOf(chord)) - beat : beats;
            return { beat, beats: rings, pitch: chord.voicing[voice], weight: KEY_WEIGHTS[sign] ?? 0.8, order };
        });
    });

/** The left hand's roots, for when the bass rests. */
export const roots = (chords) =>
    chords.map(({ beat, beats, root, voicing }) => ({
        beat,
        beats,
        pitch: pitchFrom(Math.min(LOWEST_KEYS_ROOT, voicing[0] - 14), root),
        weight: 0.9
    }));

function fifthOf(chord, root) {
    const fifth = chord.tones.find(({ degree }) => degree === 5);
    return fifth ? pitchFrom(Math.max(LOWEST_BASS_NOTE, root - 6), fifth.chroma) : root;
}

/** The bass line. `following` is the chord that comes after these. */
export function bassLine(chords, following, pattern, key) {
    return strokesOver(chords, pattern, '1').map(({ sign, beat, beats, chord }) => {
        const root = pitchFrom(LOWEST_BASS_ROOT, chord.root);
        const next = chord === chords.at(-1) ? following : chordAt(chords, endOf(chord));
        const target = pitchFrom(LOWEST_BASS_ROOT, next.root);
        const approach = [-1, 2, -2, 1]
            .map((interval) => target + interval)
            .find((pitch) => isChordTone(pitch, chord) || agrees(pitch, chord, key));
        const pitch = { 1: root, 5: fifthOf(chord, root), a: approach ?? root }[sign];
        return { beat, beats, pitch, weight: beat === chord.beat ? 1 : 0.88 };
    });
}

/** The strokes of each drum. The last bar has a fill, or else stops short to let the next section in. */
export function drumParts(groove, manner, beats, random) {
    const lastBar = beats - BAR;
    const stopsShort = random.chance(0.4);
    const play = (pattern, from = 0, to = stopsShort ? beats - 1.5 : beats) =>
        readPattern(pattern, beats)
            .filter(({ beat }) => beat >= from && beat < to)
            .map(({ sign, ...stroke }) => ({ ...stroke, weight: DRUM_WEIGHTS[sign] }));
    const thinned = (pattern) => (manner === 'light' ? pattern.replaceAll('o', '.').replaceAll('X', 'x') : pattern);
    const fill = groove.swingBeats === 1 ? SHUFFLE_FILL : random.pick(FILLS);
    return {
        kick: play(thinned(groove.kick)),
        snare: [...play(thinned(groove.snare), 0, lastBar), ...play(thinned(fill), lastBar)],
        hat: play(groove.hat),
        ride: manner === 'ride' ? play('X... x...') : []
    };
}
