import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touch } from './Touch';

/** With `checked`, it is a switch that lights up. */
export function IconButton({ icon, tone, size, checked, style, ...props }) {
    const asSwitch = checked === undefined ? {} : { role: 'switch', 'aria-checked': checked };
    return (
        <Touch {...asSwitch} {...props} style={[styles.button, style]}>
            <Icon name={icon} tone={checked ? 'accent' : tone} size={size} />
        </Touch>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' }
});
