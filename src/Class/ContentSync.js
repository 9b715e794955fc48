import { PACK_KINDS } from '@headland/contract';

import { HOUR } from 'Constants/Time';
import { packsArrived, packsWithdrawn, syncChanged } from 'Data/App/Content';
import { PackCache } from 'Data/App/PackCache';
import { hideToast, selectInForeground, selectOnline, selectToast, showToast } from 'Data/Live/Session';
import { selectJournalOpen } from 'Data/User/Journal';
import { Worker } from './Worker';

const FIRST_SCREEN_KINDS = ['scenarios', 'tracks'];
const LATER_KINDS = PACK_KINDS.filter((kind) => !FIRST_SCREEN_KINDS.includes(kind));

/** Opens content from the cache, and refreshes it behind the screen, a pack at a time. */
export class ContentSync extends Worker {
    cache = new PackCache(this.device);
    wanted = false;
    running = false;
    checkedAt = 0;

    async start() {
        await this.cache.open();
        await this.show(FIRST_SCREEN_KINDS);
        this.opened = this.show(LATER_KINDS);

        this.when(selectOnline, () => this.retry());
        this.when(selectInForeground, () => Math.abs(this.device.now() - this.checkedAt) > HOUR && this.retry());
        this.watch(selectJournalOpen, () => this.track(this.work()));
        this.retry();
    }

    async show(kinds) {
        this.dispatch(packsArrived(await this.cache.read(kinds)));
    }

    /** Asks for a refresh. It waits while the journal is open, so that nothing is sent while one writes. */
    retry() {
        this.wanted = true;
        return this.track(this.work());
    }

    get held() {
        return this.signal.aborted || this.select(selectJournalOpen);
    }

    async work() {
        if (this.running) {
            return;
        }
        this.running = true;
        await this.opened;
        while (this.wanted && !this.held) {
            this.wanted = false;
            this.dispatch(syncChanged('running'));
            await this.refresh().catch(() => this.fail());
        }
        this.running = false;
    }

    async refresh() {
        const manifest = await this.device.backend.manifest(this.cache.version, this.signal);
        const changed = (manifest?.packs ?? []).filter(
            (pack) => PACK_KINDS.includes(pack.kind) && !this.cache.has(pack)
        );
        let whole = true;
        for (const pack of changed) {
            if (this.held) {
                this.wanted = true;
                return;
            }
            whole = (await this.fetch(pack)) && whole;
        }
        if (!whole) {
            return this.fail();
        }
        if (manifest) {
            this.dispatch(packsWithdrawn(await this.cache.complete(manifest)));
        }
        this.checkedAt = this.device.now();
        this.dispatch(syncChanged('done'));
        if (this.select(selectToast)?.message === 'refreshFailed') {
            this.dispatch(hideToast());
        }
    }

    /** Resolves with false for a pack that is itself at fault, so that it does not hold up the others. */
    async fetch(pack) {
        try {
            const items = await this.device.backend.pack(pack, this.signal);
            this.dispatch(packsArrived([{ ...pack, items }]));
            await this.cache.keep(pack, items);
            return true;
        } catch (error) {
            if (error.reason === 'invalid') {
                return false;
            }
            throw error;
        }
    }

    fail() {
        this.dispatch(syncChanged('failed'));
        // Offline, the banner has already said why.
        if (this.select(selectOnline)) {
            this.dispatch(showToast('refreshFailed', { worker: 'contentSync' }));
        }
    }
}
