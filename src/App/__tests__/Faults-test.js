import { SECOND } from 'Constants/Time';
import { completeLesson } from 'Data/User/Course';
import { saveDraft, saveEntry } from 'Data/User/Journal';
import { saveStoneStep, setPaired } from 'Data/User/Stone';
import { DATABASES } from 'Managers/Migrations';
import { createWorld, PHONES } from '../../../dev/Testing/World';

const ENTRY = { id: 'e', title: 'Title', body: 'Body', mood: 3, prompt: null };
const PRACTICE = { id: 'stone-9-1', type: 'stone', startedAt: 9000, durationSec: 90 };

const WRITES = {
    'an answer': (world) => world.answer('s1'),
    'a lesson': (world) => world.dispatch(completeLesson(1)),
    'a stone record': (world) => world.dispatch(saveStoneStep({ cursor: 8, practice: PRACTICE })),
    'a journal save': (world) => world.dispatch(saveEntry(ENTRY))
};
const FAULTS = { fails: () => Promise.reject(new Error('disk I/O error')), stops: () => new Promise(() => {}) };

/** Strikes the statement with this index. Returns a function that says whether it was reached. */
function strike(phone, index, fault, among = /./) {
    let count = 0;
    phone.sqlite.before = (sql) => among.test(sql) && count++ === index && FAULTS[fault]();
    return () => count > index;
}

async function prepared() {
    const world = await createWorld();
    await world.dispatch(setPaired({ id: 'id', name: 'Stone' }));
    await world.dispatch(saveDraft(ENTRY));
    return world;
}

const dump = (world) =>
    Promise.all([
        ...['attempts', 'awards', 'lessons', 'practices', 'stone'].map((table) => world.rows(table)),
        ...['entries', 'drafts'].map((table) => world.rows(table, 'private'))
    ]);

describe.each(Object.keys(FAULTS))('when any one statement %s', (fault) => {
    test.each(Object.keys(WRITES))('%s is all there or not at all, and pays once', async (name) => {
        const model = await prepared();
        const nothing = await dump(model);
        await WRITES[name](model);
        const [all, { xp }] = [await dump(model), model.state.progress];
        expect(all).not.toEqual(nothing);

        for (let index = 0, struck = true; struck; index++) {
            const world = await prepared();
            const wasStruck = strike(world.phone, index, fault);
            WRITES[name](world);
            await world.advance();
            struck = wasStruck();
            expect(world.state.progress.xp).toBe(struck ? 0 : xp);
            expect(world.state.session.toast?.message).toBe(struck && fault === 'fails' ? 'saveFailed' : undefined);

            await world.start();
            expect(await dump(world)).toEqual(struck ? nothing : all);
            await WRITES[name](world);
            expect(world.state.progress.xp).toBe(xp);
        }
    });

    test('a whole stone sync ends with each record once', async () => {
        const records = [10, 20, 20].map((ts) => ({ ts, kind: 1, seconds: 90 }));
        for (let index = 0, struck = true; struck; index++) {
            const world = await createWorld({ prepare: ({ stone }) => stone.records.push(...records) });
            await world.finish(world.stone.scan());
            await world.dispatch(setPaired(world.state.stone.found[0]));
            const wasStruck = strike(world.phone, index, fault);
            world.stone.sync();
            await world.advance(SECOND);
            struck = wasStruck();

            await world.start(({ stone }) => stone.records.push(...records));
            await world.finish(world.stone.sync());
            expect([(await world.rows('practices')).length, world.state.progress.xp]).toEqual([3, 15]);
        }
    });

    test('the first migrations leave files that the next start completes', async () => {
        for (let index = 0, struck = true; struck; index++) {
            let wasStruck;
            const world = await createWorld({
                fresh: true,
                prepare: (phone) => (wasStruck = strike(phone, index, fault, /^(?!SELECT)/))
            });
            struck = wasStruck();
            expect(Boolean(world.runtime.state.services)).toBe(!struck);
            await world.start();
            expect((await dump(world)).flat()).toEqual([]);
        }
    });

    test('a later migration is applied whole or not at all', async () => {
        const { migrations } = DATABASES.progress;
        for (let index = 0, struck = true; struck; index++) {
            const world = await createWorld();
            await world.answer('s1');
            migrations.push(['UPDATE awards SET amount = amount + 1', 'CREATE TABLE later (id)']);
            try {
                let wasStruck;
                await world.start((phone) => (wasStruck = strike(phone, index, fault)));
                struck = wasStruck();
                await world.start();
                expect([world.state.progress.xp, await world.rows('later')]).toEqual([21, []]);
            } finally {
                migrations.pop();
            }
        }
    });
});

test.each(PHONES)('on %s, a database that will not open is an error with Retry, and is never made anew', async (os) => {
    const world = await createWorld({ os });
    await world.answer('s1');
    await world.start(({ sqlite }) => (sqlite.failOpen = true));
    await world.advance(11 * SECOND);
    expect(world.runtime.state.error).toBeInstanceOf(Error);
    world.phone.sqlite.failOpen = false;
    await world.finish(world.runtime.state.retry());
    expect(world.runtime.state.services.store.getState().progress.xp).toBe(20);
});

test('a database from a newer release is refused and left alone', async () => {
    const world = await createWorld();
    await world.db.progress.write('PRAGMA user_version = 99');
    const stored = world.phone.disk.values.get('log progress.db');
    await world.start();
    expect(world.runtime.state.error.message).toMatch(/newer version/);
    expect(world.phone.disk.values.get('log progress.db')).toBe(stored);
});
