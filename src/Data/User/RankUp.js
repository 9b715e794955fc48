import { createSelector } from '@reduxjs/toolkit';

import { isRunning, selectPlayerItem, selectPlayerStatus } from 'Data/Live/Player';
import { selectShuffling } from 'Data/Live/Session';
import { selectAcademyRank } from './Course';
import { selectProfile, updateProfile } from './Profile';
import { selectGymRank } from './Progress';

const selectResting = (state) =>
    selectShuffling(state) || (selectPlayerItem(state)?.room === 'nsdr' && isRunning(selectPlayerStatus(state)));

/** The highest rank on each track that has not been celebrated yet. They wait while a sleep practice runs. */
export const selectNewRanks = createSelector(
    [selectProfile, selectGymRank, selectAcademyRank, selectResting],
    (profile, gym, academy, resting) =>
        Object.entries(profile && !resting ? { gym, academy } : {})
            .filter(([track, { rank }]) => rank.order > profile[`${track}RankSeen`])
            .map(([track, { rank }]) => ({ track, ...rank }))
);

export const celebrate = (ranks) =>
    updateProfile(Object.fromEntries(ranks.map(({ track, order }) => [`${track}RankSeen`, order])));
