import { SECOND } from 'Constants/Time';
import { shuffle } from 'Utils/Random';
import { fold } from 'Utils/Search';

const WORD_MS = 8 * SECOND;
const LETTER_MS = 4 * SECOND;
const WORDS_PER_LETTER = 8;
const ROUND_MS = LETTER_MS + WORDS_PER_LETTER * WORD_MS;

/** Deals words into rounds of eight with one initial. No word comes twice, and no letter twice running. */
export function dealRounds(words) {
    const piles = {};
    shuffle(words).forEach((word) => (piles[fold(word)[0].toUpperCase()] ??= []).push(word));

    const rounds = [];
    const nextLetter = () =>
        shuffle(Object.keys(piles)).find(
            (letter) => piles[letter].length >= WORDS_PER_LETTER && letter !== rounds[rounds.length - 1]?.letter
        );
    for (let letter = nextLetter(); letter; letter = nextLetter()) {
        rounds.push({ letter, words: piles[letter].splice(0, WORDS_PER_LETTER) });
    }
    // A long session goes round again, so the two ends must differ as well.
    return rounds.length > 1 && rounds[0].letter === rounds[rounds.length - 1].letter ? rounds.slice(1) : rounds;
}

/** What shows after some active time. A round opens with its letter alone. */
export function cardAt(rounds, elapsedMs) {
    const { letter, words } = rounds[Math.floor(elapsedMs / ROUND_MS) % rounds.length];
    return { letter, word: words[Math.floor(((elapsedMs % ROUND_MS) - LETTER_MS) / WORD_MS)] ?? null };
}
