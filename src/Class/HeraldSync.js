import { heraldChanged, selectHerald } from 'Data/App/Herald';
import { selectOnline, selectToday, showToast } from 'Data/Live/Session';
import { selectJournalOpen } from 'Data/User/Journal';
import { Worker } from './Worker';

const FOLDER = 'herald';
const DAYS_KEPT = 60;

const fileOf = (day) => `${FOLDER}/${day}.json`;

/** Fetches today's stories when the Herald is open, and keeps the last sixty editions. */
export class HeraldSync extends Worker {
    opened = null;

    async retry() {
        if (!this.select(selectJournalOpen)) {
            await this.track(this.refresh(this.select(selectToday)));
        }
    }

    async refresh(day) {
        this.dispatch(heraldChanged({ sync: 'running' }));
        try {
            await (this.opened ??= this.openCache());
            const stories = await this.device.backend.herald(day, this.signal);
            this.add({ [day]: stories });
            await this.device.files.writeJson(fileOf(day), stories);
            this.dispatch(heraldChanged({ sync: 'done' }));
        } catch {
            this.dispatch(heraldChanged({ sync: 'failed' }));
            if (this.select(selectOnline)) {
                this.dispatch(showToast('heraldFailed', { worker: 'herald' }));
            }
        }
    }

    async openCache() {
        const { files } = this.device;
        const listing = await files.openFolder(FOLDER).catch(() => []);
        const days = listing
            .map(({ name }) => name.slice(0, 10))
            .sort()
            .reverse();
        const read = async (day) => [day, await files.readJson(fileOf(day)).catch(() => [])];
        this.add(Object.fromEntries(await Promise.all(days.slice(0, DAYS_KEPT).map(read))));
        await Promise.allSettled(days.slice(DAYS_KEPT).map((day) => files.remove(fileOf(day))));
    }

    add(editions) {
        this.dispatch(heraldChanged({ editions: { ...this.select(selectHerald).editions, ...editions } }));
    }
}
