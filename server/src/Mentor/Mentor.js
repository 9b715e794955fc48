import { REPLY_MAX_WORDS } from '@headland/contract';
import * as v from 'valibot';

import { oneLine, sentencesOf, shorten, wordsOf } from '../Text.js';
import { indexPassages } from './Passages.js';
import { CRISIS_REPLY, instructionsFor } from './Words.js';

export const MATCHES_OFFERED = 6;

/** Categories whose staple fits almost any trouble, in case none of the matches does. */
const GENERAL = ['control', 'adversity'];

const DECLINED = { reply: '', flagged: true };
const NAMES_A_STOIC = /aurelius|marc[ -]aurèle|seneca|sénèque|epictetus|[eé]pictète|musonius|chrysipp|enchiridion/i;

const citationOf = ({ text, author, source }) => `“${oneLine(text)}”\n${author} · ${source}`;
const roomBeside = (quote) => REPLY_MAX_WORDS - wordsOf(citationOf(quote)).length;

export const crisisReply = (language) => ({ reply: CRISIS_REPLY[language], flagged: false, crisis: true });

/** Plain paragraphs, less any sentence in which the model credits a Stoic, since nothing vouches for it. */
function plainAdvice(advice) {
    const ownWords = (paragraph) => sentencesOf(paragraph).filter((sentence) => !NAMES_A_STOIC.test(sentence));
    return advice
        .replace(/^ *[#>-]+ |[*`]/gm, '')
        .split('\n')
        .map((paragraph) => oneLine(ownWords(paragraph).join('')))
        .filter(Boolean)
        .join('\n\n');
}

/** The model picks one of a few passages and advises; the quote and its source are added here, from our own text. */
export function createMentor(items, model) {
    const quotes = items.quotes.filter((quote) => roomBeside(quote) >= REPLY_MAX_WORDS / 2);
    const { search, staples } = indexPassages({ ...items, quotes });

    function passagesFor(question, language) {
        const found = search(question, MATCHES_OFFERED);
        // The index is English, so its matches for a French question are partly chance.
        const placed = language === 'en' && found.length === MATCHES_OFFERED;
        return [...new Set([...found, ...staples.filter(({ category }) => !placed || GENERAL.includes(category))])];
    }

    return async function answer(question, language, signal) {
        const offered = passagesFor(question, language);
        const task = {
            name: 'advice',
            instructions: instructionsFor(language),
            data: { passages: offered.map(({ id, category, text }) => ({ id, about: category, text })), question },
            schema: v.object({
                verdict: v.picklist(['advise', 'crisis', 'decline']),
                passage: v.picklist(offered.map(({ id }) => id)),
                advice: v.string()
            }),
            maxTokens: 400
        };
        const said = await model.ask(task, signal);
        if (!said || said.verdict === 'decline') {
            return DECLINED;
        }
        if (said.verdict === 'crisis') {
            return crisisReply(language);
        }
        const quote = offered.find(({ id }) => id === said.passage);
        const advice = shorten(plainAdvice(said.advice), roomBeside(quote));
        if (!advice) {
            throw new Error('the model gave no advice');
        }
        return { reply: `${advice}\n\n${citationOf(quote)}`, flagged: false };
    };
}
