import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import * as v from 'valibot';
import { parseDocument } from 'yaml';

import { validate } from '../lib/validate.js';
import { keyOf, number } from '../nature/parts/settings.js';
import { readRecipe } from '../nature/recipe.js';
import { COMPING, GROOVES, SECTIONS } from './compose/styles.js';
import { INSTRUMENTS, KITS } from './studio/instruments.js';

const PIECES = fileURLToPath(new URL('./pieces/', import.meta.url));
const RAINS = fileURLToPath(new URL('../nature/recipes/', import.meta.url));

const EightBars = v.pipe(v.array(v.string()), v.length(8));
const Piece = v.strictObject({
    key: v.pipe(v.string(), v.regex(/^[A-G][b#]? (major|minor)$/, 'must look like "Eb major"')),
    bpm: number(50, 110),
    swing: number(0.5, 0.7),
    groove: keyOf(GROOVES),
    kit: keyOf(KITS),
    comping: keyOf(COMPING),
    band: v.strictObject(v.entriesFromList(['keys', 'lead', 'answer', 'bass'], keyOf(INSTRUMENTS))),
    rain: v.optional(
        v.pipe(
            v.picklist(['steady-rain', 'roof-rain']),
            v.transform((id) => readRecipe(path.join(RAINS, `${id}.yaml`)))
        )
    ),
    form: v.pipe(v.array(keyOf(SECTIONS)), v.nonEmpty()),
    theme: EightBars,
    bridge: EightBars,
    ending: v.string()
});

function readPiece(file) {
    const what = `The piece ${path.basename(file)}`;
    const document = parseDocument(readFileSync(file, 'utf8'));
    if (document.errors.length > 0) {
        throw new Error(`${what} is not valid YAML: ${document.errors[0].message}`);
    }
    return { id: path.basename(file, '.yaml'), ...validate(Piece, document.toJS(), what) };
}

/** Reads and checks each `<id>.yaml` in a folder. A piece's `rain` becomes the nature recipe that it names. */
export const readPieces = (folder = PIECES) =>
    readdirSync(folder)
        .filter((name) => name.endsWith('.yaml'))
        .map((name) => readPiece(path.join(folder, name)));
