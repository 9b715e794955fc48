import { createSlice } from '@reduxjs/toolkit';

/**
 * The player as screens see it. Only the Playback worker writes here.
 * `status` is 'paused', 'buffering', 'playing' or 'failed'. `timer` is `{ choice, stopAt }`, with no `stopAt` for
 * the end of the track. `timerStop` is `{ choice, at }` once a timer has silenced the room.
 */
export const playerSlice = createSlice({
    name: 'player',
    initialState: { item: null, status: 'paused', position: 0, timer: null, timerStop: null },
    reducers: {
        playerChanged(state, { payload }) {
            Object.assign(state, payload);
        }
    }
});

export const { playerChanged } = playerSlice.actions;

export const selectPlayerItem = (state) => state.player.item;
export const selectPlayerStatus = (state) => state.player.status;
export const selectPosition = (state) => state.player.position;
export const selectTimer = (state) => state.player.timer;
export const selectTimerStop = (state) => state.player.timerStop;

export const isRunning = (status) => status === 'playing' || status === 'buffering';

/** The player's status if it holds this item, or else null. */
export const selectStatusOf = ({ player }, item) => (player.item?.id === item.id ? player.status : null);
