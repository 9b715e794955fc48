import { parseArgs } from 'node:util';

import { DEFAULT_KINDS, KINDS, loadJobs, selectJobs } from './lib/jobs.js';
import { ROOT, WORK } from './lib/paths.js';
import { runJobs } from './lib/runner.js';

const USAGE = `Usage: npm run render -- [kind…] [--only id] [--work] [--force]

  kind      ${KINDS.join(', ')} (default: ${DEFAULT_KINDS.join(', ')})
  --only    render this id alone; may be repeated
  --work    write under scripts/media/.work/, which Git ignores
  --force   also render what has not changed`;

const options = {
    only: { type: 'string', multiple: true, default: [] },
    work: { type: 'boolean' },
    force: { type: 'boolean' },
    help: { type: 'boolean', short: 'h' }
};

try {
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    if (values.help) {
        console.log(USAGE);
    } else {
        const jobs = selectJobs(await loadJobs(positionals.length > 0 ? positionals : DEFAULT_KINDS), values.only);
        await runJobs(jobs, { root: values.work ? WORK : ROOT, force: values.force, log: console.log });
    }
} catch (error) {
    console.error(error.message);
    const cause = error.cause ?? error;
    // A plain Error explains itself. Anything else is a fault in the code, and its stack shows where.
    if (cause.name !== 'Error' && !cause.code) {
        console.error(cause.stack);
    }
    process.exitCode = 1;
}
