import { createSelector } from '@reduxjs/toolkit';

import { selectToday } from 'Data/Live/Session';
import { selectStandings } from 'Data/User/Attempts';
import { selectProfile, updateProfile } from 'Data/User/Profile';
import { pickDaily, reviewDay, tally } from 'Rules/Gym';
import { createSearch } from 'Utils/Search';
import { kindSelectors } from './Content';

export const [selectScenarios, selectScenario] = kindSelectors('scenarios');

export const searchScenarios = createSearch(({ title, situation, tags }) => [title, situation, ...tags]);

const selectCandidate = createSelector([selectScenarios, selectStandings], pickDaily);

function selectPinned(state) {
    const { dailyDay, dailyId } = selectProfile(state);
    return dailyDay === selectToday(state) ? selectScenario(state, dailyId) : undefined;
}

export const selectDaily = (state) => selectPinned(state) ?? selectCandidate(state);

/** Fixes today's scenario, so that neither an answer nor new content changes it before midnight. */
export const pinDaily = () => async (dispatch, getState) => {
    const state = getState();
    if (!selectPinned(state) && selectCandidate(state)) {
        await dispatch(updateProfile({ dailyDay: selectToday(state), dailyId: selectCandidate(state).id }));
    }
};

/** Every scenario with a second look to come, soonest first, as `{ scenario, day, due }`. */
export const selectReviews = createSelector(
    [selectScenarios, selectStandings, selectToday],
    (scenarios, standings, today) =>
        scenarios
            .map((scenario) => ({ scenario, day: reviewDay(standings[scenario.id]) }))
            .filter(({ day }) => day)
            .sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day))
            .map((review) => ({ ...review, due: review.day <= today }))
);

export const selectTally = createSelector([selectScenarios, selectStandings], tally);
