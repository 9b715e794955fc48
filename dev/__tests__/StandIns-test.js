import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { DATABASES } from 'Managers/Migrations';
import { createWorld } from '../Testing/World';

/** Where each library declares its interface, under node_modules. */
const SOURCES = {
    AppState: 'react-native/Libraries/AppState/AppState.d.ts',
    AsyncStorage: '@react-native-async-storage/async-storage/src/types.ts',
    Biometrics: 'react-native-biometrics/index.ts',
    Linking: 'react-native/Libraries/Linking/Linking.d.ts',
    NetInfo: '@react-native-community/netinfo/src/index.ts',
    PermissionsAndroid: 'react-native/Libraries/PermissionsAndroid/PermissionsAndroid.js',
    SQLite: 'react-native-sqlite-storage/lib/sqlite.core.js',
    ble: 'react-native-ble-plx/src/index.d.ts',
    fs: '@dr.pogodin/react-native-fs/src',
    haptics: 'react-native-haptic-feedback/src',
    keepAwake: '@sayem314/react-native-keep-awake/index.native.js',
    localize: 'react-native-localize/src',
    notifee: '@notifee/react-native/dist/types',
    trackPlayer: 'react-native-track-player/src'
};

function read(source) {
    const root = path.join(__dirname, '../../node_modules', source);
    const files = statSync(root).isFile()
        ? ['']
        : readdirSync(root, { recursive: true }).filter((name) => /\.tsx?$/.test(name));
    return files.map((name) => readFileSync(path.join(root, name), 'utf8').replace(/\/\*\*[^]*?\*\//g, '')).join('\n');
}

function namesIn(value) {
    const own = typeof value === 'function' ? value.prototype : value;
    const names =
        own && typeof own === 'object' ? Object.getOwnPropertyNames(own).filter((name) => name !== 'constructor') : [];
    return names.flatMap((name) => [name, ...namesIn(own[name])]).filter((name) => name !== 'default');
}

const undeclared = (names, source) => names.filter((name) => !new RegExp(`\\b${name}\\??\\s*[(:=<{]`).test(source));

let libraries;
beforeAll(async () => {
    ({ libraries } = (await createWorld()).phone);
});

test.each(Object.keys(SOURCES))('the stand-in for %s has only names that the library declares', (name) => {
    expect(namesIn(libraries[name]).length).toBeGreaterThan(0);
    expect(undeclared([...namesIn(libraries[name]), 'invented'], read(SOURCES[name]))).toEqual(['invented']);
});

test('so has an open database', async () => {
    const handle = await new Promise((resolve) => libraries.SQLite.openDatabase(DATABASES.progress, resolve));
    expect(undeclared(namesIn(handle), read(SOURCES.SQLite))).toEqual([]);
});

test('the player’s events and states have the library’s values', () => {
    const { Event, State } = libraries.trackPlayer;
    const source = read(SOURCES.trackPlayer);
    expect(
        Object.entries({ ...Event, ...State }).filter(([name, value]) => !source.includes(`${name} = '${value}'`))
    ).toEqual([]);
});
