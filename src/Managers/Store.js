import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { contentSlice } from 'Data/App/Content';
import { heraldSlice } from 'Data/App/Herald';
import { downloadsSlice } from 'Data/Live/Downloads';
import { playerSlice } from 'Data/Live/Player';
import { sessionSlice } from 'Data/Live/Session';
import { loadStandings, standingsSlice } from 'Data/User/Attempts';
import { courseSlice, loadCourse } from 'Data/User/Course';
import { favouritesSlice, loadFavourites } from 'Data/User/Favourites';
import { journalSlice } from 'Data/User/Journal';
import { loadProfile, profileSlice } from 'Data/User/Profile';
import { loadProgress, progressSlice } from 'Data/User/Progress';
import { revisionsSlice } from 'Data/User/Revisions';
import { loadSettings, settingsSlice } from 'Data/User/Settings';
import { loadStone, stoneSlice } from 'Data/User/Stone';

const reducer = combineSlices(
    contentSlice,
    courseSlice,
    downloadsSlice,
    favouritesSlice,
    heraldSlice,
    journalSlice,
    playerSlice,
    profileSlice,
    progressSlice,
    revisionsSlice,
    sessionSlice,
    settingsSlice,
    standingsSlice,
    stoneSlice
);

/** Makes the store, filled with the person's totals. Thunks get `{ db, device }` as their extra argument. */
export async function createStore({ db, device }) {
    const { read } = db.progress;
    const [profile, progress, standings, course, favourites, stone, settings] = await Promise.all([
        loadProfile(read),
        loadProgress(read),
        loadStandings(read),
        loadCourse(read),
        loadFavourites(read),
        loadStone(read),
        loadSettings(device.storage)
    ]);
    return configureStore({
        reducer,
        preloadedState: { profile, progress, standings, course, favourites, stone, settings },
        // The two development checks would walk a year of content on every tick of the player.
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument: { db, device } }, immutableCheck: false, serializableCheck: false })
    });
}
