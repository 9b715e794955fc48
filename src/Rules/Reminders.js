import { dayOf, momentOn, shiftDay } from 'Utils/Day';

export const USUAL_REMINDER_TIME = '09:00';

// iOS keeps 64 pending notifications for an app, and notifee 50 on Android.
const DAYS_AHEAD = 30;

/** One reminder for each coming day not yet practised, at the same local time across clock changes. */
export function reminderSchedule(time, now, activeDays) {
    const days = time ? Array.from({ length: DAYS_AHEAD }, (_, ahead) => shiftDay(dayOf(now), ahead)) : [];
    return days
        .map((day) => ({ day, at: momentOn(day, time).getTime() }))
        .filter(({ day, at }) => at > now && !activeDays.includes(day));
}
