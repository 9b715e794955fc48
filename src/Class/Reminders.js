import { Mutex } from 'async-mutex';

import { selectInForeground, selectToday, showToast } from 'Data/Live/Session';
import { selectReminderTime, updateProfile } from 'Data/User/Profile';
import { selectActiveDays } from 'Data/User/Progress';
import { changeSettings, selectLanguage, selectSettings } from 'Data/User/Settings';
import { reminderSchedule } from 'Rules/Reminders';
import { Worker } from './Worker';

/** Keeps a month of dated reminders scheduled, and rebuilds them whenever what they depend on changes. */
export class Reminders extends Worker {
    queue = new Mutex();

    start() {
        [selectReminderTime, selectActiveDays, selectLanguage, selectToday].forEach((selector) =>
            this.watch(selector, () => this.retry())
        );
        this.when(selectInForeground, () => this.retry());
        this.retry();
    }

    /** Asks for permission and, if it is given, sets the time last used. Resolves with whether it was. */
    async turnOn() {
        const allowed = await this.device.notifications.requestPermission().catch(() => false);
        if (allowed) {
            await this.dispatch(updateProfile({ reminderTime: this.select(selectSettings).lastReminderTime }));
        }
        return allowed;
    }

    async turnOff() {
        const lastReminderTime = this.select(selectReminderTime);
        if (lastReminderTime && (await this.dispatch(updateProfile({ reminderTime: null })))) {
            await this.dispatch(changeSettings({ lastReminderTime }));
        }
    }

    retry() {
        const failed = () => this.dispatch(showToast('reminderFailed', { worker: 'reminders' }));
        return this.track(this.queue.runExclusive(() => this.rebuild().catch(failed)));
    }

    async rebuild() {
        const reminders = reminderSchedule(
            this.select(selectReminderTime),
            this.device.now(),
            this.select(selectActiveDays)
        );
        await this.device.notifications.schedule(reminders, this.i18n.t('reminder', { returnObjects: true }));
    }
}
