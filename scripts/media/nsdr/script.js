import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { parse } from 'yaml';

import { validate } from '../lib/validate.js';
import { number } from '../nature/parts/settings.js';

const LEAD_IN_SEC = 4;
const LONG_REST_SEC = 15;
const MIN_STRETCH = 0.5;

const Line = v.strictObject({
    say: v.pipe(v.string(), v.trim(), v.nonEmpty()),
    rest: number(1, 600),
    recording: v.optional(v.string())
});
const isLong = ({ rest }) => rest >= LONG_REST_SEC;
const Script = v.strictObject({
    minutes: number(1, 30),
    lines: v.pipe(v.array(Line), v.someItem(isLong, `needs a rest of ${LONG_REST_SEC} s or more`))
});

const sum = (values) => values.reduce((total, value) => total + value, 0);
const restOf = (lines) => sum(lines.map((line) => line.rest));

/** Reads and checks a guide's script: its length, and each line with the seconds of rest after it. */
export const readScript = (file) =>
    validate(Script, parse(readFileSync(file, 'utf8')), `The script ${path.basename(file)}`);

/**
 * The second at which each line starts, given how long each takes to say. Short rests pace the breath and stay as
 * written; long ones stretch or shrink together, so that the guide lasts exactly its minutes with any voice.
 */
export function schedule({ minutes, lines }, spokenSec) {
    const spare = minutes * 60 - LEAD_IN_SEC - sum(spokenSec) - restOf(lines);
    const stretch = 1 + spare / restOf(lines.filter(isLong));
    if (stretch < MIN_STRETCH) {
        throw new Error(`The script runs ${Math.ceil(-spare)} s over ${minutes} min. Cut some lines or rests.`);
    }
    const spans = lines.map((line, i) => spokenSec[i] + line.rest * (isLong(line) ? stretch : 1));
    return lines.map((_, i) => LEAD_IN_SEC + sum(spans.slice(0, i)));
}
