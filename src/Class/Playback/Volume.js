import { clamp } from 'Utils/Numbers';

const STEP_MS = 20;
const EASE_IN_MS = 800;
const EASE_OUT_MS = 80;

/** The most that the fade gives back in one tick, so that "+5 min" does not startle. */
const FADE_RISE = 0.35;

/** The player's volume: the sleep timer's slow fade, times a short ramp at each start and stop. */
export class Volume {
    fade = 1;
    ease = 1;
    sent = null;
    ramp = null;

    /** @param {() => boolean} canRamp False in the background, where timers cannot be trusted. */
    constructor({ player, now }, canRamp) {
        Object.assign(this, { player, now, canRamp });
    }

    /** Sets the level for sound that is about to start. */
    prepare(fade, { eased }) {
        return this.jump(fade, eased && this.canRamp() ? 0 : 1);
    }

    /** Back to full, once the player is silent. */
    restore() {
        return this.jump(1, 1);
    }

    follow(fade) {
        this.fade = Math.min(fade, this.fade + FADE_RISE);
        this.step();
    }

    easeIn() {
        return this.rampTo(1, EASE_IN_MS);
    }

    async easeOut() {
        if (this.canRamp()) {
            await this.rampTo(0, EASE_OUT_MS);
        }
    }

    /** Moves a ramp on, or ends it if the app has left the screen. */
    step() {
        if (this.ramp) {
            const { from, to, startedAt, lengthMs } = this.ramp;
            const share = this.canRamp() ? clamp(Math.abs(this.now() - startedAt) / lengthMs, 0, 1) : 1;
            this.ease = share === 1 ? to : from + (to - from) * share;
            if (this.ease === to) {
                this.endRamp();
            }
        }
        this.send();
    }

    rampTo(to, lengthMs) {
        this.endRamp();
        return new Promise((done) => {
            const ticker = setInterval(() => this.step(), STEP_MS);
            this.ramp = { from: this.ease, to, startedAt: this.now(), lengthMs, ticker, done };
            this.step();
        });
    }

    endRamp() {
        clearInterval(this.ramp?.ticker);
        this.ramp?.done();
        this.ramp = null;
    }

    jump(fade, ease) {
        this.endRamp();
        Object.assign(this, { fade, ease });
        return this.send();
    }

    async send() {
        const level = this.fade * this.ease;
        if (level !== this.sent) {
            this.sent = level;
            // Forgotten on failure, so that the next tick sends it again.
            await this.player.setVolume(level).catch(() => (this.sent = null));
        }
    }
}
