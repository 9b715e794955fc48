import { createSlice } from '@reduxjs/toolkit';

/** `editions` holds each cached day's stories. `sync` is 'running', 'failed' or 'done'. */
export const heraldSlice = createSlice({
    name: 'herald',
    initialState: { sync: 'running', editions: {} },
    reducers: { heraldChanged: (state, { payload }) => ({ ...state, ...payload }) }
});

export const { heraldChanged } = heraldSlice.actions;

export const selectHerald = (state) => state.herald;
