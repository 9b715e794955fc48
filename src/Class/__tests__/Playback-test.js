import { MINUTE, SECOND } from 'Constants/Time';
import { changeSettings } from 'Data/User/Settings';
import { createWorld, PHONES } from '../../../dev/Testing/World';

describe.each(PHONES)('playback on %s', (os) => {
    let world;
    let player;
    const heard = () => player.isSounding() && player.track.title;
    const status = () => world.state.player.status;
    const after = async (action, ms = SECOND) => {
        action();
        await world.advance(ms);
    };
    const call = async (options) => {
        await after(() => player.setCall(true), 20 * SECOND);
        expect([heard(), status()]).toEqual([false, 'paused']);
        await after(() => player.setCall(false, options), 2 * SECOND);
    };

    beforeEach(async () => {
        world = await createWorld({ os });
        ({ player } = world.phone);
    });

    test('the lock screen shows the track, and its buttons work with no screen', async () => {
        await world.play('porch');
        world.phone.system.set({ phase: 'background' });
        expect(player.track).toMatchObject({
            title: 'porch',
            artist: 'Lo-fi room',
            artwork: expect.stringMatching(/^file:.*porch.jpg$/)
        });

        for (const [button, expected] of [
            ['Pause', false],
            ['Play', 'porch'],
            ['Next', 'letters'],
            ['Previous', 'porch']
        ]) {
            await after(() => player.press(button));
            expect(heard()).toBe(expected);
        }
        await after(() => player.press('Seek', { position: 100 }), 3 * SECOND);
        expect(world.state.player.position).toBeGreaterThan(101);
        await after(() => player.press('Stop'));
        expect([player.track, world.state.player.item]).toEqual([null, null]);
    });

    test('sound eases in, and eases out before a change of track', async () => {
        await after(() => world.playback.play(world.item('porch')), 200);
        expect(player.engine.volume).toBeGreaterThan(0);
        expect(player.engine.volume).toBeLessThan(0.3);
        await world.advance(SECOND);
        await after(() => world.playback.next(), 60);
        expect([heard(), player.engine.volume]).toEqual(['porch', 0.25]);
    });

    test('under fast taps the last one wins, even just after a stop', async () => {
        await world.play('rain');
        await after(() => world.playback.dismiss(), 100);
        ['porch', 'waves', 'lamp', 'lamp', 'lamp'].forEach((id) => world.playback.toggle(world.item(id)));
        await world.advance(2 * SECOND);
        expect([heard(), status(), player.engine.volume]).toEqual(['lamp', 'playing', 1]);
    });

    test.each([false, true])('lo-fi goes through the whole room and on, with shuffle %s', async (shuffle) => {
        await world.dispatch(changeSettings({ shuffle }));
        await after(() => world.playback.playRoom('lofi'));
        const titles = [];
        while (titles.length < 12) {
            titles.push(heard());
            await world.advance(151 * SECOND);
        }
        [0, 4, 8].forEach((from) =>
            expect(titles.slice(from, from + 4).sort()).toEqual(['harbour', 'lamp', 'letters', 'porch'])
        );
        expect(titles.filter((title, index) => title === titles[index - 1])).toEqual([]);
    });

    test('repeat plays the same lo-fi track again', async () => {
        await world.dispatch(changeSettings({ repeat: true }));
        await world.play('lamp');
        await world.advance(160 * SECOND);
        expect(heard()).toBe('lamp');
    });

    test('the last track and position return after a restart, paused', async () => {
        await world.play('letters');
        await world.advance(40 * SECOND);
        await after(() => world.playback.pause());
        await world.start();
        ({ player } = world.phone);
        await world.advance(MINUTE);
        expect(world.state.player).toMatchObject({ item: { id: 'letters' }, status: 'paused' });
        expect(player.isSetUp).toBe(false);
        await after(() => world.playback.play());
        expect(player.engine.position()).toBeCloseTo(42, -0.5);
    });

    test('a call does not start sound that was paused', async () => {
        await world.play('rain');
        await after(() => world.playback.pause(), 200);
        await call();
        expect([heard(), status()]).toEqual([false, 'paused']);
    });

    test('sound returns at full volume after a call, unless the system says not to', async () => {
        await world.play('rain');
        await call();
        expect([heard(), status(), player.engine.volume]).toEqual(['rain', 'playing', 1]);
        await call({ mayResume: false });
        expect([heard(), status()]).toEqual([false, 'paused']);
    });

    test('sound stays off if the timer ran out during the call', async () => {
        await world.play('rain');
        await after(() => world.playback.timer.set(1), 50 * SECOND);
        await call();
        expect([heard(), status()]).toEqual([false, 'paused']);
    });

    test('unplugging pauses at once, and nothing later starts it', async () => {
        await world.play('rain');
        await after(player.unplug, 10);
        expect([heard(), status()]).toEqual([false, 'paused']);
        await world.advance(MINUTE);
        await call();
        expect(heard()).toBe(false);
    });

    test('a video takes the sound and clears the timer, and the lock screen takes it back', async () => {
        await world.play('rain');
        world.playback.timer.set(30);
        const reclaim = jest.fn();
        expect(await world.finish(world.playback.lend(reclaim))).toBe(true);
        expect([heard(), world.state.player.timer]).toEqual([false, null]);
        await after(() => player.press('Play'));
        expect([heard(), reclaim.mock.calls.length]).toEqual(['rain', 1]);
    });

    test('a guide clears the timer, is logged once when it ends locked, and leaves the room paused', async () => {
        await world.play('rain');
        world.playback.timer.set(1);
        await world.play('rest');
        await after(() => world.phone.system.set({ phase: 'background' }), 11 * MINUTE);
        expect(world.state.player).toMatchObject({ item: { id: 'rain' }, status: 'paused' });
        expect(heard()).toBe(false);
        await world.start();
        expect(await world.rows('practices')).toMatchObject([
            { type: 'nsdr', xpAwarded: 5, durationSec: expect.closeTo(600, -0.7) }
        ]);
    });

    test('a guide paused for an hour is logged, and starts afresh', async () => {
        await world.play('rest');
        await after(() => world.playback.pause(), 60 * MINUTE);
        await after(() => world.playback.play());
        expect([(await world.rows('practices')).length, Math.round(player.engine.position())]).toEqual([1, 1]);
    });

    test('a guide cut short by the end of the app logs its active time at the next start', async () => {
        await world.play('rest');
        await world.advance(88 * SECOND);
        await after(() => world.playback.pause(), 10 * MINUTE);
        await world.start();
        await world.start();
        expect(await world.rows('practices')).toMatchObject([{ durationSec: expect.closeTo(90, -0.7) }]);
    });
});
