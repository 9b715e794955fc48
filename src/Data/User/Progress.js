import { createAction, createSelector, createSlice, original } from '@reduxjs/toolkit';

import { selectToday } from 'Data/Live/Session';
import { rankAt } from 'Rules/Ranks';
import { streakOf } from 'Rules/Streak';

/**
 * Something was finished and saved: `{ xp }`, with `activeDay` if it keeps the streak, and with `standings` or
 * `lesson` for the slice that it belongs to.
 */
export const finished = createAction('progress/finished');

export const progressSlice = createSlice({
    name: 'progress',
    initialState: { xp: 0, activeDays: [] },
    reducers: {},
    extraReducers: (builder) =>
        builder.addCase(finished, (draft, { payload: { xp, activeDay } }) => {
            const { activeDays } = original(draft);
            draft.xp += xp;
            if (activeDay && !activeDays.includes(activeDay)) {
                draft.activeDays = Object.freeze([...activeDays, activeDay]);
            }
        })
});

export async function loadProgress(run) {
    const [{ xp, days }] = await run(
        `SELECT (SELECT TOTAL(amount) FROM awards) AS xp,
            (SELECT GROUP_CONCAT(day) FROM (SELECT day FROM attempts UNION SELECT day FROM lessons)) AS days`
    );
    return { xp, activeDays: days ? days.split(',') : [] };
}

/** Writes XP to the ledger, which takes one award for each source and `ref`. */
export async function award(run, { source, ref, amount, day, at }) {
    if (amount > 0) {
        await run('INSERT INTO awards (source, ref, amount, day, at) VALUES (?, ?, ?, ?, ?)', [
            source,
            String(ref),
            amount,
            day,
            at
        ]);
    }
}

export const listAwards = (db, limit) =>
    db.progress.read('SELECT * FROM awards ORDER BY day DESC, at DESC LIMIT ?', [limit]);

export const listDailyXp = (db, from, to) =>
    db.progress.read('SELECT day, SUM(amount) AS xp FROM awards WHERE day BETWEEN ? AND ? GROUP BY day', [from, to]);

const selectXp = (state) => state.progress.xp;
export const selectActiveDays = (state) => state.progress.activeDays;
export const selectGymRank = createSelector([selectXp], (xp) => rankAt('gym', xp));
export const selectStreak = createSelector([selectActiveDays, selectToday], streakOf);
