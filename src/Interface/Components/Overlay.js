import { useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from 'res/themes';

/**
 * A panel over the whole app: a dialog in the middle, or a `sheet` at the foot. Render it only while it is open.
 * Paper's Modal cannot hold it, because its inner surface on iOS does not shrink to make room for the keyboard.
 */
export function Overlay({ sheet, label, onClose, children }) {
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [onClose]);

    return (
        <Portal>
            <Animated.View
                entering={FadeIn}
                role='dialog'
                aria-modal
                aria-label={label}
                onAccessibilityEscape={onClose}
                style={StyleSheet.absoluteFill}
            >
                <KeyboardAvoidingView
                    behavior='padding'
                    style={[styles.scrim, sheet && styles.foot, { paddingTop: insets.top }]}
                >
                    <Pressable
                        accessible={false}
                        tabIndex={-1}
                        onPress={() => onClose()}
                        style={StyleSheet.absoluteFill}
                    />
                    <View style={[styles.panel, sheet ? { paddingBottom: insets.bottom } : styles.dialog]}>
                        <ScrollView
                            bounces={false}
                            keyboardShouldPersistTaps='handled'
                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </ScrollView>
                    </View>
                </KeyboardAvoidingView>
            </Animated.View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
    foot: { justifyContent: 'flex-end' },
    panel: { flexShrink: 1, backgroundColor: colors.sheet, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
    dialog: { margin: sizes.margin, borderRadius: 24 },
    content: { padding: sizes.margin, gap: sizes.gap }
});
