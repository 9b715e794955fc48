import { HOUR, MINUTE, SECOND } from 'Constants/Time';
import { selectSaved } from 'Data/Live/Downloads';
import { createWorld, PHONES } from '../../../dev/Testing/World';

let world;
let player;
const heard = () => player.isSounding() && player.track.title;

async function begin(os) {
    world = await createWorld({ os, at: '2027-01-04T12:00' });
    ({ player } = world.phone);
}

function recordStatuses() {
    const seen = new Set();
    world.store.subscribe(() => seen.add(world.state.player.status));
    return seen;
}

describe.each(PHONES)('sound on a poor connection on %s', (os) => {
    beforeEach(() => begin(os));

    test('a loop is saved as it first plays, and moves to its file at the wrap without a flicker', async () => {
        await world.play('rain');
        const statuses = recordStatuses();
        await world.advance(170 * SECOND);
        expect(player.track.url).toMatch(/^https:/);
        await world.advance(10 * SECOND);
        expect(player.track.url).toMatch(/^file:/);
        expect([heard(), player.engine.volume, ...statuses]).toEqual(['rain', 1, 'playing']);
    });

    test('a loop whose saving was cut off is saved at a later wrap', async () => {
        world.playback.play(world.item('rain'));
        world.downloads.cancel(world.audio('rain'));
        await world.advance(SECOND);
        world.network.fault = 'cut';
        await world.download('rain');
        world.network.fault = null;
        await world.advance(7 * MINUTE);
        expect([heard(), player.track.url]).toEqual(['rain', expect.stringMatching(/^file:/)]);
    });

    test('an eight-hour night offline makes no request or write, and gathers no listeners or timers', async () => {
        await world.play('rain');
        await world.advance(4 * MINUTE);
        world.setOnline(false);
        world.phone.system.set({ phase: 'background' });
        await world.advance(SECOND);

        const counts = () => [
            player.listeners(),
            world.phone.system.listeners(),
            jest.getTimerCount(),
            world.network.requests.length
        ];
        const [before, stored, statuses] = [counts(), new Map(world.phone.disk.values), recordStatuses()];
        world.phone.sqlite.before = jest.fn();
        await world.advance(8 * HOUR);

        expect([heard(), player.engine.volume, ...statuses]).toEqual(['rain', 1, 'playing']);
        expect(counts()).toEqual(before);
        expect([...world.phone.disk.values].filter(([key, value]) => stored.get(key) !== value)).toEqual([]);
        expect(world.phone.sqlite.before).not.toHaveBeenCalled();
        expect(player.repeats).toBeLessThanOrEqual(16);
    });

    test.each(['refuse', 'stall'])(
        'a stream that meets "%s" shows buffering, and goes on from the same place',
        async (fault) => {
            await world.play('porch');
            await world.advance(58 * SECOND);
            world.network.fault = fault;
            player.engine.breakStream(fault);
            await world.advance(5 * SECOND);
            expect(world.state.player.status).toBe('buffering');
            world.network.fault = null;
            for (let waited = 0; waited < 30 && !heard(); waited++) {
                await world.advance(SECOND);
            }
            expect([heard(), player.engine.position()]).toEqual(['porch', expect.closeTo(60, -0.7)]);
        }
    );

    test('retries back off, then stop quietly; Retry plays again', async () => {
        await world.play('porch');
        Object.assign(world.network, { fault: 'refuse', requests: [] });
        player.engine.breakStream();
        const tries = [];
        for (const seconds of [1.5, 2, 4, 8, 16, 600]) {
            await world.advance(seconds * SECOND);
            tries.push(world.network.requests.length);
        }
        expect(tries).toEqual([1, 2, 3, 4, 5, 5]);
        expect([world.state.player.status, world.state.session.toast]).toEqual(['failed', null]);
        world.network.fault = null;
        await world.play('porch');
        expect(heard()).toBe('porch');
    });

    test('offline, lo-fi goes on with saved tracks only', async () => {
        await world.download('lamp');
        await world.play('porch');
        world.setOnline(false);
        player.engine.breakStream();
        await world.advance(SECOND);
        expect(heard()).toBe('lamp');
        await world.advance(3 * MINUTE);
        expect(heard()).toBe('lamp');
    });

    test('offline, an unsaved track says so and leaves the room playing', async () => {
        await world.play('rain');
        world.setOnline(false);
        await world.play('waves');
        expect([heard(), world.state.session.toast.message]).toEqual(['rain', 'notSaved']);
    });

    test('on a link too slow to stream, a loop starts when its download ends', async () => {
        world.network.latencyMs = 25 * SECOND;
        await world.play('rain');
        world.network.fault = 'stall';
        player.engine.breakStream('stall');
        await world.advance(6 * MINUTE);
        expect([heard(), player.track.url]).toEqual(['rain', expect.stringMatching(/^file:/)]);
    });

    test('a saved file that has vanished is named, and the track streams', async () => {
        await world.download('porch');
        await world.device.files.remove(world.select(selectSaved, world.audio('porch')).file);
        await world.play('porch');
        expect([heard(), world.state.session.toast.message]).toEqual(['porch', 'fileLost']);
    });

    test('a loop goes on after its download is removed', async () => {
        await world.play('rain');
        await world.advance(4 * MINUTE);
        await world.downloads.removeAll();
        await world.advance(40 * MINUTE);
        expect(heard()).toBe('rain');
        expect(world.phone.files.paths().filter((path) => path.endsWith('.aac'))).toEqual([]);
    });
});

test('on Android, unplugging between two retries keeps the speaker silent', async () => {
    await begin('android');
    await world.play('porch');
    player.engine.breakStream();
    await world.advance(500);
    player.unplug();
    await world.advance(MINUTE);
    expect([heard(), world.state.player.status]).toEqual([false, 'paused']);
});

describe('loops on iOS', () => {
    const longFiles = () => world.phone.files.paths().filter((path) => path.includes('/loop/'));
    beforeEach(() => begin('ios'));

    test('one long file is kept, made of whole copies of the loop played last', async () => {
        await world.play('rain');
        await world.play('waves');
        expect(longFiles()).toHaveLength(1);
        const copies = Array(11).fill(world.catalogue.media.get(world.audio('waves').path));
        expect(Buffer.concat(copies).equals(await world.phone.files.bytesAt(longFiles()[0]))).toBe(true);
    });

    test('if it cannot be made, the plain loop repeats without touching the screen or the timer', async () => {
        world.phone.files.library.appendFile = () => Promise.reject(new Error('ENOSPC'));
        await world.play('rain');
        world.playback.timer.set(30);
        const [statuses, { timer }] = [recordStatuses(), world.state.player];
        await world.advance(10 * MINUTE);
        expect([heard(), player.repeats, longFiles(), ...statuses]).toEqual(['rain', 2, [], 'playing']);
        expect(world.state.player.timer).toBe(timer);
    });

    test('a pause in the gap of a repeat holds', async () => {
        await world.download('rain');
        world.phone.files.capacity = 0;
        await world.play('rain');
        world.phone.system.set({ phase: 'background' });
        player.engine.seek(179.99);
        await world.advance(15);
        player.press('Pause');
        await world.advance(MINUTE);
        expect([player.repeats, heard(), world.state.player.status]).toEqual([1, false, 'paused']);
    });

    test('a repeat that stalls starts again', async () => {
        await world.play('rain');
        player.stallNextRepeat = true;
        await world.advance(36 * MINUTE + 5 * SECOND);
        expect([player.repeats, heard(), world.state.player.status]).toEqual([1, 'rain', 'playing']);
    });
});
