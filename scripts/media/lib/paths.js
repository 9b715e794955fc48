import { fileURLToPath } from 'node:url';

/** The repository's root. Jobs give their files relative to it. */
export const ROOT = fileURLToPath(new URL('../../../', import.meta.url));

/** The ignored folder that takes the place of the root while tuning. */
export const WORK = fileURLToPath(new URL('../.work/', import.meta.url));
