import { createBle } from './Ble';
import { createFiles } from './Files';
import { createNotifee } from './Notifee';
import { createSqlite } from './Sqlite';
import { createSystem } from './System';
import { createTrackPlayer } from './TrackPlayer';

/**
 * A make-believe phone: the `libraries` to hand to a Runtime, and the controls of each. The preview and the tests
 * differ only in what they pass here.
 * @param {object} world
 * @param {'ios' | 'android'} world.os
 * @param {{ get, set, setMany, del }} world.disk Where everything is kept between starts.
 * @param {(files: object) => object} world.createViews The stand-ins that are components.
 */
export async function createPhone({ os, locale, disk, SQL, now, axios, fetch, backendUrl, createEngine, createViews }) {
    const system = createSystem({ os, disk, locale });
    const files = await createFiles({ os, disk, fetch });
    const sqlite = createSqlite({ os, disk, SQL, files });
    const player = createTrackPlayer({ os, system, createEngine: (on) => createEngine(on, files) });
    const notifications = createNotifee(now);
    const stone = createBle();

    const libraries = {
        ...system.libraries,
        ...stone.libraries,
        ...createViews(files),
        SQLite: sqlite.library,
        axios,
        backendUrl,
        fs: files.library,
        notifee: notifications.library,
        now,
        trackPlayer: player.library
    };
    return { libraries, disk, system, files, sqlite, player, notifications, stone };
}
