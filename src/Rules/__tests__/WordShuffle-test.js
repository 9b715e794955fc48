import { shuffleWords } from 'Managers/Language';
import { cardAt, dealRounds } from 'Rules/WordShuffle';
import { fold } from 'Utils/Search';

test.each(['en', 'fr'])('half an hour in %s shows a new word every 8 s, eight to a letter', (language) => {
    expect(new Set(shuffleWords(language)).size).toBeGreaterThanOrEqual(400);
    const rounds = dealRounds(shuffleWords(language));
    const seconds = Array.from({ length: 27 * 68 }, (_, second) => cardAt(rounds, second * 1000));
    const worded = seconds.filter(({ word }) => word);

    expect(seconds[0].word).toBeNull();
    expect(worded.filter(({ letter, word }) => !fold(word).startsWith(fold(letter)))).toEqual([]);
    expect([new Set(worded.map(({ word }) => word)).size, worded.length]).toEqual([27 * 8, 27 * 8 * 8]);
    expect(seconds.filter(({ letter }, index) => letter !== seconds[index - 1]?.letter)).toHaveLength(27);
});
