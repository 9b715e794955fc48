import initSqlJs from 'sql.js/dist/sql-wasm.js';

import { BACKEND_URL, installNativeModules } from './Native';

const BORN = Date.UTC(1987, 5, 15, 12);
const DATABASES = {
    ios: ['/app/Library/progress.db', '/app/Library/LocalDatabase/private.db'],
    android: ['/app/databases/progress.db', '/app/databases/private.db']
};
const REMINDER = {
    ios: { title: expect.any(String) },
    android: {
        android: { channelId: 'reminders', smallIcon: 'ic_notification' },
        trigger: { alarmManager: { type: 1 } }
    }
};

// Workers change the screens in their own time here, as they do on a phone.
global.IS_REACT_ACT_ENVIRONMENT = false;

// The tests of one phone are the steps of one run, in order. Android comes last, because its files stay in place.
describe.each(['ios', 'android'])('index.js on %s, with the libraries’ own JavaScript', (os) => {
    let phone, screen, fireEvent, waitFor, tasks, complaints;

    const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
    const pressText = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);
    const files = () => [...phone.disk.keys()];

    beforeAll(async () => {
        complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));
        phone = installNativeModules(os, await initSqlJs());
        const testing = require('@testing-library/react-native/pure');
        const { AppRegistry } = require('react-native');
        const registered = jest.spyOn(AppRegistry, 'registerComponent');
        tasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
        testing.configure({ asyncUtilTimeout: 30000 });
        ({ fireEvent, waitFor } = testing);

        require('../index');

        const [, provide] = registered.mock.calls.find(([name]) => name === 'Headland');
        screen = testing.render(require('react').createElement(provide()));
    });

    afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));

    afterAll(async () => {
        const { runtime } = screen.UNSAFE_getByType(require('../App').App).props;
        screen.unmount();
        await runtime.services.close();
    });

    test('opens on onboarding, with each database in its folder', async () => {
        await screen.findByTestId('begin');
        expect(files()).toEqual(expect.arrayContaining(DATABASES[os]));
        expect(tasks.mock.calls.some(([task]) => task === 'TrackPlayer')).toBe(os === 'android');
    });

    test('onboarding saves the date from the system picker and schedules reminders', async () => {
        if (os === 'ios') {
            fireEvent(screen.getByTestId('birth-date'), 'change', { nativeEvent: { timestamp: BORN } });
        } else {
            phone.modules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: BORN });
            await press(/birth/i);
            await screen.findByText(/1987/);
        }
        await press('Begin');

        await screen.findByTestId('daily-scenario');
        expect(phone.modules.SQLite.query('progress.db', 'SELECT birthDate FROM profile')).toEqual([
            { birthDate: '1987-06-15' }
        ]);
        await waitFor(() => expect(phone.reminders.size).toBeGreaterThan(28));
        expect([...phone.reminders.values()][0]).toMatchObject(REMINDER[os]);
    });

    test('content reaches the disk, and nobody but the backend is asked anything', async () => {
        await waitFor(() => expect([...phone.disk.values()].join()).toContain('Teaching 2'));
        expect(phone.requests.filter((url) => !url.startsWith(BACKEND_URL))).toEqual([]);
    });

    test('the first play sets up the player, loops the track and saves it', async () => {
        const { player, modules } = phone;
        await press('More');
        await press(/rooms/i);
        expect(player.setup).toBeNull();
        await press('Play rain');

        await waitFor(() =>
            expect(player).toMatchObject({ playing: true, volume: 1, track: { title: 'rain', repeatAtLoad: 1 } })
        );
        expect(player.setup).toMatchObject({ autoHandleInterruptions: os === 'android' });
        expect(player.options).toMatchObject({ icon: { uri: 'ic_notification' }, progressUpdateEventInterval: 1 });
        expect(player.options.capabilities).toContain(modules.TrackPlayerModule.CAPABILITY_PAUSE);
        expect(player.options.capabilities).not.toContain(undefined);
        await waitFor(() => expect(files()).toContainEqual(expect.stringMatching(/~rain\.aac$/)));
        await press('Back');
        await press('Back');
    });

    test('the lock screen pauses and plays', async () => {
        phone.emit('remote-pause');
        await waitFor(() => expect(phone.player.playing).toBe(false));
        phone.emit('remote-play');
        await waitFor(() => expect(phone.player.playing).toBe(true));
    });

    test('a lesson’s video is mounted once the player is silent', async () => {
        await pressText('Academy');
        await pressText('Teaching 1');
        await press('Play the video');

        const video = await waitFor(() => screen.UNSAFE_getByType('RCTVideo'));
        expect(video.props.src.uri).toContain(`${BACKEND_URL}/media/lessons/001.mp4`);
        expect(phone.player.playing).toBe(false);
        await press('Back');
    });

    test('breathing taps, and keeps the screen lit until it is left', async () => {
        const { ReactNativeKCKeepAwake: screenLight, RNHapticFeedback: haptics } = phone.modules;
        await pressText('Practices');
        await pressText('Box breathing');
        await press('Begin');
        await waitFor(() => expect(haptics.trigger).toHaveBeenCalledWith('impactHeavy', expect.anything()));
        expect(screenLight.activate).toHaveBeenCalled();
        expect(screenLight.deactivate).not.toHaveBeenCalled();

        await press(/^(Back|Close)$/);
        await waitFor(() => expect(screenLight.deactivate).toHaveBeenCalled());
        await press('Back');
    });

    test('Bluetooth is not touched before Pair, and says when it is off', async () => {
        await pressText('Profile');
        expect(phone.modules.BlePlx.createClient).not.toHaveBeenCalled();
        await press('Pair a stone');
        expect(await screen.findByText(/^Bluetooth is off/)).toBeTruthy();
    });

    test('the journal’s lock accepts the passcode too', async () => {
        await press(/Journal lock/, 'switch');
        await screen.findByRole('switch', { name: /Journal lock/, checked: true });
        expect(phone.modules.ReactNativeBiometrics.simplePrompt).toHaveBeenCalledWith(
            expect.objectContaining({ allowDeviceCredentials: true })
        );
    });

    test('Delete all data leaves no track, reminder, download or profile', async () => {
        await press(/Delete all data/);
        await press('Delete everything');

        await screen.findByTestId('begin');
        expect(phone.player).toMatchObject({ playing: false, track: null });
        expect(phone.reminders.size).toBe(0);
        expect(files().filter((file) => file.includes('rain'))).toEqual([]);
    });
});
