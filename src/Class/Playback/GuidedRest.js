import { nanoid } from '@reduxjs/toolkit';

import { MINUTE } from 'Constants/Time';
import { selectPlayerStatus } from 'Data/Live/Player';
import { logPractice, notePractice } from 'Data/User/Practices';
import { Worker } from '../Worker';

const NOTE_EVERY_SEC = 60;
const ABANDONED_AFTER_MS = 30 * MINUTE;

/** Counts how much of a guide has been heard, and logs it as a practice. */
export class GuidedRest extends Worker {
    practice = null;

    start() {
        this.watch(selectPlayerStatus, () => this.record(notePractice));
    }

    get isAbandoned() {
        return this.practice !== null && this.device.now() - this.heardAt > ABANDONED_AFTER_MS;
    }

    begin() {
        this.heardAt = this.device.now();
        this.practice = { id: nanoid(), type: 'nsdr', startedAt: this.heardAt, durationSec: 0 };
    }

    hear(seconds) {
        if (this.practice && seconds > 0) {
            this.heardAt = this.device.now();
            this.practice.durationSec += seconds;
            if (this.practice.durationSec % NOTE_EVERY_SEC < seconds) {
                this.record(notePractice);
            }
        }
    }

    end() {
        this.record(logPractice);
        this.practice = null;
    }

    record(thunk) {
        const durationSec = Math.round(this.practice?.durationSec);
        if (durationSec > 0) {
            this.track(this.dispatch(thunk({ ...this.practice, durationSec })));
        }
    }
}
