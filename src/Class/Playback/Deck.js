import { Mutex } from 'async-mutex';

/**
 * @typedef {object} Cue One loading of an item. A new object always loads again.
 * @property {object} item
 * @property {number} position Where to start, in seconds.
 * @property {boolean} [seamless] It carries on from the sound before it, so it is not eased in.
 */

/** How near either end of a loop a pause is taken for iOS going round, in seconds. */
const WRAP_MARGIN = 0.6;

/**
 * Drives the native player toward the latest wish: a cue, and whether it should sound. Commands run one at a time
 * and each looks at the wish afresh, so under fast taps the last one wins.
 */
export class Deck {
    queue = new Mutex();
    cue = null;
    wanted = false;

    /** What the player holds: `{ cue, source }`. The cue is null once that loading has ended or failed. */
    loaded = null;
    started = false;
    wishes = 0;

    /** @param {{ sourceOf, metadataOf, fadeLevel, onStatus }} owner */
    constructor({ player, os }, volume, owner) {
        Object.assign(this, { player, os, volume, owner });
    }

    get isCurrent() {
        return this.cue !== null && this.loaded?.cue === this.cue;
    }

    wish(wanted, cue = this.cue) {
        Object.assign(this, { wanted, cue });
        const wish = ++this.wishes;
        const superseded = () => wish !== this.wishes;
        return this.command(async () => {
            if (!superseded()) {
                await this.drive(superseded);
                await this.report(superseded);
            }
        }, superseded);
    }

    /** Sends a command about the loaded track, unless another has taken its place by then. */
    adjust(send) {
        const { cue } = this;
        return this.queue.runExclusive(() => this.isCurrent && cue === this.cue && send(this.player)).catch(() => {});
    }

    /** Brings the lock screen up to date, also for a track that has ended or failed. */
    describe() {
        const send = () =>
            this.loaded?.source.itemId === this.cue?.item.id &&
            this.cue &&
            this.player.describe(this.owner.metadataOf(this.cue.item));
        return this.queue.runExclusive(send).catch(() => {});
    }

    /** Asks the player what it is doing, since an event may be older than our last command. */
    refresh(ending) {
        const wish = this.wishes;
        const superseded = () => wish !== this.wishes;
        return this.command(() => this.report(superseded, ending), superseded);
    }

    command(work, superseded) {
        return this.queue.runExclusive(() => work().catch(() => this.finish('error', superseded)));
    }

    async drive(superseded) {
        const { cue, wanted } = this;
        if (this.loaded && (!wanted || (this.started && !this.isCurrent))) {
            await this.silence();
        }
        if (!cue && this.loaded) {
            this.loaded = null;
            await this.player.unload();
        }
        if (!wanted || superseded()) {
            return;
        }
        if (!this.isCurrent) {
            const source = await this.owner.sourceOf(cue.item);
            await this.player.load({ ...source, metadata: this.owner.metadataOf(cue.item), position: cue.position });
            this.loaded = { cue, source };
        }
        if (!this.started) {
            await this.volume.prepare(this.owner.fadeLevel(), { eased: !cue.seamless });
            cue.seamless = false;
        }
        if (!superseded()) {
            this.started = true;
            await this.player.play();
        }
    }

    async silence() {
        if (this.started) {
            await this.volume.easeOut();
        }
        this.started = false;
        await this.player.pause();
        await this.volume.restore();
    }

    async report(superseded, ending) {
        if (!this.loaded) {
            return;
        }
        let status = await this.player.status();
        if (status === 'paused' && this.wanted && this.isCurrent && (await this.isAtWrap())) {
            status = 'wrapping';
        }
        // Of a track that has failed, only a pause matters: headphones may be pulled out between two retries.
        if (!this.isCurrent && status !== 'paused') {
            return;
        }
        if (status === 'ended' || status === 'error') {
            // Just after a load, the state may still be that of the track before: wait for the event.
            return status === ending ? this.finish(status, superseded) : undefined;
        }
        if (superseded()) {
            return;
        }
        if (!this.wanted && status !== 'paused') {
            // iOS finishes a repeat even if it was paused in the gap.
            return this.player.pause();
        }
        if (this.wanted && status === 'paused') {
            this.wanted = this.started = false;
            this.volume.restore();
        }
        this.owner.onStatus(status);
    }

    async isAtWrap() {
        const { loop, lengthSec } = this.loaded.source;
        if (!loop || this.os !== 'ios') {
            return false;
        }
        const { position, duration } = await this.player.progress();
        return position === 0 || position > Math.min(duration || lengthSec, lengthSec) - WRAP_MARGIN;
    }

    finish(status, superseded) {
        const concernsCue = this.isCurrent || !superseded();
        this.started = false;
        if (this.loaded) {
            this.loaded.cue = null;
        }
        if (concernsCue && this.cue) {
            this.owner.onStatus(status);
        }
    }
}
