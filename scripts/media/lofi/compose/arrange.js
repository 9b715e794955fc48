import { bassLine, comp, drumParts, roots } from './accompaniment.js';
import { clashes } from './harmony.js';
import { BAR, readBars } from './notation.js';
import { COMPING, ENDING, GROOVES, SECTIONS } from './styles.js';
import * as VARIATIONS from './variations.js';
import { voiceChords } from './voicing.js';

const shifted = (items, beats) => items.map((item) => ({ ...item, beat: item.beat + beats }));

function prepare(bars, key) {
    const written = readBars(bars);
    const wrong = clashes(written, key);
    if (wrong.length > 0) {
        throw new Error(`The melody disagrees with its chords: ${wrong.join(', ')}.`);
    }
    return { melody: written.melody, chords: voiceChords(written) };
}

function excerpt({ melody, chords }, bars) {
    const [from, to] = bars.map((bar) => bar * BAR);
    const cut = (items) =>
        shifted(
            items.filter(({ beat }) => beat >= from && beat < to),
            -from
        );
    return { melody: cut(melody), chords: cut(chords), beats: to - from };
}

function playSection(piece, section, following, random) {
    const { melody, chords, beats, drums } = section;
    const groove = GROOVES[piece.groove];
    const sing = (manner) => (manner ? VARIATIONS[manner]({ melody, chords, key: piece.key, random }) : []);
    return {
        lead: sing(section.lead),
        answer: sing(section.answer),
        pad: section.pad ? comp(chords, COMPING.still) : [],
        keys: drums ? comp(chords, COMPING[piece.comping]) : [...roots(chords), ...comp(chords, COMPING.still)],
        ...(drums && {
            bass: bassLine(chords, following.chords[0], groove.bass, piece.key),
            ...drumParts(groove, drums, beats, random)
        })
    };
}

/** Writes out a whole piece, still on the grid: its length in `beats` and the notes of each of its `parts`. */
export function arrange(piece, random) {
    const passages = {
        theme: prepare(piece.theme, piece.key),
        bridge: prepare(piece.bridge, piece.key),
        ending: prepare([piece.ending], piece.key)
    };
    const sections = [...piece.form.map((name) => SECTIONS[name]), ENDING].map((section) => ({
        ...section,
        ...excerpt(passages[section.from], section.bars)
    }));
    const score = { beats: 0, parts: {} };
    sections.forEach((section, i) => {
        for (const [part, notes] of Object.entries(playSection(piece, section, sections[i + 1], random.fork(i)))) {
            const weighted = notes.map((note) => ({ ...note, weight: (note.weight ?? 1) * section.energy }));
            score.parts[part] = [...(score.parts[part] ?? []), ...shifted(weighted, score.beats)];
        }
        score.beats += section.beats;
    });
    return score;
}
