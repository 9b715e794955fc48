import { SECOND } from 'Constants/Time';
import { selectInForeground, showToast } from 'Data/Live/Session';
import { journalChanged, selectJournal } from 'Data/User/Journal';
import { selectAppLock, updateProfile } from 'Data/User/Profile';
import { Worker } from './Worker';

const RETURN_MS = 3 * SECOND;

/** A phone that says plainly that it has no passcode cannot keep anyone out, so it must not keep its owner out. */
const passes = (answer) => answer === 'confirmed' || answer === 'noPasscode';

/** The journal's app-lock. It closes when the last journal screen does, and when the app leaves the screen. */
export class JournalLock extends Worker {
    screens = 0;
    prompt = null;
    answeredAt = 0;

    start() {
        this.watch(selectInForeground, (inFront) => {
            // The system's prompt itself sends the app to the background on Android, and its answer brings it back.
            const backFromPrompt = inFront && Math.abs(this.device.now() - this.answeredAt) < RETURN_MS;
            if (!this.prompt && !backFromPrompt) {
                this.lock();
            }
        });
    }

    /** Called by each journal screen as it opens. Returns what to call when it closes. */
    enter() {
        this.dispatch(journalChanged({ open: true }));
        if (++this.screens === 1 && this.select(selectAppLock) && !this.select(selectJournal).unlocked) {
            this.unlock();
        }
        return () => {
            if (--this.screens === 0) {
                this.dispatch(journalChanged({ open: false }));
                this.lock();
            }
        };
    }

    lock() {
        this.dispatch(journalChanged({ unlocked: false, answer: null }));
    }

    async unlock() {
        const answer = await this.ask();
        if (this.screens > 0) {
            this.dispatch(journalChanged({ unlocked: passes(answer), answer }));
        }
    }

    /** Whether to go ahead with something that the lock guards. */
    async allows() {
        const answer = this.select(selectAppLock) ? await this.ask() : 'confirmed';
        if (answer === 'error') {
            this.dispatch(showToast('lock.error'));
        }
        return passes(answer);
    }

    setEnabled(on) {
        return on ? this.turnOn() : this.turnOff();
    }

    async turnOn() {
        const answer = await this.ask();
        if (answer === 'confirmed') {
            this.dispatch(journalChanged({ unlocked: this.screens > 0, answer }));
            await this.dispatch(updateProfile({ appLock: 1 }));
        } else if (answer !== 'cancelled') {
            this.dispatch(showToast(`lock.${answer}`));
        }
    }

    async turnOff() {
        if (await this.allows()) {
            await this.dispatch(updateProfile({ appLock: 0 }));
        }
    }

    async ask() {
        const answer = await (this.prompt ??= this.device.biometrics.confirm(this.i18n.t('journal.lock.prompt')));
        this.prompt = null;
        this.answeredAt = this.device.now();
        // A prompt also fails when the app is left while it is up.
        if (!passes(answer)) {
            this.lock();
        }
        return answer;
    }
}
