import { createSlice } from '@reduxjs/toolkit';

import { saving } from './Saving';

/** Whether each quote, by id, is a favourite. */
export const favouritesSlice = createSlice({
    name: 'favourites',
    initialState: {},
    reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) }
});

export async function loadFavourites(run) {
    const rows = await run('SELECT quoteId FROM favourites');
    return Object.fromEntries(rows.map(({ quoteId }) => [quoteId, true]));
}

export const setFavourite = saving(async ({ dispatch, db }, quoteId, favourite) => {
    await db.progress.write(
        favourite
            ? 'INSERT OR IGNORE INTO favourites (quoteId) VALUES (?)'
            : 'DELETE FROM favourites WHERE quoteId = ?',
        [quoteId]
    );
    dispatch(favouritesSlice.actions.changed({ [quoteId]: favourite }));
});

export const selectFavourites = (state) => state.favourites;
