import fc from 'fast-check';

import { rankAt } from 'Rules/Ranks';
import { practiceXp } from 'Rules/Xp';

test.each([
    ['gym', [0, 100, 300, 700, 1500, 3000, 6000]],
    ['academy', [0, 90, 180, 270, 365]]
])('%s ranks begin at %j', (track, thresholds) => {
    thresholds.slice(1).forEach((score, below) => {
        expect(rankAt(track, score - 1)).toMatchObject({ rank: { order: below }, missing: 1 });
        expect(rankAt(track, score).rank.order).toBe(below + 1);
    });
    expect(rankAt(track, 1e6)).toMatchObject({ next: null, share: 1 });
});

test('a day’s practices pay 5 XP for each full minute-long one, up to 20', () => {
    const property = fc.property(fc.array(fc.nat(130)), (lengths) => {
        const paid = lengths.reduce((total, seconds) => total + practiceXp(seconds, total), 0);
        expect(paid).toBe(Math.min(20, 5 * lengths.filter((seconds) => seconds >= 60).length));
    });
    fc.assert(property, { seed: 449 });
});
