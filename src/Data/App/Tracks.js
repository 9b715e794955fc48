import { ROOMS } from '@headland/contract';
import { createSelector } from '@reduxjs/toolkit';

import { kindSelectors } from './Content';

export const [selectTracks, selectTrack] = kindSelectors('tracks');
export const [selectGuides] = kindSelectors('guides');

/** The tracks of each room, by the room's name. */
export const selectRooms = createSelector([selectTracks], (tracks) =>
    Object.fromEntries(ROOMS.map((room) => [room, tracks.filter((track) => track.room === room)]))
);
