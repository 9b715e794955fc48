import { shiftDay } from 'Utils/Day';

/**
 * @typedef {object} Standing What the attempts at one scenario add up to.
 * @property {'reason' | 'emotion'} firstKind
 * @property {string} lastOptionId
 * @property {number} lastXp
 * @property {string} lastDay
 * @property {number} lastSeq Rises with every attempt, whatever the clock does.
 * @property {string | null} slipDay The day of the latest emotional answer.
 */

const REVIEW_AFTER_DAYS = [2, 7, 21];

/** The day of a scenario's next second look, or null. Each emotional answer starts the series again. */
export function reviewDay(standing) {
    const days = standing?.slipDay ? REVIEW_AFTER_DAYS.map((count) => shiftDay(standing.slipDay, count)) : [];
    return days.find((day) => day > standing.lastDay) ?? null;
}

/** @returns {'new' | 'due' | 'reason' | 'emotion'} */
export function scenarioState(standing, today) {
    const review = reviewDay(standing);
    return review !== null && review <= today ? 'due' : (standing?.firstKind ?? 'new');
}

/** The scenario for a new day: the first never attempted, or else the one seen longest ago. */
export function pickDaily(scenarios, standings) {
    const earlier = (a, b) => (standings[a.id].lastSeq < standings[b.id].lastSeq ? a : b);
    return scenarios.find(({ id }) => !standings[id]) ?? (scenarios.length > 0 ? scenarios.reduce(earlier) : null);
}

/** How many of these scenarios were faced, and in how many reason came first. */
export function tally(scenarios, standings) {
    const faced = scenarios.map(({ id }) => standings[id]).filter(Boolean);
    const reasoned = faced.filter(({ firstKind }) => firstKind === 'reason');
    return { total: scenarios.length, faced: faced.length, reasoned: reasoned.length };
}
