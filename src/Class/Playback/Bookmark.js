import { selectTrack } from 'Data/App/Tracks';
import { selectPlayerItem, selectPlayerStatus, selectPosition } from 'Data/Live/Player';
import { selectInForeground } from 'Data/Live/Session';
import { Worker } from '../Worker';

const KEY = 'playback';

/** The last track of a room and the place in it, kept across restarts. Nothing is written as it plays. */
export class Bookmark extends Worker {
    room = null;

    async start() {
        this.room = await this.device.storage.read(KEY).catch(() => null);
        [selectPlayerItem, selectPlayerStatus, selectInForeground].forEach((selector) =>
            this.watch(selector, () => this.save())
        );
    }

    /** The last track and position, if that track is still in a room. */
    get place() {
        const track = this.room && this.select(selectTrack, this.room.id);
        return track && { track, position: this.room.position };
    }

    save() {
        const item = this.select(selectPlayerItem);
        if (item && item.room !== 'nsdr') {
            this.room = { id: item.id, position: this.select(selectPosition) % item.durationSec };
        }
        // Losing one's place in a track is not worth an error message in the night.
        this.track(this.device.storage.write(KEY, this.room).catch(() => {}));
    }
}
