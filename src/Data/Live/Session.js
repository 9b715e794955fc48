import { createSlice } from '@reduxjs/toolkit';

/**
 * What is true of this run of the app, and stored nowhere. `question` is what is being typed to the mentor, and
 * `asking` the id of the exchange that awaits its reply.
 */
export const sessionSlice = createSlice({
    name: 'session',
    initialState: {
        today: null,
        online: true,
        phase: 'active',
        toast: null,
        shuffling: false,
        question: '',
        asking: null
    },
    reducers: {
        sessionChanged: (state, { payload }) => ({ ...state, ...payload })
    }
});

export const { sessionChanged } = sessionSlice.actions;

/**
 * @param {string} message A key under `toast` in the language files.
 * @param {{ worker: string }} [retry] Whose `retry` method the Retry button calls.
 */
export const showToast = (message, retry) => sessionChanged({ toast: { message, retry } });
export const hideToast = () => sessionChanged({ toast: null });

export const selectToday = (state) => state.session.today;
export const selectOnline = (state) => state.session.online;
export const selectPhase = (state) => state.session.phase;
export const selectInForeground = (state) => state.session.phase !== 'background';
export const selectToast = (state) => state.session.toast;
export const selectShuffling = (state) => state.session.shuffling;
