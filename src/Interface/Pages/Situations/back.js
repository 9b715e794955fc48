import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { searchScenarios, selectScenarios } from 'Data/App/Scenarios';
import { selectStandings } from 'Data/User/Attempts';
import { tally } from 'Rules/Gym';

export function useSituations() {
    const all = useSelector(selectScenarios);
    const standings = useSelector(selectStandings);
    const [area, setArea] = useState(null);
    const [query, setQuery] = useState('');
    const sought = useDeferredValue(query);

    const inArea = useMemo(() => (area ? all.filter(({ tags }) => tags[0] === area) : all), [all, area]);
    return {
        area,
        setArea,
        query,
        setQuery,
        scenarios: useMemo(() => searchScenarios(inArea, sought), [inArea, sought]),
        figures: useMemo(() => tally(inArea, standings), [inArea, standings])
    };
}
