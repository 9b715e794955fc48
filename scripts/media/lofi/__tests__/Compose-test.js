import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRandom } from '../../lib/random.js';
import { bassLine, comp } from '../compose/accompaniment.js';
import { clashes } from '../compose/harmony.js';
import { endOf, readBars } from '../compose/notation.js';
import { perform, swung } from '../compose/perform.js';
import { movement, voiceChords } from '../compose/voicing.js';

const REST = '. . . . . . . .';
const voiced = (...bars) => voiceChords(readBars(bars.map((chords) => `${chords} | ${REST}`)));

test('a bar is read as chords, holds, rests and sixteenths', () => {
    const { chords, melody } = readBars(['Dm9 G13 | . E5 - -,C5 B4 - . .']);
    assert.deepEqual(
        chords.map(({ root, beat }) => `${root} on ${beat}`),
        ['2 on 0', '7 on 2']
    );
    assert.deepEqual(melody, [
        { beat: 0.5, beats: 1.25, pitch: 76 },
        { beat: 1.75, beats: 0.25, pitch: 72 },
        { beat: 2, beats: 1, pitch: 71 }
    ]);
});

test('a wrong bar is refused with the reason', () => {
    assert.throws(() => readBars(['Dm9 | E5 -']), /eight eighths/);
    assert.throws(() => readBars([`Dm | ${REST}`]), /"Dm" is not a root-position chord/);
    assert.throws(() => readBars(['Dm9 | E5 . - . . . . .']), /"-" in bar 1/);
});

test('a note that rubs against its chord may pass by step, but not be held or leapt from', () => {
    const found = (bar) => clashes(readBars([bar]), 'C major');
    assert.deepEqual(found('Cmaj9 | G5 F5 E5 - . . . .'), []);
    assert.deepEqual(found('Cmaj9 | F5 - E5 - . . . .'), ['F5 over Cmaj9 in bar 1']);
    assert.deepEqual(found('Cmaj9 | F5 B4 . . . . . .'), ['F5 over Cmaj9 in bar 1']);
    assert.deepEqual(found('Dm9 Cmaj9 | F5 - - - - - . .'), ['F5 over Cmaj9 in bar 1']);
    assert.deepEqual(found('G7b9 | Ab5 - - - . . . .'), []);
});

test('a two-five-one keeps each third and seventh, and one voice falls a semitone into the five', () => {
    const chords = voiced('Dm9', 'G13', 'Cmaj9');
    for (const { tones, voicing } of chords) {
        const degrees = voicing.map((pitch) => tones.find(({ chroma }) => chroma === pitch % 12).degree);
        assert.ok([3, 7, 9].every((degree) => degrees.includes(degree)));
    }
    assert.equal(movement(chords[0].voicing, chords[1].voicing), 1);
});

test('keys and bass follow a change of chord that their pattern does not mark', () => {
    const chords = voiced('Dm9 G13');
    const spans = comp(chords, 'X--- ---- ---- ----').map((note) => `${note.beat} to ${endOf(note)}`);
    assert.deepEqual([...new Set(spans)], ['0 to 2', '2 to 4']);
    const line = bassLine(chords, voiced('Cmaj9')[0], '1--- ---- ---- --a-', 'C major');
    assert.deepEqual(
        line.map(({ pitch }) => pitch),
        [38, 43, 35]
    );
});

test('swing delays the off-beat and leaves the beat alone', () => {
    assert.deepEqual(
        [0, 0.5, 1].map((beat) => swung(beat, 0.625, 1)),
        [0, 0.625, 1]
    );
});

test('the snare sits a little behind the beat, never twice alike', () => {
    const snare = Array.from({ length: 40 }, (_, beat) => ({ beat, beats: 0.25, weight: 1 }));
    const { parts } = perform(
        { beats: 100, parts: { kick: snare, snare } },
        { bpm: 60, swing: 0.6, groove: 'porch' },
        createRandom(1)
    );
    const lags = parts.snare.map(({ time }, i) => time - parts.kick[i].time);
    assert.equal(new Set(lags).size, lags.length);
    assert.ok(lags.every((lag) => Math.abs(lag) < 0.03));
    assert.ok(lags.filter((lag) => lag > 0).length > 35);
});
