import { Mutex } from 'async-mutex';

import { SECOND } from 'Constants/Time';
import { saveStoneStep, selectStone, setPaired, stoneChanged } from 'Data/User/Stone';
import { createStoneReader, encodeCursor } from 'Rules/Stone';
import { Failure } from 'Utils/Failure';
import { Worker } from './Worker';

const SILENCE_MS = 10 * SECOND;

/** Finds, pairs and syncs the stone. */
export class StoneSync extends Worker {
    scan() {
        return this.perform('scanning', async () =>
            this.dispatch(stoneChanged({ found: await this.device.bluetooth.scan() }))
        );
    }

    async pair(stone) {
        if (await this.dispatch(setPaired(stone))) {
            await this.sync();
        }
    }

    unpair() {
        return this.select(selectStone).activity ? null : this.dispatch(setPaired(null));
    }

    sync() {
        return this.perform('syncing', () => this.receive(this.select(selectStone).paired));
    }

    async perform(activity, work) {
        if (this.select(selectStone).activity) {
            return;
        }
        this.dispatch(stoneChanged({ activity, found: [], imported: null, failure: null }));
        try {
            await this.device.bluetooth.prepare();
            await work();
        } catch (error) {
            this.dispatch(stoneChanged({ failure: error instanceof Failure ? error.reason : 'lost' }));
        }
        this.dispatch(stoneChanged({ activity: null }));
    }

    /** Saves packets in the order they came. A break in the link waits its turn, so what came before it is kept. */
    async receive({ id, lastRecordTs }) {
        const read = createStoneReader(lastRecordTs, Math.floor(this.device.now() / SECOND));
        const inbox = new Mutex();
        let outcome = null;
        let silence;
        let end;
        const ended = new Promise((resolve) => (end = (result) => resolve((outcome ??= result))));

        const inTurn = (step) => inbox.runExclusive(() => outcome ?? step().catch((error) => end({ error })));
        const onLost = () => inTurn(() => Promise.reject(new Failure('lost')));
        const expectPacket = () => {
            clearTimeout(silence);
            silence = setTimeout(onLost, SILENCE_MS);
        };
        const onPacket = (bytes) => {
            expectPacket();
            inTurn(async () => (await this.save(read(bytes))).done && end({}));
        };

        const hangUp = await this.device.bluetooth.request(id, encodeCursor(lastRecordTs), { onPacket, onLost });
        expectPacket();
        const { error } = await ended;
        await hangUp();
        clearTimeout(silence);
        if (error) {
            throw error;
        }
    }

    async save(step) {
        const saved = await this.dispatch(saveStoneStep(step));
        if (!saved) {
            throw new Failure('lost');
        }
        this.dispatch(stoneChanged({ imported: this.select(selectStone).imported + Number(saved.imported) }));
        return step;
    }
}
