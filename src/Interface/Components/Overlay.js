import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from 'res/themes';

/** A panel over the whole app: a dialog in the middle, or a `sheet` at the foot. Render it only while it is open. */
export function Overlay({ sheet, label, onClose, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    return (
        <Portal>
            <Modal
                visible
                onDismiss={onClose}
                overlayAccessibilityLabel={t('common.close')}
                style={styles.wrapper}
                contentContainerStyle={styles.through}
            >
                <KeyboardAvoidingView
                    behavior='padding'
                    style={[styles.through, sheet ? styles.foot : styles.middle, { paddingTop: insets.top }]}
                >
                    <View
                        role='dialog'
                        aria-label={label}
                        style={[styles.panel, sheet ? { paddingBottom: insets.bottom } : styles.dialog]}
                    >
                        <ScrollView
                            bounces={false}
                            keyboardShouldPersistTaps='handled'
                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </ScrollView>
                    </View>
                </KeyboardAvoidingView>
            </Modal>
        </Portal>
    );
}

const styles = StyleSheet.create({
    wrapper: { marginTop: 0, marginBottom: 0 },
    through: { flex: 1, pointerEvents: 'box-none' },
    foot: { justifyContent: 'flex-end' },
    middle: { justifyContent: 'center' },
    panel: { flexShrink: 1, backgroundColor: colors.sheet, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
    dialog: { margin: sizes.margin, borderRadius: 24 },
    content: { padding: sizes.margin, gap: sizes.gap }
});
