import { QUOTE_CATEGORIES } from '@headland/contract';
import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';

import { TROUBLES } from './Troubles.js';

const BOOST = { troubles: 8, keywords: 3, topics: 1.5, text: 1, situations: 1 };
const COMMON_WORDS = new Set(
    `about after again all also always am an and any anything are as at be because been before being but by can cannot
    could did didn do does doesn doing don even ever every feel feeling feels for from get gets getting go got had has
    have he her here him his how if im in into is isn it its just keep keeps know like ll make makes me more much my
    myself no not now of off on one only or our out over re really she should so some something still stop than that
    the their them then there these they thing things this to too up us ve very want was way we were what when where
    which while who why will with without won would you your day deal end handle help new since someone today`.split(
        /\s+/
    )
);

function processTerm(term) {
    const word = term.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
    return word.length < 2 || COMMON_WORDS.has(word) ? null : stemmer(word);
}

const stemsOf = (text) => ` ${(text.match(/\p{L}+/gu) ?? []).map((word) => stemmer(word)).join(' ')} `;
const SIGNS = TROUBLES.map((phrases) => phrases.map(stemsOf));

/** A search term for each trouble that the text names, once for each way in which it does. */
function troublesIn(text) {
    const stems = stemsOf(text);
    return SIGNS.flatMap((signs, n) =>
        [...new Set(signs)].filter((sign) => stems.includes(sign)).map(() => `trouble${n}`)
    );
}

/** Finds quotes by their own words, their keywords, and the scenarios and lessons that cite them. */
export function indexPassages({ quotes, scenarios, lessons }) {
    const entries = quotes.map((quote, id) => {
        const cites = (item) => item.quoteId === quote.id;
        const [played, taught] = [scenarios.filter(cites), lessons.filter(cites)];
        const keywords = [quote.category, ...quote.keywords].join(' ');
        const topics = played.flatMap(({ tags }) => tags).join(' ');
        return {
            id,
            citations: played.length + taught.length,
            text: quote.text,
            keywords,
            topics,
            troubles: troublesIn(keywords).join(' '),
            situations: [...played, ...taught].map((item) => `${item.title} ${item.situation ?? item.idea}`).join(' ')
        };
    });
    const index = new MiniSearch({ fields: Object.keys(BOOST), processTerm, searchOptions: { boost: BOOST } });
    index.addAll(entries);

    const quoteOf = ({ id }) => quotes[id];
    const byCitations = entries.toSorted((a, b) => b.citations - a.citations).map(quoteOf);

    return {
        /** The best matches first. */
        search: (question, count) =>
            index
                .search([question, ...new Set(troublesIn(question))].join(' '))
                .slice(0, count)
                .map(quoteOf),
        /** The most cited quote of each category, for questions that search cannot place. */
        staples: QUOTE_CATEGORIES.flatMap((name) => byCitations.find(({ category }) => category === name) ?? [])
    };
}
