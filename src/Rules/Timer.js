import { MINUTE } from 'Constants/Time';
import { clamp } from 'Utils/Numbers';

/** A timer choice is a number of minutes, or this. */
export const END_OF_TRACK = 'endOfTrack';

export const TIMER_PRESETS = [10, 15, 30, 45, 60, 90];
export const TIMER_MAX_MINUTES = 8 * 60;
export const EXTENSION_MS = 5 * MINUTE;
export const RESTART_WINDOW_MS = 5 * MINUTE;
export const FADE_MS = MINUTE;

/** The volume with some time left. Squared, since an even slope sounds like a drop at the end. */
export const fadeLevel = (leftMs) => clamp(leftMs / FADE_MS, 0, 1) ** 2;

/** The minutes in two typed fields, or null if they are not a length from 1 minute to 8 hours. */
export function typedLength(hours, minutes) {
    const fields = [hours, minutes].map((field) => field.normalize('NFKC').trim());
    const length = Number(fields[0]) * 60 + Number(fields[1]);
    return fields.every((field) => /^\d*$/.test(field)) && length >= 1 && length <= TIMER_MAX_MINUTES ? length : null;
}
