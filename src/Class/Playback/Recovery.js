import { SECOND } from 'Constants/Time';

const RETRY_AFTER_SEC = [1, 2, 4, 8, 16];

/** Seconds without progress that make a stall, by what the player says it is doing. */
const PATIENCE_SEC = { playing: 4, wrapping: 3, buffering: 25 };
const SLOW_SEC = 2;

/** Seconds of steady sound after which earlier failures are forgiven. */
const STEADY_SEC = 10;

/** Notices when wanted sound does not move, and spaces out retries. It counts ticks, so the clock cannot fool it. */
export class Recovery {
    status = null;
    quietSec = 0;
    steadySec = 0;
    failures = 0;

    /** @param {{ onSlow: () => void, onStall: (status: string) => void }} owner */
    constructor(owner) {
        this.owner = owner;
    }

    expect(status) {
        if (status !== this.status) {
            this.rest();
            this.status = status;
            this.ticker = setInterval(() => this.tick(), SECOND);
        }
    }

    progressed() {
        this.quietSec = 0;
        if (++this.steadySec >= STEADY_SEC) {
            this.failures = 0;
        }
    }

    /** Calls `again` after the next back-off. Returns false once the tries are used up, unless `endless`. */
    retry(again, { endless }) {
        this.rest();
        this.steadySec = 0;
        const waitSec = RETRY_AFTER_SEC[this.failures++] ?? (endless ? Math.max(...RETRY_AFTER_SEC) : null);
        if (waitSec) {
            this.wait = setTimeout(again, waitSec * SECOND);
        }
        return waitSec !== null;
    }

    rest() {
        clearInterval(this.ticker);
        clearTimeout(this.wait);
        Object.assign(this, { status: null, quietSec: 0 });
    }

    reset() {
        this.rest();
        this.failures = 0;
    }

    tick() {
        this.quietSec += 1;
        if (this.quietSec === PATIENCE_SEC[this.status]) {
            this.owner.onStall(this.status);
        } else if (this.quietSec === SLOW_SEC && this.status === 'buffering') {
            this.owner.onSlow();
        }
    }
}
