import { shuffle } from 'Utils/Random';

const HISTORY_LENGTH = 50;

/** Which track of a room comes next. Shuffled, nothing repeats until everything has played. */
export class Playlist {
    played = new Set();
    history = [];

    note(track) {
        this.played.add(track.id);
        if (this.history[this.history.length - 1] !== track.id) {
            this.history = [...this.history, track.id].slice(-HISTORY_LENGTH);
        }
    }

    /**
     * @param {object[]} room All tracks of the room, in order.
     * @param {{ shuffled: boolean, playable: (track: object) => boolean }} options
     * @returns {object | undefined} The current track itself if no other can play.
     */
    next(room, current, { shuffled, playable }) {
        const candidates = following(room, current).filter(playable);
        const others = candidates.filter(({ id }) => id !== current.id);
        if (!shuffled || others.length === 0) {
            return candidates[0];
        }
        if (others.every(({ id }) => this.played.has(id))) {
            this.played.clear();
        }
        return shuffle(others).find(({ id }) => !this.played.has(id));
    }

    previous(room, current, { shuffled, playable }) {
        const candidates = following([...room].reverse(), current).filter(playable);
        const heard = shuffled && candidates.find(({ id }) => id === this.history[this.history.length - 2]);
        if (heard) {
            this.history.pop();
        }
        return heard || candidates[0];
    }
}

/** The room in a circle, from the track after `current` round to `current`. */
function following(room, current) {
    const after = room.findIndex(({ id }) => id === current.id) + 1;
    return [...room.slice(after), ...room.slice(0, after)];
}
