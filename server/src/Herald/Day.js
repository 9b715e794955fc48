import * as v from 'valibot';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const STORIES_A_DAY = 3;

/** The UTC date of a moment, as YYYY-MM-DD. */
export const dateOf = (time) => new Date(time).toISOString().slice(0, 10);

const MESSAGE = 'date must be a calendar date from 1970 on, written YYYY-MM-DD';
export const CalendarDate = v.pipe(
    v.string(MESSAGE),
    v.check((date) => /^\d{4}-/.test(date) && Date.parse(date) >= 0 && dateOf(date) === date, MESSAGE)
);
