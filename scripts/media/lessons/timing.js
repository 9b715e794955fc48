/** A video is cut in beats of half a second. Each change of picture fades over one beat. */
export const BEATS_PER_SEC = 2;

const TITLE_SEC = 3.5;
const WORDS_PER_SEC = 2.2;
// With the title, the fades and rounding, these keep a video between 30 and 45 s.
const READING_SEC = { min: 26, max: 38 };

const countWords = ({ text }) => text.trim().split(/\s+/).length;

/** For each beat, the index of the card on show, or null for the bare landscape. Longer cards stay longer. */
export function beatsOf(cards) {
    const words = cards.slice(1).map(countWords);
    const total = words.reduce((sum, count) => sum + count);
    const readingSec = Math.min(READING_SEC.max, Math.max(READING_SEC.min, total / WORDS_PER_SEC));
    const seconds = [TITLE_SEC, ...words.map((count) => (readingSec * count) / total)];
    return [...seconds.flatMap((sec, card) => [...Array(Math.round(sec * BEATS_PER_SEC)).fill(card), null]), null];
}
