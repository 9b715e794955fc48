import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { sessionChanged } from 'Data/Live/Session';
import { usePractice } from 'Interface/Widgets';
import { shuffleWords } from 'Managers/Language';
import { cardAt, dealRounds } from 'Rules/WordShuffle';

export function useShuffle(deadline, onEnd) {
    const { i18n } = useTranslation();
    const dispatch = useDispatch();
    const [rounds] = useState(() => dealRounds(shuffleWords(i18n.language)));
    const practice = usePractice({ type: 'shuffle', deadline, onEnd });

    useEffect(() => {
        dispatch(sessionChanged({ shuffling: true }));
        return () => dispatch(sessionChanged({ shuffling: false }));
    }, [dispatch]);

    return { ...practice, ...cardAt(rounds, practice.elapsedMs) };
}
