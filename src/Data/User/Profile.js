import { createSlice, nanoid } from '@reduxjs/toolkit';

import { EXPECTANCY } from 'Rules/Life';
import { dayOf } from 'Utils/Day';
import { saving } from './Saving';

/**
 * The one row of `profile`, or null before onboarding. `gymRankSeen` and `academyRankSeen` are the highest ranks
 * already celebrated; `dailyId` is the scenario pinned for `dailyDay`.
 */
export const profileSlice = createSlice({
    name: 'profile',
    initialState: null,
    reducers: { saved: (_, { payload }) => payload }
});

export async function loadProfile(run) {
    const [row] = await run('SELECT * FROM profile');
    return row ? { ...row, appLock: Boolean(row.appLock) } : null;
}

const writeProfile = saving(async ({ dispatch, db }, sql, params) => {
    const profile = await db.progress.transaction(async (run) => {
        await run(sql, params);
        return loadProfile(run);
    });
    dispatch(profileSlice.actions.saved(profile));
});

export const createProfile =
    ({ displayName, birthDate }) =>
    (dispatch, _, { device }) =>
        dispatch(
            writeProfile(
                `INSERT INTO profile (id, displayName, birthDate, lifeExpectancy, startDate)
                SELECT ?, ?, ?, ?, ? WHERE NOT EXISTS (SELECT 1 FROM profile)`,
                [nanoid(), displayName, birthDate, EXPECTANCY.usual, dayOf(device.now())]
            )
        );

/** The keys of `changes` are column names written in our code, never typed text. */
export function updateProfile(changes) {
    const columns = Object.keys(changes).map((column) => `${column} = ?`);
    return writeProfile(`UPDATE profile SET ${columns.join(', ')}`, Object.values(changes));
}

export const selectProfile = (state) => state.profile;
export const selectHasProfile = (state) => state.profile !== null;
export const selectAppLock = (state) => Boolean(state.profile?.appLock);
export const selectReminderTime = (state) => state.profile?.reminderTime ?? null;
