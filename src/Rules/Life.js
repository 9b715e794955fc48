import { daysBetween, shiftDay } from 'Utils/Day';

export const WEEKS_PER_ROW = 52;
export const EXPECTANCY = { min: 50, usual: 80, max: 110 };
export const NAME_MAX_CHARS = 60;

const OLDEST_AGE = 110;

export const tidyName = (name) =>
    name
        .normalize('NFC')
        .replace(/[\s\0]+/g, ' ')
        .trim();

/** @returns {'missing' | 'future' | 'tooOld' | null} Why a birth date is refused. */
export function birthDateFault(birthDate, today) {
    if (!birthDate) {
        return 'missing';
    }
    if (!(daysBetween(birthDate, today) >= 0)) {
        return 'future';
    }
    return birthDate < `${today.slice(0, 4) - OLDEST_AGE}${today.slice(4)}` ? 'tooOld' : null;
}

export const weeksLived = (birthDate, today) => Math.max(0, Math.floor(daysBetween(birthDate, today) / 7));

/** The first and last day of a week of life, counted from 0. */
export const weekSpan = (birthDate, week) => ({
    from: shiftDay(birthDate, week * 7),
    to: shiftDay(birthDate, week * 7 + 6)
});
