import { COURSE_DAYS } from '@headland/contract';

import { daysBetween, shiftDay } from 'Utils/Day';
import { clamp } from 'Utils/Numbers';

/** The number of today's lesson. Lesson 1 is open even if the clock is before the start. */
export const courseDay = (startDate, today) => clamp(daysBetween(startDate, today) + 1, 1, COURSE_DAYS);

export const unlockDay = (startDate, lesson) => shiftDay(startDate, lesson - 1);

/** @returns {'done' | 'open' | 'locked'} A completed lesson never locks again. */
export function lessonState(lesson, reached, completed) {
    if (completed[lesson]) {
        return 'done';
    }
    return lesson <= reached ? 'open' : 'locked';
}
