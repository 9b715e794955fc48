import fc from 'fast-check';

import { MINUTE, SECOND } from 'Constants/Time';
import { isRunning } from 'Data/Live/Player';
import { END_OF_TRACK, FADE_MS } from 'Rules/Timer';
import { createWorld, PHONES } from '../../../dev/Testing/World';

const SEQUENCES = 1000;

const ACTIONS = {
    tap: [['rain', 'waves', 'porch', 'letters', 'rest'], (world, id) => world.playback.toggle(world.item(id))],
    remote: [['Play', 'Pause', 'Stop', 'Next', 'Previous'], ({ phone }, button) => phone.player.press(button)],
    seek: [[0, 70, 148], ({ phone }, position) => phone.player.press('Seek', { position })],
    timer: [[0.05, 1, 2], ({ playback }, minutes) => playback.play() && playback.timer.set(minutes)],
    toEnd: [[END_OF_TRACK], ({ playback }, choice) => playback.item?.room === 'lofi' && playback.timer.set(choice)],
    adjust: [['extend', 'cancel'], ({ playback }, change) => playback.timer[change]()],
    call: [[true, false], ({ phone: { player } }, mayResume) => player.setCall(!player.inCall, { mayResume })],
    unplug: [[null], ({ phone }) => phone.player.unplug()],
    video: [[null], ({ playback }) => playback.lend(() => {})],
    phase: [['active', 'background'], ({ phone }, phase) => phone.system.set({ phase })],
    online: [[true, false], (world, online) => world.setOnline(online)],
    breakStream: [['stall', 'refuse'], ({ phone }, fault) => phone.player.engine.breakStream(fault)],
    nearEnd: [
        [0.01, 0.5],
        (
            {
                phone: {
                    player: { engine }
                }
            },
            left
        ) => engine.duration() && engine.seek(engine.duration() - left)
    ],
    clock: [[-MINUTE, 50 * SECOND, 6 * MINUTE], (_, step) => jest.setSystemTime(Date.now() + step)]
};

const steps = fc.array(
    fc.tuple(
        fc.oneof(
            ...['tap', 'tap', 'remote', ...Object.keys(ACTIONS)].map((name) =>
                fc.tuple(fc.constant(name), fc.constantFrom(...ACTIONS[name][0]))
            )
        ),
        fc.constantFrom(null, 0, 20, 100, 400, 1500, 6000)
    ),
    { minLength: 4, maxLength: 16, size: 'max' }
);

async function live(os, sequence) {
    const world = await createWorld({ os, fresh: true });
    const { player } = world.phone;
    // When the person last asked for silence, by a timer or a pause, and how long sound has outlived that.
    let deadline = Infinity;
    let lateMs = 0;

    async function wait(ms) {
        for (let left = ms; left >= 0; left -= 500) {
            await world.advance(Math.min(left, 500));
            lateMs = Date.now() >= deadline ? lateMs + Math.min(left, 500) : 0;
            expect(lateMs >= 2 * SECOND && player.isSounding()).toBe(false);
        }
    }

    for (const [[name, argument], pause] of sequence) {
        const { timer: before } = world.state.player;
        ACTIONS[name][1](world, argument);
        const { timer, status } = world.state.player;
        if (['tap', 'remote', 'timer', 'video'].includes(name)) {
            [deadline, lateMs] = isRunning(status) ? [timer?.stopAt ?? Infinity, 0] : [-Infinity, lateMs];
        } else if (['toEnd', 'adjust'].includes(name) && timer !== before && deadline !== -Infinity) {
            deadline = timer?.stopAt ?? Infinity;
        }
        if (pause !== null) {
            await wait(pause);
        }
    }

    // Two looks, since one may fall on a change of track.
    const agrees = () => {
        const { item, status, timer } = world.state.player;
        const fading = timer?.stopAt - Date.now() < FADE_MS;
        const volumeIsRight =
            status === 'buffering' || (fading && player.playWhenReady) || player.inCall || player.engine.volume === 1;
        return (
            volumeIsRight &&
            (player.isSounding() ? status === 'playing' && item.title === player.track.title : status !== 'playing')
        );
    };
    await wait(6 * SECOND);
    if (!agrees()) {
        await wait(1300);
    }
    expect({
        agrees: agrees(),
        store: world.state.player,
        state: player.state,
        volume: player.engine.volume
    }).toMatchObject({ agrees: true });
}

test.each(PHONES)(
    `${SEQUENCES} random sequences on %s keep the deadline, the volume and the screen true`,
    async (os) => {
        await fc.assert(
            fc.asyncProperty(steps, (sequence) => live(os, sequence)),
            { seed: 449, numRuns: SEQUENCES }
        );
    }
);
