/** The address with which Android opens the app when its playback notification is tapped. */
const PLAYER_LINK = 'trackplayer://notification.click';

/** Ways out of the app, and the one way in. */
export function createLinks(Linking, os) {
    const openSettings = () => Linking.openSettings();
    return {
        /** Resolves with false if nothing on the phone opens such an address. */
        open: (url) =>
            Linking.openURL(url).then(
                () => true,
                () => false
            ),
        openSettings,
        // iOS lets an app open only its own page of Settings.
        openBluetoothSettings: () =>
            os === 'android' ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS') : openSettings(),

        /** Calls `listener` when the playback notification opens the app, from cold too. Returns how to stop. */
        onPlayerLink(listener) {
            const check = (url) => url === PLAYER_LINK && listener();
            Linking.getInitialURL().then(check);
            const subscription = Linking.addEventListener('url', ({ url }) => check(url));
            return () => subscription.remove();
        }
    };
}
