/* eslint-env jest */
import { mediaOf } from '@headland/contract';
import initSqlJs from 'sql.js/dist/sql-wasm.js';

import { Runtime } from 'App/Runtime';
import { answerScenario } from 'Data/User/Attempts';
import { createProfile } from 'Data/User/Profile';
import { createPhone } from '../StandIns';
import { createCatalogue } from './Catalogue';
import { createEngine } from './Engine';
import { BACKEND_URL, createNetwork } from './Network';

export const PHONES = ['ios', 'android'];

const sqlJs = initSqlJs();

function createDisk(values) {
    return {
        values,
        get: async (key) => values.get(key),
        set: async (key, value) => values.set(key, value),
        setMany: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
        del: async (key) => values.delete(key)
    };
}

/** The whole app without screens, on a stand-in phone and Jest's clock. Its services are properties of the world. */
class World {
    advance = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

    /** Sets the phone's clock to a local time, and lets the app notice. */
    async setClock(localTime) {
        jest.setSystemTime(new Date(localTime).getTime() - 1000);
        await this.advance(1000);
    }

    /** Starts the app on what the disk holds. Whatever ran before is gone, as when the system ends an app. */
    async start(prepare) {
        const now = Date.now();
        jest.clearAllTimers();
        jest.setSystemTime(now);
        const online = this.phone?.system.state.online ?? true;
        this.phone = await createPhone({
            ...this.options,
            ...this.network,
            disk: createDisk(new Map(this.phone?.disk.values ?? this.options.stored)),
            SQL: await sqlJs,
            now: () => Date.now(),
            backendUrl: BACKEND_URL,
            createEngine: (on, files) => createEngine(this, on, files),
            createViews: () => ({ DateTimePicker: 'DateTimePicker', Image: 'Picture', Video: 'Video' })
        });
        this.phone.system.set({ online });
        await prepare?.(this.phone);
        this.runtime = new Runtime(this.phone.libraries);
        this.runtime.subscribe(() => Object.assign(this, this.runtime.state.services));
        await this.advance(300);
    }

    /** Lets time pass until a promise settles. */
    async finish(promise) {
        let settled = false;
        const result = Promise.resolve(promise).finally(() => (settled = true));
        for (let step = 0; !settled; step++) {
            expect(step).toBeLessThan(5000);
            await this.advance(step && 50);
        }
        return result;
    }

    get state() {
        return this.store.getState();
    }

    dispatch = (action) => this.store.dispatch(action);
    select = (selector, ...args) => selector(this.state, ...args);
    rows = (table, database = 'progress') => this.db[database].read(`SELECT * FROM ${table}`);
    item = (id) =>
        Object.values(this.catalogue.packs)
            .flatMap(Object.values)
            .flat()
            .find((one) => one.id === id);
    audio = (id) => mediaOf(this.item(id), 'audio');
    download = (id) => this.finish(this.downloads.save(this.audio(id)));

    answer(id, kind = 'reason') {
        const scenario = this.item(id);
        return this.dispatch(
            answerScenario(
                scenario,
                scenario.options.find((option) => option.kind === kind)
            )
        );
    }

    async play(id) {
        this.playback.play(this.item(id));
        await this.advance(2000);
    }

    setOnline(online) {
        this.network.fault = online ? null : 'offline';
        this.phone.system.set({ online });
    }
}

/** A running app, onboarded unless `fresh`. `prepare(phone, world)` runs before it starts. */
export async function createWorld({ at = '2027-01-04T09:00', fresh = false, prepare, scenarios, ...options } = {}) {
    jest.useRealTimers();
    await sqlJs;
    jest.useFakeTimers({ now: new Date(at), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    const world = new World();
    world.options = { os: 'android', locale: 'en-GB', ...options };
    world.catalogue = createCatalogue({ scenarios });
    world.network = createNetwork(world.catalogue);
    await world.start((phone) => prepare?.(phone, world));
    if (!fresh) {
        await world.dispatch(createProfile({ displayName: null, birthDate: '1987-06-15' }));
    }
    return world;
}
