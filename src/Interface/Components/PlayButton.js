import { StyleSheet } from 'react-native';

import { Gradient } from 'Interface/Primitives';
import { Icon } from './Icon';
import { Touch } from './Touch';

/** The large round button of a player. */
export function PlayButton({ icon, ...props }) {
    return (
        <Touch {...props} style={styles.button}>
            <Gradient name='accent' />
            <Icon name={icon} tone='onAccent' size={38} />
        </Touch>
    );
}

const styles = StyleSheet.create({
    button: {
        width: 76,
        height: 76,
        borderRadius: 38,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center'
    }
});
