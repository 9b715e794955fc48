import { mediaOf } from '@headland/contract';

import { SECOND } from 'Constants/Time';
import { selectDownloadState } from 'Data/Live/Downloads';
import { isRunning, playerChanged, selectTimer } from 'Data/Live/Player';
import { selectPhase } from 'Data/Live/Session';
import { SleepTimer } from '../SleepTimer';
import { Worker } from '../Worker';
import { Deck } from './Deck';
import { Recovery } from './Recovery';
import { Volume } from './Volume';

/** Keeps one item sounding for as long as it is wanted: through repeats and failures, until the timer says stop. */
export class Sound extends Worker {
    /** When the system, and not the person, last paused the player. */
    systemPauseAt = null;

    /** @param {{ sources, onHeard: (seconds: number) => void, onEnded, onLost: (final: boolean) => boolean }} owner */
    constructor(services, owner) {
        super(services);
        const { sources } = owner;
        Object.assign(this, { owner, sources });
        this.timer = this.adopt(new SleepTimer(services, () => this.timeUp()));
        this.volume = new Volume(this.device, () => this.select(selectPhase) === 'active');
        this.recovery = new Recovery({
            onSlow: () => this.show('buffering'),
            onStall: (status) => this.onStall(status)
        });
        this.deck = new Deck(this.device, this.volume, {
            sourceOf: (item) => sources.open(item),
            metadataOf: (item) => sources.metadata(item),
            fadeLevel: () => this.timer.level,
            onStatus: (status) => this.onStatus(status)
        });
    }

    start() {
        const describe = () => this.deck.describe();
        this.watch(selectPhase, () => this.volume.ramp && this.volume.step());
        this.watch(selectTimer, () => this.fade());
        this.watch(selectTimer, describe);
        this.watch(({ downloads, player }) => downloads.saved[player.item?.coverPath], describe);
        this.watch(
            ({ downloads, player }) => downloads.saved[player.item?.audioPath],
            () => this.reviewSource()
        );
        this.watch(
            ({ downloads }) => downloads.longLoopBytes,
            () => this.reviewSource()
        );
    }

    get state() {
        return this.store.getState().player;
    }

    get running() {
        return isRunning(this.state.status);
    }

    /** Makes an item the current one, or none. Unless `wanted`, it waits there paused. */
    cue(item, { position = 0, wanted = true, seamless = false } = {}) {
        this.dispatch(playerChanged({ item, position }));
        return this.wish(wanted, item && { item, position, seamless });
    }

    play() {
        this.recovery.reset();
        return this.deck.isCurrent ? this.wish(true) : this.reload();
    }

    pause() {
        return this.wish(false);
    }

    seek(position) {
        if (!this.deck.isCurrent) {
            return this.cue(this.state.item, { position, wanted: this.running });
        }
        this.dispatch(playerChanged({ position }));
        return this.deck.adjust((player) => player.seek(position));
    }

    wish(wanted, cue = this.deck.cue) {
        const carriesOn = this.state.status === 'playing' && (cue === this.deck.cue || cue?.seamless);
        this.systemPauseAt = null;
        this.recovery.rest();
        if (!wanted) {
            this.show('paused');
        } else {
            this.show(carriesOn ? 'playing' : 'buffering');
            this.recovery.expect('buffering');
        }
        return this.track(this.deck.wish(wanted, cue));
    }

    reload() {
        const { item, position } = this.state;
        return this.cue(item, { position: position % item.durationSec });
    }

    show(status) {
        this.dispatch(playerChanged({ status }));
    }

    timeUp() {
        const silenced = this.running;
        // The pause is asked for first, so that the end of the fade cannot bring the volume back.
        this.pause();
        this.timer.expire(silenced);
    }

    fade() {
        if (this.deck.wanted && this.deck.started) {
            this.volume.follow(this.timer.level);
        }
    }

    onProgress(position) {
        const step = position - this.state.position;
        if (this.timer.check() || !this.deck.isCurrent || !this.deck.wanted || this.recovery.status !== 'playing') {
            return;
        }
        this.fade();
        if (step !== 0) {
            this.recovery.progressed();
            this.dispatch(playerChanged({ position, status: 'playing' }));
            this.owner.onHeard(step);
        }
        if (step < 0) {
            // Going round, Android shows again what the track was loaded with.
            this.deck.describe();
            this.sources.saveAgain(this.state.item);
        }
    }

    onStatus(status) {
        if (status === 'paused') {
            this.recovery.rest();
            if (this.running) {
                this.systemPauseAt = this.device.now();
                this.show('paused');
            }
        } else if (this.deck.wanted && !this.timer.check()) {
            if (status === 'ended') {
                this.onEnded();
            } else if (status === 'error') {
                this.onFailure();
            } else {
                this.onRunning(status);
            }
        }
    }

    onRunning(status) {
        this.recovery.expect(status);
        if (status === 'playing') {
            this.show(status);
            this.fade();
            this.volume.easeIn();
            this.reviewSource();
        } else if (!this.deck.loaded.source.loop) {
            // A loop may only be going round; Recovery says so if it takes long.
            this.show('buffering');
        }
    }

    onEnded() {
        if (this.deck.loaded.source.loop) {
            this.cue(this.state.item, { seamless: true });
        } else {
            this.owner.onEnded();
        }
    }

    onStall(status) {
        if (status === 'wrapping') {
            this.onEnded();
        } else if (status === 'playing' && this.device.os === 'android') {
            // During a call Android holds the sound back but still says Playing. Progress returns when it lets go.
            this.show('paused');
        } else {
            this.onFailure();
        }
    }

    onFailure() {
        const { item } = this.state;
        this.show('buffering');
        this.track(this.sources.distrust(item, this.deck.loaded?.source));
        if (this.owner.onLost(false)) {
            return;
        }
        // On a link too slow to stream, the download will bring the sound.
        const endless = this.select(selectDownloadState, mediaOf(item, 'audio')) === 'running';
        if (!this.recovery.retry(() => this.timer.check() || this.reload(), { endless }) && !this.owner.onLost(true)) {
            this.cue(item, { position: this.state.position, wanted: false });
            this.show('failed');
        }
    }

    /** Moves to a better file: a loop at its next wrap, and a stream that is stuck at once. */
    reviewSource() {
        const { item, status } = this.state;
        const source = this.deck.loaded?.source;
        if (!item || !source) {
            return;
        }
        const best = this.sources.best(item);
        if (status === 'buffering' && source.itemId === item.id && source.kind === 'stream' && best.kind !== 'stream') {
            this.reload();
        } else if (this.deck.isCurrent && source.loop) {
            this.deck.adjust((player) => player.setLoop(best.url === source.url));
            if (status === 'playing') {
                this.sources.lengthen(item);
            }
        }
    }

    /** Whether sound was running, or had been until the system paused it a moment ago. */
    get wasJustRunning() {
        return (
            this.running || (this.systemPauseAt !== null && Math.abs(this.device.now() - this.systemPauseAt) < SECOND)
        );
    }
}
