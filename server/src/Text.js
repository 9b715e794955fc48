const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });

/** Text on one line, in composed form, with no control characters or broken surrogates. */
export function oneLine(text) {
    return text
        .toWellFormed()
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
}

export const wordsOf = (text) => text.match(/\S+/g) ?? [];

/** Sentences with the space that follows them, so that joining them gives the text back. */
export const sentencesOf = (text) => Array.from(sentences.segment(text), ({ segment }) => segment);

/** As many whole sentences as fit in `maxWords`. If not even one does, its beginning and an ellipsis. */
export function shorten(text, maxWords) {
    let kept = '';
    for (const sentence of sentencesOf(text)) {
        if (wordsOf(kept + sentence).length > maxWords) {
            return kept.trim() || `${wordsOf(text).slice(0, maxWords).join(' ')}…`;
        }
        kept += sentence;
    }
    return kept.trim();
}
