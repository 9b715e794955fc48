import { StyleSheet } from 'react-native';

import { colors } from 'res/themes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** A filter or a small choice. */
export function Chip({ role = 'checkbox', checked, icon, children, ...props }) {
    const tone = checked ? 'accent' : 'text';
    return (
        <Touch {...props} role={role} aria-checked={checked} style={[styles.chip, checked && styles.checked]}>
            {icon && <Icon name={icon} tone={tone} size={18} />}
            <Text variant='smallStrong' tone={tone}>
                {children}
            </Text>
        </Touch>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 16,
        borderRadius: 22,
        borderWidth: 1,
        borderColor: colors.track
    },
    checked: { borderColor: colors.accent, backgroundColor: colors.accentWash }
});
