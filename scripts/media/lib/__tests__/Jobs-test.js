import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { selectJobs } from '../jobs.js';
import { ROOT } from '../paths.js';
import { run } from '../tools.js';

const render = (...args) => run(process.execPath, [path.join(ROOT, 'scripts/media/render.js'), ...args]);

test('selects every job with a given id, or all of them', () => {
    const jobs = [{ id: 'a' }, { id: 'b' }, { id: 'a' }];
    assert.deepEqual(selectJobs(jobs, ['a']), [jobs[0], jobs[2]]);
    assert.deepEqual(selectJobs(jobs, []), jobs);
});

test('the command fails with the choices for an unknown kind or id, and names an unknown option', async () => {
    await assert.rejects(render('jazz'), /no kind "jazz". Choose from: nature, lofi/);
    await assert.rejects(render('nature', '--only', 'hail'), /no id "hail". Choose from: .*steady-rain/);
    await assert.rejects(render('--loud'), /Unknown option '--loud'/);
});
