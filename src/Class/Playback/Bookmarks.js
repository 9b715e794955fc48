import { nanoid } from '@reduxjs/toolkit';

import { selectTrack } from 'Data/App/Tracks';
import { selectPlayerItem, selectPlayerStatus, selectPosition } from 'Data/Live/Player';
import { selectInForeground } from 'Data/Live/Session';
import { logPractice } from 'Data/User/Practices';
import { Worker } from '../Worker';

const KEY = 'playback';

/** A guide's time is noted this often, in case the system ends the app. Rooms write nothing as they play. */
const NOTE_EVERY_SEC = 60;

/** What playback keeps across restarts: the place in a room, and a guided rest that has not been logged yet. */
export class Bookmarks extends Worker {
    room = null;
    rest = null;

    async start() {
        Object.assign(this, await this.device.storage.read(KEY).catch(() => null));
        await this.endRest();
        [selectPlayerItem, selectPlayerStatus, selectInForeground].forEach((selector) =>
            this.watch(selector, () => this.save())
        );
    }

    /** The last track and position, if that track is still in a room. */
    get place() {
        const track = this.room && this.select(selectTrack, this.room.id);
        return track && { track, position: this.room.position };
    }

    beginRest() {
        this.rest = { id: nanoid(), type: 'nsdr', startedAt: this.device.now(), durationSec: 0 };
    }

    hear(seconds) {
        if (this.rest && seconds > 0) {
            const noted = Math.floor(this.rest.durationSec / NOTE_EVERY_SEC);
            this.rest.durationSec += seconds;
            if (Math.floor(this.rest.durationSec / NOTE_EVERY_SEC) > noted) {
                this.save();
            }
        }
    }

    /** Logs the rest in hand. Its id makes that happen once, even if the app ends halfway through this. */
    async endRest() {
        const { rest } = this;
        this.rest = null;
        if (rest?.durationSec >= 1) {
            await this.track(this.dispatch(logPractice({ ...rest, durationSec: Math.round(rest.durationSec) })));
            this.save();
        }
    }

    save() {
        const item = this.select(selectPlayerItem);
        if (item && item.room !== 'nsdr') {
            this.room = { id: item.id, position: this.select(selectPosition) % item.durationSec };
        }
        if (!this.signal.aborted) {
            // Losing one's place in a track is not worth an error message in the night.
            this.track(this.device.storage.write(KEY, { room: this.room, rest: this.rest }).catch(() => {}));
        }
    }
}
