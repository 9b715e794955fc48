import { SECOND } from 'Constants/Time';
import { selectInForeground, selectToday, sessionChanged } from 'Data/Live/Session';
import { selectLanguage } from 'Data/User/Settings';
import { resolveLanguage } from 'Managers/Language';
import { dayOf } from 'Utils/Day';
import { Worker } from './Worker';

/** Keeps the date, the connection, the app's phase and the language up to date. */
export class Surroundings extends Worker {
    start() {
        const { appState, network } = this.device;
        this.dispatch(sessionChanged({ phase: appState.current() }));
        this.onStop(appState.subscribe((phase) => this.dispatch(sessionChanged({ phase }))));
        this.onStop(network.subscribe((online) => this.dispatch(sessionChanged({ online }))));
        this.onStop(() => clearInterval(this.ticker));
        this.watch(selectInForeground, () => this.refresh());
        this.watch(selectLanguage, () => this.refresh());
        this.refresh();
    }

    refresh() {
        const language = resolveLanguage(this.select(selectLanguage), this.device.locale);
        if (language !== this.i18n.language) {
            this.i18n.changeLanguage(language);
        }
        this.readDate();
        // A timer set for midnight would miss a change of clock or time zone.
        clearInterval(this.ticker);
        if (this.select(selectInForeground)) {
            this.ticker = setInterval(() => this.readDate(), SECOND);
        }
    }

    readDate() {
        const today = dayOf(this.device.now());
        if (today !== this.select(selectToday)) {
            this.dispatch(sessionChanged({ today }));
        }
    }
}
