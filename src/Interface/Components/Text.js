import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { colors } from 'res/themes';

/** `variant` names a type style and `tone` a colour of res/themes. */
export function Text({ variant = 'body', tone = 'text', center, fill, style, ...props }) {
    return (
        <PaperText
            maxFontSizeMultiplier={2}
            {...props}
            variant={variant}
            style={[styles.text, { color: colors[tone] }, center && styles.center, fill && styles.fill, style]}
        />
    );
}

const styles = StyleSheet.create({
    text: { flexShrink: 1 },
    center: { textAlign: 'center' },
    fill: { flex: 1 }
});
