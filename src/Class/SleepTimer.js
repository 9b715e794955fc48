import { MINUTE, SECOND } from 'Constants/Time';
import { playerChanged, selectTimer, selectTimerStop } from 'Data/Live/Player';
import { selectSettings } from 'Data/User/Settings';
import { END_OF_TRACK, EXTENSION_MS, FADE_MS, fadeLevel, RESTART_WINDOW_MS, TIMER_MAX_MINUTES } from 'Rules/Timer';
import { Worker } from './Worker';

/**
 * The sleep timer's state. Playback calls `check` on each of the player's own events, because JavaScript timers may
 * not run with the screen locked. The interval here only covers times when the player is silent.
 */
export class SleepTimer extends Worker {
    constructor(services, onDue) {
        super(services);
        this.onDue = onDue;
        this.onStop(() => clearInterval(this.ticker));
    }

    get timer() {
        return this.select(selectTimer);
    }

    get leftMs() {
        return (this.timer?.stopAt ?? Infinity) - this.device.now();
    }

    /** The volume that the fade allows now. */
    get level() {
        return fadeLevel(this.leftMs);
    }

    get endsWithTrack() {
        return this.timer !== null && !this.timer.stopAt;
    }

    set(choice) {
        this.put({ choice, stopAt: choice === END_OF_TRACK ? null : this.device.now() + choice * MINUTE });
    }

    extend() {
        if (this.timer?.stopAt && !this.check() && this.leftMs <= TIMER_MAX_MINUTES * MINUTE) {
            this.put({ ...this.timer, stopAt: this.timer.stopAt + EXTENSION_MS });
        }
    }

    cancel() {
        this.put(null);
    }

    /** Turns "end of track" into a fixed time, for a track that never ends. */
    fix(leftSec) {
        if (this.endsWithTrack) {
            const leftMs = Math.max(leftSec * SECOND, FADE_MS);
            this.put({ choice: Math.ceil(leftMs / MINUTE), stopAt: this.device.now() + leftMs });
        }
    }

    /** Tells Playback if the time has come, and says whether it had. */
    check() {
        const due = this.leftMs <= 0;
        if (due) {
            this.onDue();
        }
        return due;
    }

    /** Ends the timer. One that silenced the room leaves a note of it; one that ran out in silence is just gone. */
    expire(silenced) {
        const { choice, stopAt } = this.timer;
        this.put(null, silenced ? { choice, at: stopAt ?? this.device.now() } : null);
    }

    /** Play was pressed. Soon after a timer stop, that means "not asleep yet": the same timer starts again. */
    resume(item) {
        const stop = this.select(selectTimerStop);
        if (stop && Math.abs(this.device.now() - stop.at) <= RESTART_WINDOW_MS) {
            const endless = stop.choice === END_OF_TRACK && item.room === 'nature';
            this.set(endless ? this.select(selectSettings).timerMinutes : stop.choice);
        } else if (stop || this.leftMs <= 0) {
            this.cancel();
        }
    }

    put(timer, timerStop = null) {
        clearInterval(this.ticker);
        if (timer?.stopAt) {
            this.ticker = setInterval(() => this.check(), SECOND);
        }
        this.dispatch(playerChanged({ timer, timerStop }));
    }
}
