import { createSlice } from '@reduxjs/toolkit';

import { insertPractice } from './Practices';
import { finished } from './Progress';
import { saving } from './Saving';

/**
 * `paired` is the row of `stone`: `{ id, name, pairedAt, lastSyncAt, lastRecordTs }`. The rest describes the work in
 * hand: `activity` ('scanning' or 'syncing'), the stones `found`, how many records were `imported`, and a `failure`.
 */
export const stoneSlice = createSlice({
    name: 'stone',
    initialState: { paired: null, activity: null, found: [], imported: null, failure: null },
    reducers: { stoneChanged: (state, { payload }) => ({ ...state, ...payload }) }
});

export const { stoneChanged } = stoneSlice.actions;

const readPaired = async (run) => (await run('SELECT * FROM stone'))[0] ?? null;

export const loadStone = async (run) => ({ ...stoneSlice.getInitialState(), paired: await readPaired(run) });

/** Remembers a stone, or forgets it when given null. Its practices stay. */
export const setPaired = saving(async ({ dispatch, db, device }, stone) => {
    const paired = await db.progress.transaction(async (run) => {
        await run('DELETE FROM stone');
        if (stone) {
            await run('INSERT INTO stone (id, name, pairedAt) VALUES (?, ?, ?)', [stone.id, stone.name, device.now()]);
        }
        return readPaired(run);
    });
    dispatch(stoneChanged({ ...stoneSlice.getInitialState(), paired }));
});

/** Saves one step of a sync (see Rules/Stone) with its cursor, and resolves with `{ imported }`. */
export const saveStoneStep = saving(async ({ dispatch, db, device }, { cursor, practice, done }) => {
    const { xp, paired } = await db.progress.transaction(async (run) => {
        const paid = practice ? await insertPractice(run, practice) : null;
        await run('UPDATE stone SET lastRecordTs = ?, lastSyncAt = COALESCE(?, lastSyncAt)', [
            cursor,
            done ? device.now() : null
        ]);
        return { xp: paid, paired: await readPaired(run) };
    });
    dispatch(stoneChanged({ paired }));
    if (xp !== null) {
        dispatch(finished({ xp }));
    }
    return { imported: xp !== null };
});

export const selectStone = (state) => state.stone;
