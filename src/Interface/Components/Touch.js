import { Pressable, StyleSheet } from 'react-native';

import { sizes } from 'res/themes';

/** The base of every control: a role, a thumb-sized target, and a sign that it was pressed. */
export function Touch({ role = 'button', label, disabled, onPress, style, ...props }) {
    return (
        <Pressable
            {...props}
            role={role}
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.target, minWidth: sizes.target },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 }
});
