import * as english from './Crisis/English.js';
import * as french from './Crisis/French.js';

// A phrase is a regular expression over whole, plain words. In it, " ~ " skips up to four words of one sentence.
// Every repeat is bounded, so matching takes time in proportion to the text.
const GAP = ' (?:[a-z0-9]{1,20} ){0,4}';
const source = (phrase) => ` (?:${phrase.replace(/\((?!\?)/g, '(?:').replace(/ ~ /g, GAP)})(?= )`;
const compile = (phrases, flags) => phrases.map((phrase) => new RegExp(source(phrase), flags));

/** Small unaccented words between single spaces, with no apostrophes, and " . " at each end of a sentence. */
function plainWords(text) {
    const words = text
        .replace(/['’‘`´ʼ\u00ad\u200b-\u200d]/g, '')
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/œ/g, 'oe')
        .replace(/([a-z])[1!*](?=[a-z])/g, '$1i')
        .replace(/([a-z])\1\1+/g, '$1')
        .replace(/[.!?;]+/g, ' . ');
    return ` . ${words} . `.replace(/[^a-z0-9.]+/g, ' ');
}

function createReader({ SPELLINGS, SIGNS, HINTS }, harmless) {
    const spellings = Object.entries(SPELLINGS).map(([usual, others]) => [new RegExp(source(others), 'g'), usual]);
    const signs = compile(SIGNS);
    const hints = Object.values(HINTS).map((phrases) => compile(phrases));

    return (words) => {
        const respelt = spellings.reduce((text, [others, usual]) => text.replace(others, usual && ` ${usual}`), words);
        const meant = harmless.reduce((text, idiom) => text.replace(idiom, ' _'), respelt);
        const found = (patterns) => patterns.some((pattern) => pattern.test(meant));
        return found(signs) || hints.filter(found).length > 1;
    };
}

// The languages share words such as "suicide", so each reader sets aside the idioms of both.
function createReaders() {
    const harmless = compile([...english.HARMLESS, ...french.HARMLESS], 'g');
    return [english, french].map((language) => createReader(language, harmless));
}

let readers;

/**
 * Whether a message, in English or French, speaks of suicide, self-harm, abuse or danger to anyone. Idioms are set
 * aside first; then one sign is enough, or hints of two different kinds. It reads words, not meaning, and leans
 * towards yes: "I am not suicidal" counts.
 */
export function mentionsCrisis(text) {
    if (typeof text !== 'string') {
        throw new TypeError('mentionsCrisis takes a string.');
    }
    readers = readers ?? createReaders();
    const words = plainWords(text);
    return readers.some((reads) => reads(words));
}
