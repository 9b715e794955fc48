import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { MINUTE } from 'Constants/Time';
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

export function useGym() {
    const dispatch = useDispatch();
    const today = useSelector(selectToday);
    const daily = useSelector(selectDaily);
    const standing = useSelector((state) => selectStandings(state)[daily?.id]);

    useEffect(() => {
        dispatch(pinDaily());
    }, [dispatch, today, daily]);

    return {
        today,
        daily,
        answer: standing?.lastDay === today ? { optionId: standing.lastOptionId, xp: standing.lastXp } : null,
        name: useSelector((state) => selectProfile(state).displayName),
        greeting: useTicking(partOfDay, MINUTE),
        dueCount: useSelector((state) => selectReviews(state).filter(({ due }) => due).length),
        tally: useSelector(selectTally)
    };
}
