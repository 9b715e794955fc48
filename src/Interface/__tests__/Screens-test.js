import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MINUTE, SECOND } from 'Constants/Time';
import { saveEntry } from 'Data/User/Journal';
import { updateProfile } from 'Data/User/Profile';
import { changeSettings } from 'Data/User/Settings';
import { App } from '../../../App';
import { createWorld } from '../../../dev/Testing/World';

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } };

let world;
let commits;

const wait = (ms = 0) => act(() => world.advance(ms));
const setSystem = (changes) => act(async () => world.phone.system.set(changes));

async function tap(...names) {
    for (const name of names) {
        fireEvent.press(screen.queryByText(name) ?? screen.getByLabelText(name));
        await wait();
    }
}

async function open(options, prepare) {
    world = await createWorld(options);
    await prepare?.();
    render(
        <SafeAreaProvider initialMetrics={METRICS}>
            <Profiler id='app' onRender={() => (commits += 1)}>
                <App runtime={world.runtime} />
            </Profiler>
        </SafeAreaProvider>
    );
    await wait(SECOND);
}

test('on Android, onboarding refuses a date with its reason, and a refused permission blocks nothing', async () => {
    await open({ fresh: true, prepare: ({ notifications }) => (notifications.allowed = false) });
    const beginBornOn = async (date) => {
        await tap(/^Birth date,/);
        fireEvent(screen.getByTestId('birth-date'), 'valueChange', {}, date);
        await tap('Begin');
    };
    await beginBornOn(new Date(1916, 0, 1));
    expect(screen.getByText(/more than 110 years ago/)).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Name (optional)'), '\ufeff  Zoe\u0308 \n');
    await beginBornOn(new Date(1990, 0, 1));
    expect(screen.getByText('Good morning, Zoë')).toBeOnTheScreen();
    expect(world.state.profile).toMatchObject({ birthDate: '1990-01-01', reminderTime: null });
});

test('options tell nothing before the choice, and a failed write leaves them to choose again', async () => {
    await open();
    await tap('Face it');
    expect(screen.queryByText(/reason|emotion|justice|XP/i)).toBeNull();
    world.phone.sqlite.before = () => Promise.reject(new Error('The disk is full'));
    await tap('Speak 1');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();

    world.phone.sqlite.before = null;
    ['Speak 1', 'Hide 1'].forEach((option) => fireEvent.press(screen.getByText(option)));
    await wait();
    expect(screen.getByText('+20 XP')).toBeOnTheScreen();
    expect(await world.rows('attempts')).toHaveLength(1);
});

test('outside the player, progress ticks and repeats draw nothing', async () => {
    await open({ os: 'ios' }, async () => {
        await world.play('rain');
        world.playback.timer.set(90);
    });
    await tap('More', 'Audio Rooms');
    await wait(SECOND);
    commits = 0;
    await wait(45 * MINUTE);
    expect([commits, world.phone.player.repeats]).toEqual([0, 1]);
});

test('breathing keeps to the clock when ticks come late, and pauses while the app is away', async () => {
    await open({}, () => world.dispatch(changeSettings({ cycles: 20 })));
    const { state } = world.phone.system;
    const lateTicks = async (seconds) => {
        for (let tick = 0; tick < seconds * 4; tick++) {
            jest.setSystemTime(Date.now() + 150);
            await wait(100);
        }
    };
    await tap('Practices', 'Box breathing', 'Begin');
    await lateTicks(161);
    await setSystem({ phase: 'background' });
    await wait(30 * SECOND);
    await setSystem({ phase: 'active' });
    expect([state.awake, state.haptics.length]).toEqual([false, 41]);

    await tap('Resume');
    await lateTicks(158.75);
    expect([state.awake, await world.rows('practices')]).toEqual([true, []]);
    await lateTicks(0.5);
    expect(await world.rows('practices')).toMatchObject([{ durationSec: 320, xpAwarded: 5 }]);
    expect([state.awake, state.haptics.length, new Set(state.haptics).size]).toEqual([false, 80, 3]);
});

test('the shuffle ends at its own deadline, and leaves a room playing', async () => {
    await open({}, () => world.play('rain'));
    await tap('Practices', 'Cognitive shuffle', 'Begin', '10 min', /^Start/);
    expect(world.phone.system.state.awake).toBe(true);
    await wait(11 * MINUTE);
    expect(await world.rows('practices')).toMatchObject([{ type: 'shuffle', durationSec: 600 }]);
    expect([world.phone.system.state.awake, world.phone.player.isSounding()]).toEqual([false, true]);
});

test('a practice that is simply left is logged, and lets the screen sleep', async () => {
    await open();
    await tap('Practices', 'Box breathing', 'Begin');
    await wait(70 * SECOND);
    screen.unmount();
    await wait();
    expect([world.phone.system.state.awake, world.state.progress.xp]).toEqual([false, 5]);
});

test('a shuffle ended by locking the phone is logged at the next start', async () => {
    await open();
    await tap('Practices', 'Cognitive shuffle', 'Begin', /^Start/);
    await wait(70 * SECOND);
    await setSystem({ phase: 'background' });
    await wait();
    await world.start();
    expect(await world.rows('practices')).toMatchObject([{ type: 'shuffle', durationSec: 70 }]);
});

test('a lesson without its video says so, and can be completed', async () => {
    await open({}, () => world.setClock('2027-01-05T09:00'));
    await tap('Academy', 'Today · Lesson 2', 'Mark complete');
    expect(screen.getByText(/has no video yet/)).toBeOnTheScreen();
    expect(world.state.progress.xp).toBe(20);
});

test.each([
    ['pass', true],
    ['noPasscode', true],
    ['cancel', false],
    ['error', false]
])('when the identity check gives "%s", the journal opening is %s', async (identity, opens) => {
    await open({}, async () => {
        await world.dispatch(saveEntry({ id: 'e', title: 'Secret', body: '', mood: null, prompt: null }));
        await world.dispatch(updateProfile({ appLock: 1 }));
    });
    await setSystem({ identity });
    await tap('More', 'Journal');
    await wait(SECOND);
    expect(Boolean(screen.queryByText('Secret', { includeHiddenElements: true }))).toBe(opens);
    expect(Boolean(screen.queryByText(/has no passcode/))).toBe(identity === 'noPasscode');
});

test('the lock cannot be turned on without a passcode', async () => {
    await open();
    await setSystem({ identity: 'noPasscode' });
    await tap('Profile', 'Journal lock');
    expect(screen.getByText('Set a passcode on this phone first.')).toBeOnTheScreen();
    expect(world.state.profile.appLock).toBe(false);
});

test('crisis words bring the local line at once and offline, and it stays beside the fixed line', async () => {
    await open({ locale: 'fr-FR' }, () => world.setOnline(false));
    await tap('Plus', 'Mentor');
    fireEvent.changeText(screen.getByLabelText('Votre question'), 'J’ai envie de me suicider');
    await tap('Envoyer', '3114');
    expect(world.phone.system.state.opened).toEqual(['tel:3114']);

    world.network.fault = 'refuse';
    await setSystem({ online: true });
    await wait(SECOND);
    expect(screen.getByText(/ne peut pas répondre/)).toBeOnTheScreen();
    expect(screen.getByText(/services d’urgence/)).toBeOnTheScreen();
});
