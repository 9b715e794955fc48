import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { parseDocument } from 'yaml';

import { FILTER_TYPES } from '../lib/filters.js';
import { validate } from '../lib/validate.js';
import * as MODELS from './models/index.js';
import { number } from './parts/settings.js';

const Filter = v.strictObject({
    type: v.picklist(FILTER_TYPES),
    hz: number(20, 20000),
    q: v.optional(number(0.1, 20)),
    gainDb: v.optional(number(-40, 20))
});
const Space = v.strictObject({ seconds: number(0.1, 8), wetDb: number(-40, 20), dampingHz: number(100, 16000) });
const Layer = v.variant(
    'model',
    Object.entries(MODELS).map(([name, model]) =>
        v.strictObject({
            model: v.literal(name),
            levelDb: number(-60, 0),
            filters: v.optional(v.array(Filter), []),
            space: v.optional(Space),
            ...model.settings
        })
    )
);
const Scene = v.strictObject({
    seed: v.union([v.string(), v.number()]),
    seconds: number(1, 1200),
    layers: v.pipe(v.record(v.string(), Layer), v.minEntries(1))
});
const Recording = v.strictObject({
    recording: v.pipe(v.string(), v.nonEmpty()),
    crossfadeSec: v.optional(number(0.5, 30), 4)
});

/** Reads and checks a recipe: either a scene of layers, or a recording to make a loop of. */
export function readRecipe(file) {
    const what = `The recipe ${path.basename(file)}`;
    const document = parseDocument(readFileSync(file, 'utf8'));
    if (document.errors.length > 0) {
        throw new Error(`${what} is not valid YAML: ${document.errors[0].message}`);
    }
    const recipe = document.toJS();
    return validate(recipe?.recording === undefined ? Scene : Recording, recipe, what);
}
