import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createCatalogue, sha256 } from '../../dev/Testing/Catalogue';
import { createFilesModule, createSqliteModule } from './Disk';
import { createPlayerModule } from './Player';

export const BACKEND_URL = 'https://backend.test/api';

const EMITTER = { addListener() {}, removeListeners() {} };
const SCREEN = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } };

/** Jest resolves every file as iOS would. These are the ones whose Android twins matter on the way to a first play. */
function resolveAsAndroid() {
    const picker = path.dirname(require.resolve('@react-native-community/datetimepicker'));
    const twins = readdirSync(picker)
        .filter((file) => file.endsWith('.android.js'))
        .map((file) => path.join(picker, path.basename(file, '.android.js')));
    for (const file of [path.join(require.resolve('react-native'), '../Libraries/Utilities/Platform'), ...twins]) {
        jest.doMock(file, () => jest.requireActual(`${file}.android`), { virtual: !existsSync(`${file}.js`) });
    }
}

/** What the backend answers, by path. */
function createAnswers() {
    const { packs, media } = createCatalogue();
    const listed = Object.entries(packs).flatMap(([kind, named]) =>
        Object.keys(named).map((name) => ({ kind, name, hash: sha256(kind + name), url: `/content/${kind}/${name}` }))
    );
    return new Map([
        ['/content/manifest', JSON.stringify({ version: sha256('manifest'), packs: listed })],
        ...listed.map(({ kind, name, url }) => [url, JSON.stringify(packs[kind][name])]),
        ...media
    ]);
}

function createStorageModule() {
    const values = new Map();
    const merge = ([key, value]) => [
        key,
        JSON.stringify({ ...JSON.parse(values.get(key) ?? '{}'), ...JSON.parse(value) })
    ];
    const multiSet = (pairs, done) => done(pairs.forEach((pair) => values.set(...pair)));
    return {
        multiSet,
        multiMerge: (pairs, done) => multiSet(pairs.map(merge), done),
        multiGet: (keys, done) =>
            done(
                null,
                keys.map((key) => [key, values.get(key)])
            ),
        multiRemove: (keys, done) => done(keys.forEach((key) => values.delete(key))),
        getAllKeys: (done) => done(null, [...values.keys()])
    };
}

/** Starts a fresh JavaScript world for one phone, in which only the native side of each library is stubbed. */
export function installNativeModules(os, SQL) {
    if (os === 'android') {
        resolveAsAndroid();
    }
    jest.resetModules();
    // Metro turns a font into the number of an asset.
    jest.doMock(
        '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
        () => 1
    );
    const { DeviceEventEmitter, NativeModules } = require('react-native');
    const emit = (event, body) => setImmediate(() => DeviceEventEmitter.emit(event, body));
    const [disk, reminders, requests, answers] = [new Map(), new Map(), [], createAnswers()];
    const serve = (url) => {
        requests.push(url);
        return answers.get(url.replace(BACKEND_URL, '').split('?')[0]);
    };
    const dialog = () => ({ open: jest.fn(), dismiss: async () => true });

    const modules = Object.assign(NativeModules, {
        BlePlx: {
            ...EMITTER,
            StateChangeEvent: 'StateChangeEvent',
            createClient: jest.fn(),
            state: async () => 'PoweredOff'
        },
        Networking: {
            ...EMITTER,
            abortRequest() {},
            sendRequest({ url }, onStart) {
                const [body, id] = [serve(url), requests.length];
                onStart(id);
                emit('didReceiveNetworkResponse', [id, body ? 200 : 404, {}, url]);
                emit('didReceiveNetworkData', [id, body ?? '']);
                emit('didCompleteNetworkResponse', [id, null, false]);
            }
        },
        NotifeeApiModule: {
            ...EMITTER,
            ANDROID_API_LEVEL: 34,
            requestPermission: async () => ({ authorizationStatus: 1 }),
            createChannel: jest.fn(async () => {}),
            getTriggerNotificationIds: async () => [...reminders.keys()],
            createTriggerNotification: async (note, trigger) => reminders.set(note.id, { ...note, trigger }),
            cancelAllNotifications: async () => reminders.clear()
        },
        PermissionsAndroid: {
            requestMultiplePermissions: async (names) => Object.fromEntries(names.map((name) => [name, 'granted']))
        },
        ReactNativeBiometrics: {
            isSensorAvailable: async () => ({ available: true }),
            simplePrompt: jest.fn(async () => ({ success: true }))
        },
        ReactNativeFs: createFilesModule(os, disk, serve),
        ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
        RNCAsyncStorage: createStorageModule(),
        RNCConfigModule: { getConfig: () => ({ config: { BACKEND_URL } }) },
        RNCDatePicker: dialog(),
        RNCTimePicker: dialog(),
        RNCMaterialDatePicker: dialog(),
        RNCMaterialTimePicker: dialog(),
        RNCNetInfo: { ...EMITTER, configure() {}, getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
        RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: SCREEN }) },
        RNHapticFeedback: { trigger: jest.fn() },
        RNLocalize: {
            getLocales: () => [{ languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false }],
            getCountry: () => 'GB',
            uses24HourClock: () => true
        },
        SQLite: createSqliteModule(os, disk, SQL),
        TrackPlayerModule: createPlayerModule(os, emit)
    });
    // React Native's own XMLHttpRequest, URL and AbortController, which have less than Node's.
    // eslint-disable-next-line @react-native/no-deep-imports
    require('react-native/Libraries/Core/setUpXHR');

    return { modules, player: modules.TrackPlayerModule.held, emit, disk, reminders, requests };
}
