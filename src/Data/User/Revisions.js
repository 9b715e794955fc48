import { createSlice } from '@reduxjs/toolkit';

import { finished } from './Progress';

/** Records that grow without end stay in SQLite. Screens read a page of them, and again when its count here rises. */
export const revisionsSlice = createSlice({
    name: 'revisions',
    initialState: { progress: 0, journal: 0, mentor: 0 },
    reducers: {
        revised(state, { payload }) {
            state[payload] += 1;
        }
    },
    extraReducers: (builder) =>
        builder.addCase(finished, (state) => {
            state.progress += 1;
        })
});

export const { revised } = revisionsSlice.actions;
