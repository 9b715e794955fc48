import { createAppState } from './AppState';
import { createBackend } from './Backend';
import { createBiometrics } from './Biometrics';
import { createBluetooth } from './Bluetooth';
import { createFiles } from './Files';
import { createHaptics } from './Haptics';
import { createLinks } from './Links';
import { createLocale } from './Locale';
import { createNetwork } from './Network';
import { createNotifications } from './Notifications';
import { createPlayer } from './Player';
import { createSqlite } from './Sqlite';
import { createStorage } from './Storage';

/** Wraps the libraries that an entry point hands in. index.js shows the whole list. */
export function createDevice(libraries) {
    const os = libraries.Platform.OS;
    return {
        os,
        now: libraries.now,
        appState: createAppState(libraries.AppState),
        backend: createBackend(libraries.axios, libraries.backendUrl, libraries.now),
        biometrics: createBiometrics(libraries.Biometrics),
        bluetooth: createBluetooth(libraries.ble, libraries),
        files: createFiles(libraries.fs),
        haptics: createHaptics(libraries.haptics),
        keepAwake: libraries.keepAwake,
        links: createLinks(libraries.Linking, os),
        locale: createLocale(libraries.localize),
        network: createNetwork(libraries.NetInfo),
        notifications: createNotifications(libraries.notifee),
        player: createPlayer(libraries.trackPlayer, os),
        sqlite: createSqlite(libraries.SQLite, libraries.fs, os),
        storage: createStorage(libraries.AsyncStorage),
        views: { DateTimePicker: libraries.DateTimePicker, Image: libraries.Image, Video: libraries.Video }
    };
}
