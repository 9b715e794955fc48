import { Mutex, Semaphore } from 'async-mutex';

import {
    downloadsFound,
    isPicture,
    jobChanged,
    savedChanged,
    selectDownloadState,
    selectJob,
    selectSaved
} from 'Data/Live/Downloads';
import { selectOnline, showToast } from 'Data/Live/Session';
import { Worker } from '../Worker';
import { Shelf } from './Shelf';

/** Saves tracks, guides, videos and pictures. Pictures have a queue of their own, and fail silently. */
export class Downloads extends Worker {
    shelf = new Shelf(this.device);
    queues = { large: new Mutex(), pictures: new Semaphore(2) };
    running = new Map();
    failed = new Map();

    async start() {
        this.dispatch(downloadsFound({ saved: await this.shelf.list() }));
        this.when(selectOnline, () => this.retry());
        this.onStop(() => [...this.running.keys()].forEach((path) => this.cancel({ path })));
    }

    /**
     * Queues a file, unless this version is saved or on its way. An earlier version stays until the new one is whole.
     * A `quiet` download is one that nobody asked for, so a lost connection shows no toast.
     */
    async save(media, { quiet = false } = {}) {
        if (this.signal.aborted || ['saved', 'running'].includes(this.select(selectDownloadState, media))) {
            return;
        }
        const job = new AbortController();
        this.running.set(media.path, job);
        this.failed.delete(media.path);
        this.setJob(media, { percent: 0 });
        const queue = isPicture(media.path) ? this.queues.pictures : this.queues.large;
        await this.track(queue.runExclusive(() => job.signal.aborted || this.run(media, job.signal, quiet)));
    }

    /** Tries every failed download again. */
    retry() {
        return Promise.all([...this.failed.values()].map(({ media, quiet }) => this.save(media, { quiet })));
    }

    cancel(media) {
        this.running.get(media.path)?.abort();
        this.running.delete(media.path);
        this.failed.delete(media.path);
        this.setJob(media, null);
    }

    async remove(media) {
        this.cancel(media);
        await this.replace(media, null).catch(() => this.dispatch(showToast('removeFailed')));
    }

    removeAll() {
        const { saved, jobs } = this.select((state) => state.downloads);
        const paths = Object.keys({ ...saved, ...jobs }).filter((path) => !isPicture(path));
        return Promise.all(paths.map((path) => this.remove({ path })));
    }

    /** The saved copy, if it is still there and, when `thorough`, still matches its hash. Otherwise it is forgotten. */
    async locate(media, { thorough = false } = {}) {
        const saved = this.select(selectSaved, media);
        if (!saved) {
            return null;
        }
        const check = thorough ? this.shelf.isIntact(saved) : this.device.files.exists(saved.file);
        if (await check.catch(() => false)) {
            return saved;
        }
        // A newer version may have taken its place meanwhile.
        if (this.select(selectSaved, media) === saved) {
            await this.remove(media);
            if (!isPicture(media.path)) {
                this.dispatch(showToast('fileLost'));
            }
        }
        return this.select(selectSaved, media) ?? null;
    }

    async run(media, signal, quiet) {
        const onProgress = (bytes) => {
            const percent = Math.min(99, Math.floor((100 * bytes) / media.bytes));
            if (!signal.aborted && percent > this.select(selectJob, media)?.percent) {
                this.setJob(media, { percent });
            }
        };
        try {
            const saved = await this.shelf.fetch(media, { signal, onProgress });
            if (signal.aborted) {
                return await this.device.files.remove(saved.file);
            }
            const replacing = this.replace(media, saved);
            this.cancel(media);
            await replacing;
        } catch (error) {
            if (!signal.aborted) {
                this.fail(media, error.reason ?? 'connection', quiet);
            }
        }
    }

    fail(media, failure, quiet) {
        this.running.delete(media.path);
        this.failed.set(media.path, { media, quiet });
        this.setJob(media, { failure });
        if (!isPicture(media.path) && !(quiet && failure === 'connection')) {
            this.dispatch(showToast(`download.${failure}`, { worker: 'downloads' }));
        }
    }

    async replace(media, value) {
        const earlier = this.select(selectSaved, media);
        this.dispatch(savedChanged({ path: media.path, value }));
        if (earlier && earlier.file !== value?.file) {
            await this.device.files.remove(earlier.file);
        }
    }

    setJob({ path }, value) {
        this.dispatch(jobChanged({ path, value }));
    }
}
