import { Mutex } from 'async-mutex';

import { downloadsFound } from 'Data/Live/Downloads';
import { SPARE_BYTES } from '../Downloads/Shelf';
import { Worker } from '../Worker';

const FOLDER = 'loop';
const PART = `${FOLDER}/next.part`;
const LENGTH_SEC = 30 * 60;

const selectSavedFiles = (state) => state.downloads.saved;

/**
 * iOS leaves a gap each time a track repeats. An ADTS file can be joined to itself, so the saved loop is written out
 * to half an hour or more. One such file is kept, for the loop played last.
 */
export class LongLoop extends Worker {
    queue = new Mutex();
    kept = null;
    unusable = new Set();

    async start() {
        for (const { name, bytes } of await this.device.files.openFolder(FOLDER)) {
            const found = { version: name.split('.')[0], file: `${FOLDER}/${name}`, bytes };
            await (this.hasOriginal(found) ? this.keep(found) : this.device.files.remove(found.file));
        }
        this.watch(selectSavedFiles, () => this.tidy());
    }

    /** The long file of a saved loop, if it has one. */
    of(saved) {
        return this.kept?.version === saved.version ? this.kept : null;
    }

    /** Resolves when the long file is there, or could not be made; then the plain loop goes on. */
    build(saved, durationSec) {
        this.latest = saved.version;
        const work = () =>
            this.write(saved, Math.floor(LENGTH_SEC / durationSec) + 1).catch(() => this.unusable.add(saved.version));
        return this.track(this.queue.runExclusive(work));
    }

    /** Gives up on a long file that would not play. */
    async reject() {
        this.unusable.add(this.kept?.version);
        await this.keep(null);
    }

    async write(saved, copies) {
        const { files } = this.device;
        const long = { version: saved.version, file: `${FOLDER}/${saved.version}.aac`, bytes: saved.bytes * copies };
        const needed = () => this.latest === saved.version && !this.signal.aborted;
        if (!needed() || this.of(saved) || this.unusable.has(saved.version) || !saved.file.endsWith('.aac')) {
            return;
        }
        await this.keep(null);
        if ((await files.freeBytes()) < long.bytes + SPARE_BYTES) {
            return;
        }
        try {
            for (let copy = 0; copy < copies && needed(); copy++) {
                await files.append(saved.file, saved.bytes, PART);
            }
            if (needed() && (await files.size(PART)) === long.bytes) {
                await files.move(PART, long.file);
                await this.keep(long);
                await this.tidy();
            }
        } finally {
            await files.remove(PART);
        }
    }

    hasOriginal(long) {
        return Object.values(this.select(selectSavedFiles)).some(({ version }) => version === long.version);
    }

    async tidy() {
        if (this.kept && !this.hasOriginal(this.kept)) {
            await this.keep(null);
        }
    }

    async keep(long) {
        const earlier = this.kept;
        this.kept = long;
        this.dispatch(downloadsFound({ longLoopBytes: long?.bytes ?? 0 }));
        if (earlier) {
            // One that cannot be removed now is cleared at the next start.
            await this.device.files.remove(earlier.file).catch(() => {});
        }
    }
}
