import { dayNumber, shiftDay } from 'Utils/Day';

/**
 * The streak, from the days on which a scenario or lesson was finished. It stays alive through today until a
 * whole day is missed. Days in the future, left by a clock that moved back, do not count yet.
 * @returns {{ current: number, best: number, week: { day: string, active: boolean }[] }}
 */
export function streakOf(activeDays, today) {
    const active = new Set(activeDays.map(dayNumber));
    const runEndingOn = (last) => {
        let length = 0;
        while (active.has(last - length)) {
            length += 1;
        }
        return length;
    };

    let best = 0;
    active.forEach((day) => {
        if (!active.has(day + 1)) {
            best = Math.max(best, runEndingOn(day));
        }
    });
    const now = dayNumber(today);
    const week = [6, 5, 4, 3, 2, 1, 0].map((ago) => ({ day: shiftDay(today, -ago), active: active.has(now - ago) }));
    return { current: runEndingOn(now) || runEndingOn(now - 1), best, week };
}
