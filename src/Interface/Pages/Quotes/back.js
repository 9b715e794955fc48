import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { searchQuotes, selectQuotes } from 'Data/App/Quotes';
import { selectFavourites } from 'Data/User/Favourites';

export function useQuotes() {
    const all = useSelector(selectQuotes);
    const [category, setCategory] = useState(null);
    const [onlyFavourites, setOnlyFavourites] = useState(false);
    const [query, setQuery] = useState('');
    const sought = useDeferredValue(query);
    const favourites = useSelector((state) => onlyFavourites && selectFavourites(state));

    const quotes = useMemo(() => {
        const passes = (quote) => (!category || quote.category === category) && (!favourites || favourites[quote.id]);
        return searchQuotes(all.filter(passes), sought);
    }, [all, category, favourites, sought]);

    return {
        hasContent: all.length > 0,
        quotes,
        category,
        setCategory,
        onlyFavourites,
        setOnlyFavourites,
        query,
        setQuery
    };
}
