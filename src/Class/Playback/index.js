import { selectRooms } from 'Data/App/Tracks';
import { selectPlayerItem, selectPosition } from 'Data/Live/Player';
import { showToast } from 'Data/Live/Session';
import { selectSettings } from 'Data/User/Settings';
import { clamp } from 'Utils/Numbers';
import { Worker } from '../Worker';
import { Bookmark } from './Bookmark';
import { GuidedRest } from './GuidedRest';
import { Playlist } from './Playlist';
import { Sound } from './Sound';
import { Sources } from './Sources';

/** Later than this in a lo-fi track, "previous" goes back to its start. */
const RESTART_AFTER_SEC = 3;

/** The one owner of sound. Screens, the lock screen and headsets all call the same commands. See docs/audio.md. */
export class Playback extends Worker {
    playlist = new Playlist();
    borrower = null;

    /** The deck's count of wishes when a call paused it. Any later wish cancels resuming. */
    interruptedAt = null;

    constructor(services) {
        super(services);
        this.onStop(() => this.sound.cue(null, { wanted: false }));
        this.bookmark = this.adopt(new Bookmark(services));
        this.rest = this.adopt(new GuidedRest(services));
        this.sources = this.adopt(new Sources(services));
        this.sound = this.adopt(
            new Sound(services, {
                sources: this.sources,
                onHeard: (seconds) => this.rest.hear(seconds),
                onEnded: () => this.onEnded(),
                onLost: (final) => this.moveToSaved(final)
            })
        );
        this.timer = this.sound.timer;
    }

    async start() {
        await Promise.all([this.sources.start(), this.bookmark.start()]);
        this.sound.start();
        this.rest.start();
        this.returnToRoom();
        this.onStop(
            this.device.player.subscribe({
                change: (ending) => this.sound.deck.refresh(ending),
                progress: (position) => this.sound.onProgress(position),
                play: () => this.play(),
                pause: () => this.pause(),
                stop: () => this.dismiss(),
                next: () => this.next(),
                previous: () => this.previous(),
                seek: (position) => this.seek(position),
                interrupt: (mayResume) => this.interrupt(mayResume),
                release: () => this.release()
            })
        );
    }

    get item() {
        return this.select(selectPlayerItem);
    }

    /** Plays an item, or resumes the current one. Returns false if it cannot play. */
    play(item = this.item) {
        const resuming = item?.id === this.item?.id && !this.rest.isAbandoned;
        return this.begin(item, resuming);
    }

    pause() {
        return this.sound.pause();
    }

    toggle(item = this.item) {
        return item?.id === this.item?.id && this.sound.running ? this.pause() : this.play(item);
    }

    playRoom(room) {
        const resumable = this.item?.room === room && this.sources.playable(this.item);
        return resumable
            ? this.play()
            : this.begin(this.neighbour('next', { room }) ?? this.select(selectRooms)[room][0]);
    }

    next() {
        return this.begin(this.neighbour('next'));
    }

    previous() {
        const restart = this.item?.room === 'lofi' && this.select(selectPosition) > RESTART_AFTER_SEC;
        return restart ? this.seek(0) : this.begin(this.neighbour('previous'));
    }

    seek(position) {
        if (this.item?.room === 'lofi') {
            this.sound.seek(clamp(position, 0, this.item.durationSec - 1));
            this.bookmark.save();
        }
    }

    /** Stops, and takes away the mini player and the lock screen's controls. After a guide, the room is back. */
    dismiss() {
        if (this.item?.room !== 'nsdr') {
            this.bookmark.room = null;
        }
        this.rest.end();
        const stopped = this.sound.cue(null, { wanted: false });
        this.timer.cancel();
        return stopped.then(() => this.returnToRoom());
    }

    /** Lends sound to a video. Resolves once the room is silent; `reclaim` is called when the room plays again. */
    async lend(reclaim) {
        this.borrower = reclaim;
        const paused = this.pause();
        this.timer.cancel();
        await paused;
        return this.borrower === reclaim;
    }

    begin(item, resuming = false) {
        if (!item) {
            return false;
        }
        if (!this.sources.playable(item) && !(resuming && this.sound.deck.isCurrent)) {
            this.dispatch(showToast('notSaved'));
            return false;
        }
        this.borrower?.();
        this.borrower = null;
        this.timer.resume(item);
        if (resuming) {
            this.sources.provide(item);
            this.sound.play();
        } else {
            this.changeTo(item);
        }
        return true;
    }

    changeTo(item) {
        this.rest.end();
        if (item.room === 'nsdr') {
            this.timer.cancel();
            this.rest.begin();
        } else if (item.room === 'nature' && this.item) {
            this.timer.fix(this.item.durationSec - this.select(selectPosition));
        }
        this.sources.provide(item);
        this.playlist.note(item);
        this.sound.recovery.reset();
        this.sound.cue(item);
    }

    neighbour(direction, from = this.item, playable = this.sources.playable) {
        const room = this.select(selectRooms)[from?.room];
        const shuffled = from?.room === 'lofi' && this.select(selectSettings).shuffle;
        return room && this.playlist[direction](room, from, { shuffled, playable });
    }

    returnToRoom() {
        const { place } = this.bookmark;
        if (place && !this.item && !this.signal.aborted) {
            this.playlist.note(place.track);
            this.sound.cue(place.track, { position: place.position, wanted: false });
        }
    }

    onEnded() {
        if (this.item.room === 'nsdr') {
            this.dismiss();
        } else if (this.timer.endsWithTrack) {
            this.sound.timeUp();
            this.sound.seek(0);
        } else {
            this.changeTo((!this.select(selectSettings).repeat && this.neighbour('next')) || this.item);
        }
    }

    /** Lo-fi that cannot be streamed goes on with a saved track: at once when offline, or else after the last retry. */
    moveToSaved(final) {
        const { item, sources } = this;
        const isOtherSaved = (track) => track.id !== item.id && Boolean(sources.saved(track));
        const saved =
            item.room === 'lofi' && (final || !sources.playable(item)) && this.neighbour('next', item, isOtherSaved);
        if (saved) {
            this.changeTo(saved);
        }
        return Boolean(saved);
    }

    interrupt(mayResume) {
        const resume = mayResume && (this.sound.wasJustRunning || this.interruptedAt === this.sound.deck.wishes);
        this.pause();
        this.interruptedAt = resume ? this.sound.deck.wishes : null;
    }

    release() {
        if (!this.timer.check() && this.interruptedAt === this.sound.deck.wishes) {
            this.sound.play();
        }
    }
}
