import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { selectPlayerItem } from 'Data/Live/Player';
import { selectOnline, selectShuffling, selectToast } from 'Data/Live/Session';
import { Notice } from 'Interface/Components';
import { Glow, Row } from 'Interface/Primitives';
import { colors } from 'res/themes';
import { MiniPlayer } from './MiniPlayer';
import { Toast } from './Toast';

function Dock({ withPlayer }) {
    const { t } = useTranslation();
    const focused = useIsFocused();
    const toast = useSelector(selectToast);
    const online = useSelector(selectOnline);
    const item = useSelector(selectPlayerItem);
    // Sound starts first, and the mini player is drawn after.
    const docked = useDeferredValue(Boolean(item));
    return (
        <>
            {toast && focused && <Toast toast={toast} style={styles.strip} />}
            {!online && (
                <Row center role='status' style={styles.offline}>
                    <Notice icon='cloud-off-outline'>{t('common.offline')}</Notice>
                </Row>
            )}
            {item && docked && withPlayer && <MiniPlayer item={item} style={styles.strip} />}
        </>
    );
}

/** What surrounds a screen. The toast, offline banner and mini player take room of their own, so they cover nothing. */
export function Shell({ aboveTabs, withPlayer = true, children }) {
    const { bottom } = useSafeAreaInsets();
    // The word shuffle is for falling asleep: nothing else may give light.
    const dark = useSelector(selectShuffling);
    return (
        <View style={[styles.shell, dark && styles.dark, !aboveTabs && { paddingBottom: bottom }]}>
            {!dark && <Glow />}
            {children}
            {!dark && <Dock withPlayer={withPlayer} />}
        </View>
    );
}

const styles = StyleSheet.create({
    shell: { flex: 1, backgroundColor: colors.ground },
    dark: { backgroundColor: colors.night },
    strip: { marginHorizontal: 12, marginVertical: 4, borderRadius: 14, backgroundColor: colors.raised },
    offline: { paddingVertical: 6, paddingHorizontal: 12 }
});
