import { listDrafts, listEntries, readEntry, saveDraft, saveEntry } from 'Data/User/Journal';
import { createWorld, PHONES } from '../../../dev/Testing/World';

describe.each(PHONES)('the journal on %s', (os) => {
    let world;
    const entry = (id, more) => ({ id, title: id, body: '', mood: null, prompt: null, ...more });
    const search = async (query) => (await listEntries(world.db, query, 30)).map(({ title }) => title);
    beforeEach(async () => {
        world = await createWorld({ os });
    });

    test('search ignores case and accents, and takes signs literally', async () => {
        for (const title of ['Ärger', 'Гнев', '100% calm', 'snake_case', 'l’été "dit"', 'Cœur']) {
            await world.dispatch(saveEntry(entry(title)));
        }
        const finds = {
            ärger: 'Ärger',
            ' ARGER ': 'Ärger',
            гнев: 'Гнев',
            '%': '100% calm',
            'calm 100': '100% calm',
            _: 'snake_case',
            "l'ete": 'l’été "dit"',
            '"': 'l’été "dit"',
            coeur: 'Cœur'
        };
        for (const [query, title] of Object.entries(finds)) {
            expect(await search(query)).toEqual([title]);
        }
        expect(await search("'; DROP TABLE entries; --")).toEqual([]);
    });

    test('emoji, a NUL and 100,000 characters come back exactly', async () => {
        const written = entry('e', {
            title: ' 👩🏽‍🚀 ',
            body: `\ufeffa\0b\r\n\ud83c${'é🌊 '.repeat(25000)}`,
            mood: 5,
            prompt: 'Why?'
        });
        await world.dispatch(saveEntry(written));
        await world.start();
        expect((await readEntry(world.db, 'e')).saved).toEqual(written);
    });

    test('an edit keeps the entry’s day and place, and clears its draft', async () => {
        await world.dispatch(saveEntry(entry('old')));
        await world.setClock('2027-01-06T09:00');
        await world.dispatch(saveEntry(entry('new')));
        await world.dispatch(saveDraft(entry('old', { body: 'More' })));
        await world.dispatch(saveEntry(entry('old', { body: 'More' })));
        expect(await listEntries(world.db, '', 30)).toMatchObject([
            { id: 'new' },
            { day: '2027-01-04', excerpt: 'More' }
        ]);
        expect(await listDrafts(world.db)).toEqual([]);
    });

    test('nothing private is in the database that is backed up', async () => {
        await world.dispatch(saveEntry(entry('Secret')));
        await world.mentor.ask('Secret');
        const holders = [...world.phone.disk.values].filter(([, value]) => JSON.stringify(value).includes('Secret'));
        expect(holders.map(([key]) => key)).toEqual(['log private.db']);
        expect(world.phone.files.paths()).toContain(
            os === 'ios' ? '/app/Library/LocalDatabase/private.db' : '/app/databases/private.db'
        );
    });
});
