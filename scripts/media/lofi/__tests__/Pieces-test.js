import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { parse, stringify } from 'yaml';

import { ROOT } from '../../lib/paths.js';
import { createRandom } from '../../lib/random.js';
import { arrange } from '../compose/arrange.js';
import { clashes } from '../compose/harmony.js';
import { readBars } from '../compose/notation.js';
import { perform } from '../compose/perform.js';
import { ornamented } from '../compose/variations.js';
import { readPieces } from '../piece.js';

const pieces = readPieces();

test('the track list names exactly the pieces', () => {
    const tracks = parse(readFileSync(path.join(ROOT, 'content/tracks/lofi.yaml'), 'utf8'));
    assert.deepEqual(tracks.map(({ id }) => id).sort(), pieces.map(({ id }) => id).sort());
});

test('no two pieces share a key, a tempo, a progression or a band', () => {
    const traits = pieces.flatMap(({ key, bpm, theme, band }) => [
        key,
        bpm,
        theme.map((bar) => bar.split('|')[0]).join(),
        `${band.keys} with ${band.lead}`
    ]);
    assert.equal(new Set(traits).size, traits.length);
});

test('each piece lasts 140 to 200 s', () => {
    for (const piece of pieces) {
        const { seconds } = perform(arrange(piece, createRandom(1)), piece, createRandom(1));
        assert.ok(seconds >= 140 && seconds <= 200, `${piece.id} lasts ${seconds} s`);
    }
});

test('ornaments change a theme and never add a clash', () => {
    for (const { id, key, theme } of pieces) {
        const written = readBars(theme);
        const takes = [1, 2, 3, 4, 5].map((seed) => ornamented({ ...written, key, random: createRandom(seed) }));
        for (const melody of takes) {
            assert.ok(melody.length > written.melody.length, id);
            assert.deepEqual(clashes({ ...written, melody }, key), [], id);
        }
    }
});

test('a piece with a clash is refused', () => {
    const piece = { ...pieces[0], ending: 'Cmaj9 | F5 - - - - - - -' };
    assert.throws(() => arrange(piece, createRandom(1)), /disagrees with its chords: F5 over Cmaj9/);
});

test('a wrong field is named with its file', (t) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'pieces-'));
    t.after(() => rmSync(folder, { recursive: true }));
    writeFileSync(path.join(folder, 'polka.yaml'), stringify({ ...pieces[0], id: undefined, groove: 'polka' }));
    assert.throws(() => readPieces(folder), /polka\.yaml is not valid:\s+groove/);
});
