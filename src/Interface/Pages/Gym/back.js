import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { MINUTE } from 'Constants/Time';
import { selectSync } from 'Data/App/Content';
import { pinDaily, selectDaily, selectReviews, selectTally } from 'Data/App/Scenarios';
import { selectToday } from 'Data/Live/Session';
import { selectStandings } from 'Data/User/Attempts';
import { selectProfile } from 'Data/User/Profile';
import { useTicking } from 'Interface/Widgets';

function partOfDay(now) {
    const hour = new Date(now).getHours();
    if (hour < 4 || hour >= 18) {
        return 'evening';
    }
    return hour < 12 ? 'morning' : 'afternoon';
}

export function useGym(navigation) {
    const dispatch = useDispatch();
    const today = useSelector(selectToday);
    const daily = useSelector(selectDaily);
    const standing = useSelector((state) => selectStandings(state)[daily?.id]);
    const answer = standing?.lastDay === today ? { optionId: standing.lastOptionId, xp: standing.lastXp } : null;

    // While content is arriving, a scenario never faced may yet take the place of a replay.
    const settled = useSelector((state) => !standing || selectSync(state) !== 'running');
    useEffect(() => {
        if (settled) {
            dispatch(pinDaily());
        }
    }, [dispatch, today, daily, settled]);

    const openDaily = () => {
        dispatch(pinDaily());
        navigation.navigate('Scenario', { id: daily.id, answer });
    };

    return {
        today,
        daily,
        done: answer !== null,
        openDaily,
        name: useSelector((state) => selectProfile(state).displayName),
        greeting: useTicking(partOfDay, MINUTE),
        dueCount: useSelector((state) => selectReviews(state).filter(({ due }) => due).length),
        tally: useSelector(selectTally)
    };
}
