import { ContentSync } from 'Class/ContentSync';
import { Downloads } from 'Class/Downloads';
import { HeraldSync } from 'Class/HeraldSync';
import { JournalLock } from 'Class/JournalLock';
import { MentorOutbox } from 'Class/MentorOutbox';
import { Playback } from 'Class/Playback';
import { Reminders } from 'Class/Reminders';
import { StoneSync } from 'Class/StoneSync';
import { Surroundings } from 'Class/Surroundings';
import { logUnfinished } from 'Data/User/Practices';
import { Database } from 'Managers/Database';
import { DATABASES } from 'Managers/Migrations';
import { createStore } from 'Managers/Store';

/** In starting order: a worker may use those above it. */
const WORKERS = {
    surroundings: Surroundings,
    contentSync: ContentSync,
    downloads: Downloads,
    playback: Playback,
    reminders: Reminders,
    mentor: MentorOutbox,
    herald: HeraldSync,
    journalLock: JournalLock,
    stone: StoneSync
};

/**
 * Opens the databases, fills the store and starts the workers. Nothing here waits for the network.
 * Resolves with the services: `device`, `i18n`, `db`, `store`, each worker by name, and `close`.
 */
export async function launch(shared) {
    const closers = [];
    const close = async () => {
        while (closers.length > 0) {
            await closers.pop()();
        }
    };
    const services = { ...shared, db: {}, close };

    try {
        for (const [name, file] of Object.entries(DATABASES)) {
            services.db[name] = await Database.open(shared.device.sqlite, file);
            closers.push(() => services.db[name].close());
        }
        services.store = await createStore(services);
        await services.store.dispatch(logUnfinished());
        for (const [name, Kind] of Object.entries(WORKERS)) {
            services[name] = new Kind(services);
            closers.push(() => services[name].stop());
            await services[name].start();
        }
        return services;
    } catch (error) {
        await close();
        throw error;
    }
}

/** Removes everything that the app has stored. The services must be closed first. */
export async function wipe({ notifications, sqlite, files, storage }) {
    await notifications.erase();
    // The journal goes before the profile, which holds its lock.
    await sqlite.erase(DATABASES.private);
    await files.erase();
    await storage.erase();
    await sqlite.erase(DATABASES.progress);
}
