import { Mutex } from 'async-mutex';

import { createDevice } from 'Device';
import { createTranslator } from 'Managers/Language';
import { launch, wipe } from './Launch';

/** The app apart from its screens. An entry point makes one from its libraries, and it starts at once. */
export class Runtime {
    /** `{}` while starting, then `{ services }` or `{ error, erasing, retry }`. */
    state = {};
    listeners = new Set();
    queue = new Mutex();
    services = null;

    constructor(libraries) {
        this.device = createDevice(libraries);
        this.i18n = createTranslator(this.device.locale);
        this.restart();
    }

    getState = () => this.state;

    subscribe = (listener) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    /**
     * The track player's background task. Start-up subscribes to the lock screen's buttons; the task then stays
     * pending, because Android runs JavaScript timers only while it lives.
     */
    playbackService = async () => {
        await this.queue.waitForUnlock();
        await new Promise(() => {});
    };

    eraseAll = () => this.restart(wipe);

    /** Closes whatever runs, does `between`, and launches afresh. */
    restart(between) {
        const { device, i18n, eraseAll } = this;
        return this.queue.runExclusive(async () => {
            this.setState({});
            try {
                await this.services?.close();
                await between?.(device);
                this.services = await launch({ device, i18n, eraseAll });
                this.setState({ services: this.services });
            } catch (error) {
                this.setState({ error, erasing: between === wipe, retry: () => this.restart(between) });
            }
        });
    }

    setState(state) {
        this.state = state;
        this.listeners.forEach((listener) => listener());
    }
}
