import { SECOND } from 'Constants/Time';

export const CYCLES = { min: 4, usual: 8, max: 20 };
export const PHASE_MS = 4 * SECOND;
export const CYCLE_MS = 4 * PHASE_MS;

const PHASES = ['in', 'hold', 'out', 'hold'];

/** Where box breathing stands after some active time. `step` counts phases from the start. */
export function breathAt(elapsedMs) {
    const step = Math.floor(elapsedMs / PHASE_MS);
    return {
        step,
        phase: PHASES[step % PHASES.length],
        cycle: Math.floor(elapsedMs / CYCLE_MS) + 1,
        count: Math.ceil((PHASE_MS - (elapsedMs % PHASE_MS)) / SECOND)
    };
}
