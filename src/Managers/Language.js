import 'intl-pluralrules';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { fr as frFR } from 'date-fns/locale/fr';
import { createInstance } from 'i18next';

import en from 'res/langs/en.json';
import fr from 'res/langs/fr.json';
import enWords from 'res/langs/words/en.json';
import frWords from 'res/langs/words/fr.json';
import { momentOn } from 'Utils/Day';

const LANGUAGES = {
    en: { translation: en, dates: enUS, words: enWords },
    fr: { translation: fr, dates: frFR, words: frWords }
};

export const LANGUAGE_CHOICES = ['system', ...Object.keys(LANGUAGES)];

export const resolveLanguage = (choice, locale) =>
    LANGUAGES[choice] ? choice : (locale.preferred(Object.keys(LANGUAGES)) ?? 'en');

export const shuffleWords = (language) => LANGUAGES[language].words;

/** When a sleep timer will stop the sound, in words. */
export const timerLine = (t, { stopAt }) => (stopAt ? t('timer.silentAt', { at: stopAt }) : t('timer.afterTrack'));

/**
 * The translator, in the phone's language. Beside i18next's own `number`, a string can format a value as `time`
 * (a moment), `size` (bytes), or by any pattern under `dates` in its file (a day).
 */
export function createTranslator(locale) {
    const i18n = createInstance();
    i18n.init({
        lng: resolveLanguage('system', locale),
        fallbackLng: 'en',
        resources: { en: { translation: en }, fr: { translation: fr } },
        interpolation: { escapeValue: false },
        initAsync: false,
        showSupportNotice: false
    });

    const { formatter } = i18n.services;
    for (const name of Object.keys(en.dates)) {
        formatter.add(name, (day, language) => {
            const { translation, dates } = LANGUAGES[language];
            return format(momentOn(day), translation.dates[name], { locale: dates });
        });
    }
    formatter.add('time', (moment) => format(moment, locale.uses24Hours() ? 'HH:mm' : 'h:mm\u00a0a'));
    formatter.add('size', (bytes, lng) => i18n.t('common.megabytes', { lng, amount: Math.ceil(bytes / 1e5) / 10 }));
    return i18n;
}
