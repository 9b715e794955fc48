import { createEmitter } from './Emitter';

/** The small libraries. `state` is what they report and record; `set` changes it as the person or the phone would. */
export function createSystem({ os, disk, locale }) {
    const events = createEmitter();
    const state = {
        phase: 'active',
        online: true,
        /** What the next prompt does: 'pass', 'cancel', 'error' or 'noPasscode'. */
        identity: 'pass',
        prompts: 0,
        awake: false,
        haptics: [],
        opened: [],
        locale
    };
    const set = (changes) => {
        Object.assign(state, changes);
        Object.entries(changes).forEach(([name, value]) => events.emit(name, value));
    };
    const open = async (target) => {
        state.opened.push(target);
    };
    const stored = async () => (await disk.get('storage')) ?? {};
    let writing = Promise.resolve();
    const store = (change) => (writing = writing.then(async () => disk.set('storage', change(await stored()))));

    class Biometrics {
        async isSensorAvailable() {
            const error =
                os === 'ios' ? 'Error Domain=com.apple.LocalAuthentication Code=-5' : 'BIOMETRIC_ERROR_NONE_ENROLLED';
            return state.identity === 'noPasscode' ? { available: false, error } : { available: true };
        }

        async simplePrompt() {
            // The prompt takes the screen from the app while it is up.
            set({ prompts: state.prompts + 1, phase: os === 'ios' ? 'inactive' : 'background' });
            await new Promise((resolve) => setTimeout(resolve, 200));
            set({ phase: 'active' });
            if (state.identity === 'error') {
                throw new Error('Too many attempts');
            }
            return { success: state.identity === 'pass' };
        }
    }

    const libraries = {
        Biometrics,
        Platform: { OS: os, Version: os === 'ios' ? '18.0' : 34 },
        AppState: {
            get currentState() {
                return state.phase;
            },
            addEventListener: (_, listener) => events.on('phase', listener)
        },
        NetInfo: {
            configure() {},
            addEventListener(listener) {
                const report = () => listener({ isConnected: state.online });
                report();
                return events.on('online', report).remove;
            }
        },
        Linking: {
            openURL: open,
            sendIntent: open,
            openSettings: () => open('settings'),
            getInitialURL: async () => null,
            addEventListener: (_, listener) => events.on('link', (url) => listener({ url }))
        },
        AsyncStorage: {
            getItem: async (key) => (await writing.then(stored))[key] ?? null,
            getAllKeys: async () => Object.keys(await writing.then(stored)),
            setItem: (key, value) => store((all) => ({ ...all, [key]: value })),
            mergeItem: (key, value) =>
                store((all) => ({
                    ...all,
                    [key]: JSON.stringify({ ...JSON.parse(all[key] ?? '{}'), ...JSON.parse(value) })
                })),
            removeItem: (key) => store(({ [key]: _, ...others }) => others)
        },
        haptics: { trigger: (type) => state.haptics.push(type) },
        keepAwake: { activateKeepAwake: () => set({ awake: true }), deactivateKeepAwake: () => set({ awake: false }) },
        localize: {
            findBestLanguageTag(tags) {
                const languageTag = tags.find((tag) => state.locale.startsWith(tag));
                return languageTag && { languageTag, isRTL: false };
            },
            getCountry: () => state.locale.split('-')[1] ?? 'US',
            uses24HourClock: () => state.locale !== 'en-US'
        }
    };
    return { libraries, state, set, listeners: events.count };
}
