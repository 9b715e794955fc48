/** Something long-lived that needs no screen. `stop` undoes whatever was registered, and waits for work in hand. */
export class Worker {
    stopping = new AbortController();
    cleanups = [];
    tasks = new Set();

    constructor({ store, device, db, i18n }) {
        Object.assign(this, { store, device, db, i18n, dispatch: store.dispatch });
    }

    get signal() {
        return this.stopping.signal;
    }

    select(selector, ...args) {
        return selector(this.store.getState(), ...args);
    }

    /** Calls `listener` with each new value of a selector. */
    watch(selector, listener) {
        let last = this.select(selector);
        const check = () => {
            const value = this.select(selector);
            if (value !== last) {
                last = value;
                listener(value);
            }
        };
        this.onStop(this.store.subscribe(check));
    }

    /** Calls `listener` each time a selector becomes true. */
    when(selector, listener) {
        this.watch(selector, (value) => value && listener());
    }

    onStop(cleanup) {
        this.cleanups.push(cleanup);
    }

    /** Marks a promise as work that `stop` must wait for. */
    track(task) {
        this.tasks.add(task);
        return task.finally(() => this.tasks.delete(task));
    }

    /** Makes another worker a part of this one, to be stopped with it. */
    adopt(part) {
        this.onStop(() => this.track(part.stop()));
        return part;
    }

    start() {}

    async stop() {
        this.stopping.abort();
        this.cleanups.splice(0).forEach((cleanup) => cleanup());
        await Promise.allSettled([...this.tasks]);
    }
}
