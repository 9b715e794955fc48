import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';

import { listDrafts, listEntries } from 'Data/User/Journal';
import { useRecords } from 'Managers/Records';

export function useJournal() {
    const [query, setQuery] = useState('');
    const sought = useDeferredValue(query);
    const search = useCallback((db, limit) => listEntries(db, sought, limit), [sought]);

    // Under the editor the list rests, or it would be read again at every letter.
    const shown = useIsFocused();
    const entries = useRecords('journal', shown ? search : null);
    const drafts = useRecords('journal', shown ? listDrafts : null);

    return {
        query,
        setQuery,
        rows: [...((!query && drafts.data) || []), ...(entries.data ?? [])],
        loaded: entries.data !== null && drafts.data !== null,
        failed: entries.failed || drafts.failed,
        more: entries.more,
        retry: () => [entries, drafts].forEach(({ retry }) => retry())
    };
}
