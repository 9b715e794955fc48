import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { fingerprint, isCurrent, recordFile } from './mediaIndex.js';
import { requireTools } from './tools.js';

async function renderJob({ job, target, recipe }, progress) {
    const scratch = await mkdtemp(path.join(tmpdir(), 'headland-media-'));
    try {
        const file = path.join(scratch, path.basename(target));
        const result = await job.render({ file, scratch, progress });
        await mkdir(path.dirname(target), { recursive: true });
        await copyFile(file, target);
        return recordFile(target, { recipe, durationSec: result?.durationSec });
    } catch (error) {
        throw new Error(`Could not render ${job.output}: ${error.message}`, { cause: error });
    } finally {
        await rm(scratch, { recursive: true });
    }
}

/**
 * Renders, under `root`, each job whose file is missing or out of date. A job that fails leaves the old file alone.
 *
 * @param {import('./jobs.js').Job[]} jobs
 * @param {{ root: string, force?: boolean, log: (line: string) => void }} options
 */
export async function runJobs(jobs, { root, force = false, log }) {
    const due = jobs
        .map((job) => ({ job, target: path.join(root, job.output), recipe: fingerprint(job) }))
        .filter(({ target, recipe }) => force || !isCurrent(target, recipe));
    requireTools(due.flatMap(({ job }) => job.tools ?? []));

    for (const [position, task] of due.entries()) {
        const started = Date.now();
        log(`[${position + 1}/${due.length}] ${task.job.output}`);
        const { bytes } = await renderJob(task, (step) => log(`    ${step}`));
        log(`    ${Math.ceil(bytes / 1000)} kB in ${((Date.now() - started) / 1000).toFixed(1)} s`);
    }
    log(`${due.length} rendered, ${jobs.length - due.length} unchanged, in ${root}`);
}
