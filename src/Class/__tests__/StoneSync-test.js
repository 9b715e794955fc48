import { createWorld, PHONES } from '../../../dev/Testing/World';

const NOW = Date.parse('2027-01-04T09:00Z') / 1000;
const practice = (secondsAgo, more) => ({ ts: NOW - secondsAgo, kind: 1, seconds: 120, ...more });

describe.each(PHONES)('the stone on %s', (os) => {
    let world;
    let stone;
    const sync = async () => {
        await world.finish(world.stone.sync());
        return world.state.stone;
    };
    async function pair(records) {
        stone.records.push(...records);
        await world.finish(world.stone.scan());
        await world.finish(world.stone.pair(world.state.stone.found[0]));
        return world.state.stone;
    }

    beforeEach(async () => {
        world = await createWorld({ os });
        ({ stone } = world.phone);
    });

    test('neither syncing nor pairing again imports anything twice', async () => {
        expect(stone.managers).toBe(0);
        expect(await pair([practice(30), practice(20), practice(20)])).toMatchObject({ imported: 3, failure: null });
        expect(await sync()).toMatchObject({ imported: 0 });
        await world.stone.unpair();
        expect(await pair([])).toMatchObject({ imported: 0 });
        expect([world.state.progress, stone.connected]).toEqual([{ xp: 15, activeDays: [] }, false]);
    });

    test('unknown kinds and future records are skipped, and the future does not move the cursor', async () => {
        const state = await pair([practice(30), practice(20, { kind: 9 }), practice(-9000)]);
        expect(state).toMatchObject({ imported: 1, paired: { lastRecordTs: NOW - 20 } });
    });

    test('each record counts toward the cap of its own day', async () => {
        await pair([1, 2, 3, 4, 5].flatMap((ago) => [practice(ago), practice(86400 + ago)]));
        expect(world.state.progress.xp).toBe(40);
    });

    test.each([
        ['a dropped link', [null], 'lost'],
        ['silence', [], 'lost'],
        ['a short packet', [new Uint8Array(3)], 'garbled']
    ])('%s within one second keeps what came, and the next sync brings the rest', async (_, ending, failure) => {
        stone.tamper = (packets) => [...packets.slice(0, 2), ...ending];
        const broken = await pair([practice(30), practice(20), practice(20), practice(10)]);
        expect(broken).toMatchObject({ imported: 2, failure, paired: { lastRecordTs: NOW - 30, lastSyncAt: null } });
        expect(await sync()).toMatchObject({ imported: 2, failure: null });
        expect(await world.rows('practices')).toHaveLength(4);
    });

    test.each([
        [{ radio: 'PoweredOff' }, 'off'],
        [{ radio: 'Unauthorized' }, 'denied'],
        [{ inReach: false }, 'notFound']
    ])('%j is explained as "%s"', async (change, failure) => {
        Object.assign(stone, change);
        await world.finish(world.stone.scan());
        expect(world.state.stone).toMatchObject({ failure, activity: null });
    });
});
