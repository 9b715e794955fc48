import * as v from 'valibot';

import { validate } from './validate.js';

/**
 * One file to make. `<kind>/index.js` exports `jobs()`, which returns (or resolves to) a list of these.
 *
 * @typedef {object} Job
 * @property {string} id What `--only` matches. Several jobs may share one.
 * @property {string} output The file, relative to the repository's root.
 * @property {number} version The version of the code behind the job. Raise it when that code's output changes.
 * @property {*} recipe JSON data. With `version` and `inputs` it makes the fingerprint.
 * @property {string[]} [inputs] Files whose bytes count in the fingerprint, absolute or relative to the root.
 * @property {import('./tools.js').Tool[]} [tools] Checked before rendering, and only if the job has to run.
 * @property {(context: RenderContext) => Promise<{ durationSec?: number } | void>} render
 *
 * @typedef {object} RenderContext
 * @property {string} file Where to write. It is moved into place once the job has succeeded.
 * @property {string} scratch A folder for files in between, deleted afterwards.
 * @property {(step: string) => void} progress Shows what the job is doing.
 */

export const DEFAULT_KINDS = ['nature', 'lofi', 'art', 'nsdr'];
export const KINDS = [...DEFAULT_KINDS, 'lessons'];

const Text = v.pipe(v.string(), v.nonEmpty());
const Tool = v.union([v.strictObject({ command: Text, hint: Text }), v.strictObject({ file: Text, hint: Text })]);
const Job = v.strictObject({
    id: Text,
    output: Text,
    version: v.pipe(v.number(), v.integer()),
    recipe: v.nonNullish(v.unknown()),
    inputs: v.optional(v.array(Text)),
    tools: v.optional(v.array(Tool)),
    render: v.function()
});

/** Loads the named kinds, and no others, and returns their jobs in order. */
export async function loadJobs(kinds) {
    const jobs = [];
    for (const kind of new Set(kinds)) {
        if (!KINDS.includes(kind)) {
            throw new Error(`There is no kind "${kind}". Choose from: ${KINDS.join(', ')}.`);
        }
        const source = await import(`../${kind}/index.js`);
        jobs.push(...(await source.jobs()).map((job) => validate(Job, job, `The ${kind} job "${job.id}"`)));
    }
    return jobs;
}

/** Keeps the jobs with the given ids, or all of them if none is given. */
export function selectJobs(jobs, ids) {
    const known = new Set(jobs.map((job) => job.id));
    const unknown = ids.find((id) => !known.has(id));
    if (unknown !== undefined) {
        throw new Error(`There is no id "${unknown}". Choose from: ${[...known].join(', ')}.`);
    }
    return ids.length > 0 ? jobs.filter((job) => ids.includes(job.id)) : jobs;
}
