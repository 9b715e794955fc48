const LOOKALIKES = {
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
    œ: 'oe',
    æ: 'ae',
    ß: 'ss',
    ς: 'σ',
    ø: 'o',
    ł: 'l',
    ı: 'i'
};

/** Text as it is compared in a search: no case, accents, curly quotes or invisible marks. */
export function fold(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]|[\u200b\ufeff\0]/g, '')
        .replace(/[‘’“”œæßςøłı]/g, (letter) => LOOKALIKES[letter]);
}

/** The words of a query. An item matches when it contains them all, in any order. */
export const searchTerms = (query) => [...new Set(fold(query).split(/\s+/).filter(Boolean))];

/** Makes a filter over items that never change. Each item's text is folded once. */
export function createSearch(textsOf) {
    const folded = new WeakMap();
    const textOf = (item) => {
        if (!folded.has(item)) {
            folded.set(item, fold(textsOf(item).join(' ')));
        }
        return folded.get(item);
    };
    return (items, query) => {
        const terms = searchTerms(query);
        return terms.length === 0 ? items : items.filter((item) => terms.every((term) => textOf(item).includes(term)));
    };
}
