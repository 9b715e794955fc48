// fixtures/<version> holds databases as that format version wrote them. They are never changed or made again.
import { readFileSync } from 'node:fs';

import { selectDaily, selectReviews } from 'Data/App/Scenarios';
import { listEntries, readEntry } from 'Data/User/Journal';
import { listExchanges } from 'Data/User/Mentor';
import { practiceTotals } from 'Data/User/Practices';
import { selectStreak } from 'Data/User/Progress';
import { createWorld, PHONES } from '../../../dev/Testing/World';

const stored = ['progress.db', 'private.db'].map((name) => [
    `image ${name}`,
    readFileSync(`${__dirname}/fixtures/1/${name}`)
]);

test.each(PHONES)('version 1 databases open whole on %s', async (os) => {
    const world = await createWorld({
        os,
        at: '2027-01-05T20:00',
        fresh: true,
        stored: stored.map(([key, bytes]) => [key, Uint8Array.from(bytes)])
    });
    const { db } = world;

    expect(world.state).toMatchObject({
        profile: {
            displayName: 'Zoë',
            birthDate: '1987-06-15',
            startDate: '2027-01-04',
            lifeExpectancy: 90,
            reminderTime: '07:30',
            appLock: true
        },
        progress: { xp: 50 },
        course: { 1: true },
        favourites: { q1: true },
        stone: { paired: { name: 'Stone 0449', lastRecordTs: 1799000000 } }
    });
    expect([world.select(selectStreak).current, world.select(selectDaily).id]).toEqual([2, 's2']);
    expect(world.select(selectReviews)).toMatchObject([{ day: '2027-01-07' }]);
    expect(await practiceTotals(db.progress.read, '2027-01-05')).toEqual({ count: 1, seconds: 128, xp: 5 });
    expect(await listEntries(db, 'arger', 9)).toMatchObject([{ id: 'first', day: '2027-01-04' }]);
    expect(await readEntry(db, 'first')).toMatchObject({
        saved: { title: 'Ärger', body: 'Line one\nLine two 🌊', mood: 2, prompt: 'Why?' },
        draft: { body: 'Unfinished' }
    });
    expect(await listExchanges(db, 9)).toMatchObject([{}, { question: 'How do I wait well?', reply: 'Advice 1' }]);
    expect(world.network.questions).toEqual(['And then?']);
});
