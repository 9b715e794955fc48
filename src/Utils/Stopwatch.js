/** Active time, read from a clock so that late ticks cost nothing. It never runs backward. */
export class Stopwatch {
    total = 0;
    readAt = null;

    constructor(now) {
        this.now = now;
    }

    get elapsedMs() {
        if (this.readAt !== null) {
            const moment = this.now();
            this.total += Math.max(0, moment - this.readAt);
            this.readAt = moment;
        }
        return this.total;
    }

    start() {
        this.readAt ??= this.now();
    }

    stop() {
        this.total = this.elapsedMs;
        this.readAt = null;
    }
}
