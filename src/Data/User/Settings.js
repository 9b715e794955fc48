import { createSlice } from '@reduxjs/toolkit';

import { CYCLES } from 'Rules/Breathing';
import { USUAL_REMINDER_TIME } from 'Rules/Reminders';
import { saving } from './Saving';

const KEY = 'settings';
const initialState = {
    language: 'system',
    lastReminderTime: USUAL_REMINDER_TIME,
    shuffle: false,
    repeat: false,
    timerMinutes: 30,
    timerToEnd: false,
    wordMinutes: 15,
    cycles: CYCLES.usual
};

export const settingsSlice = createSlice({
    name: 'settings',
    initialState,
    reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) }
});

export const loadSettings = async (storage) => ({ ...initialState, ...(await storage.read(KEY)) });

export const changeSettings = saving(async ({ dispatch, device }, changes) => {
    await device.storage.merge(KEY, changes);
    dispatch(settingsSlice.actions.changed(changes));
});

export const selectSettings = (state) => state.settings;
export const selectLanguage = (state) => state.settings.language;
