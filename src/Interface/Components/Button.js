import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Gradient } from 'Interface/Primitives';
import { colors } from 'res/themes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** `kind` is 'main' (a screen's one main action), 'outline' or 'quiet'. */
export function Button({ kind = 'main', tone = 'accent', icon, busy, children, style, ...props }) {
    const ink = kind === 'main' ? 'onAccent' : tone;
    return (
        <Touch {...props} aria-busy={busy} style={[styles.button, styles[kind], style]}>
            {kind === 'main' && <Gradient name='accent' />}
            {busy && <ActivityIndicator size={16} color={colors[ink]} aria-hidden />}
            {icon && !busy && <Icon name={icon} tone={ink} size={19} />}
            <Text variant='strong' tone={ink} center>
                {children}
            </Text>
        </Touch>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 16,
        paddingVertical: 8
    },
    main: { minHeight: 50, minWidth: 160, borderRadius: 12, overflow: 'hidden', backgroundColor: colors.accent },
    outline: { borderRadius: 24, borderWidth: 1, borderColor: colors.accentLine },
    quiet: { paddingHorizontal: 8 }
});
