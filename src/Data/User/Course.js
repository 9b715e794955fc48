import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectToday } from 'Data/Live/Session';
import { courseDay, lessonState } from 'Rules/Academy';
import { rankAt } from 'Rules/Ranks';
import { LESSON_XP } from 'Rules/Xp';
import { dayOf } from 'Utils/Day';
import { selectProfile } from './Profile';
import { award, finished } from './Progress';
import { saving } from './Saving';

/** `true` under the number of each completed lesson. */
export const courseSlice = createSlice({
    name: 'course',
    initialState: {},
    reducers: {},
    extraReducers: (builder) =>
        builder.addCase(finished, (state, { payload: { lesson } }) => {
            if (lesson) {
                state[lesson] = true;
            }
        })
});

export async function loadCourse(run) {
    const rows = await run('SELECT lesson FROM lessons');
    return Object.fromEntries(rows.map(({ lesson }) => [lesson, true]));
}

/** Completes an open lesson. Doing so again changes nothing. */
export const completeLesson = saving(async ({ dispatch, getState, db, device }, lesson) => {
    const at = device.now();
    const day = dayOf(at);
    if (lesson > courseDay(selectProfile(getState()).startDate, day)) {
        return;
    }
    const isFirst = await db.progress.transaction(async (run) => {
        if ((await run('SELECT 1 FROM lessons WHERE lesson = ?', [lesson])).length > 0) {
            return false;
        }
        await run('INSERT INTO lessons (lesson, day, completedAt) VALUES (?, ?, ?)', [lesson, day, at]);
        await award(run, { source: 'lesson', ref: lesson, amount: LESSON_XP, day, at });
        return true;
    });
    if (isFirst) {
        dispatch(finished({ xp: LESSON_XP, activeDay: day, lesson }));
    }
});

export const selectCompleted = (state) => state.course;
export const selectCourseDay = (state) => courseDay(selectProfile(state).startDate, selectToday(state));
export const selectLessonState = (state, lesson) => lessonState(lesson, selectCourseDay(state), state.course);
export const selectAcademyRank = createSelector([selectCompleted], (done) =>
    rankAt('academy', Object.keys(done).length)
);
