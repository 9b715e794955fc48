import { HOUR, MINUTE, SECOND } from 'Constants/Time';
import { END_OF_TRACK } from 'Rules/Timer';
import { createWorld, PHONES } from '../../../dev/Testing/World';

describe.each(PHONES)('the sleep timer on %s', (os) => {
    let world;
    let player;
    const timer = () => world.state.player.timer;

    async function playWithTimer(choice, id = 'rain') {
        world = await createWorld({ os, at: '2027-01-04T21:00' });
        ({ player } = world.phone);
        await world.play(id);
        await world.setClock('2027-01-04T22:00');
        world.playback.timer.set(choice);
        await world.advance();
        return Date.now() + choice * MINUTE;
    }

    /** The clock moves and the player reports, but no JavaScript timer fires. */
    async function progressOnly(stepMs) {
        jest.setSystemTime(Date.now() + stepMs);
        player.tick();
        await new Promise(setImmediate);
    }

    test.each([1, 2])(
        'stops on progress events alone, one every %i s, and only then restores the volume',
        async (gap) => {
            const deadline = await playWithTimer(15);
            world.phone.system.set({ phase: 'background' });
            await progressOnly(700);
            let lastVolume;
            while (Date.now() < deadline) {
                expect(player.isSounding()).toBe(true);
                lastVolume = player.engine.volume;
                await progressOnly(gap * SECOND);
            }
            expect(player.isSounding()).toBe(false);
            expect(lastVolume).toBeLessThanOrEqual(0.02);
            expect(player.engine.volume).toBe(1);
            expect(timer()).toBeNull();
        }
    );

    test('fades in small steps that never rise', async () => {
        await playWithTimer(1);
        const levels = [1];
        const { setVolume } = player.library.default;
        player.library.default.setVolume = (level) => setVolume(level, player.isSounding() && levels.push(level));
        await world.advance(62 * SECOND);

        const drops = levels.slice(1).map((level, index) => levels[index] - level);
        expect(drops.length).toBeGreaterThan(55);
        expect(Math.min(...drops)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...drops)).toBeLessThanOrEqual(0.05);
        expect(levels.pop()).toBeLessThanOrEqual(0.02);
    });

    test('+5 min during the fade moves the deadline exactly, and brings the volume back gently', async () => {
        const deadline = await playWithTimer(1);
        await world.advance(50 * SECOND);
        world.playback.timer.extend();
        await world.advance();
        expect(player.engine.volume).toBeLessThan(0.5);
        await world.advance(3 * SECOND);
        expect(player.engine.volume).toBe(1);
        expect(timer().stopAt).toBe(deadline + 5 * MINUTE);
    });

    test('one that ran out while paused is gone in the morning', async () => {
        await playWithTimer(30);
        await world.advance(10 * MINUTE);
        await world.finish(world.playback.pause());
        jest.setSystemTime(new Date('2027-01-05T07:00'));
        player.press('Play');
        await world.advance(HOUR);
        expect(world.state.player).toMatchObject({ status: 'playing', timer: null, timerStop: null });
        expect(player.engine.volume).toBe(1);
    });

    test('keeps its stop time through a pause and a change of track, and shows it on the lock screen', async () => {
        const deadline = await playWithTimer(30);
        for (const [minutes, button] of [
            [10, 'Pause'],
            [2, 'Play'],
            [3, 'Next']
        ]) {
            await world.advance(minutes * MINUTE);
            player.press(button);
            await world.advance(500);
            expect(timer().stopAt).toBe(deadline);
            expect(player.track.artist).toBe('Nature room · Silent at 22:30');
        }
        await world.advance(15 * MINUTE);
        expect(player.isSounding()).toBe(false);
        expect(player.track).toMatchObject({ title: 'waves', artist: 'Nature room' });
        expect(world.state.player.timerStop.at).toBe(deadline);
    });

    test.each([
        [2, 30],
        [6, undefined]
    ])('headset play %i minutes after it stopped sets a timer of %s', async (wait, choice) => {
        await playWithTimer(30);
        world.phone.system.set({ phase: 'background' });
        await world.advance((30 + wait) * MINUTE);
        player.press('Play');
        await world.advance(SECOND);
        expect(player.isSounding()).toBe(true);
        expect(player.engine.volume).toBe(1);
        expect(timer()?.stopAt).toBe(choice && Date.now() - SECOND + choice * MINUTE);
    });

    test('the lock screen still shows the stop time after a loop has gone round', async () => {
        await playWithTimer(30);
        await world.advance(4 * MINUTE);
        world.playback.timer.extend();
        await world.advance(4 * MINUTE);
        expect(player.track.artist).toContain('22:35');
    });

    test('cancelling during the fade restores the volume and plays on', async () => {
        await playWithTimer(1);
        await world.advance(55 * SECOND);
        world.playback.timer.cancel();
        await world.advance(MINUTE);
        expect([player.isSounding(), player.engine.volume]).toEqual([true, 1]);
    });

    test('stops at the end of a lo-fi track with no fade, and play then gives one more', async () => {
        await playWithTimer(END_OF_TRACK, 'porch');
        await world.advance(145 * SECOND);
        expect([player.isSounding(), player.engine.volume]).toEqual([true, 1]);
        await world.advance(MINUTE);
        expect([player.isSounding(), player.track.title]).toEqual([false, 'porch']);

        player.press('Play');
        await world.advance(SECOND);
        expect([player.isSounding(), player.track.title]).toEqual([true, 'porch']);
        await world.advance(3 * MINUTE);
        expect([player.isSounding(), player.track.artist]).toEqual([false, 'Lo-fi room']);
        await world.play('rain');
        expect(timer().choice).toBe(30);
    });

    test('"end of track" still ends after a change to a loop', async () => {
        await playWithTimer(END_OF_TRACK, 'porch');
        await world.play('rain');
        await world.advance(150 * SECOND);
        expect(player.isSounding()).toBe(false);
    });

    test('a stream that is being retried stays silent after the deadline', async () => {
        await playWithTimer(1, 'porch');
        await world.advance(58 * SECOND);
        world.network.fault = 'refuse';
        player.engine.breakStream();
        await world.advance(2500);
        world.network.fault = null;
        await world.advance(MINUTE);
        expect([player.isSounding(), world.state.player.status]).toEqual([false, 'paused']);
    });
});
