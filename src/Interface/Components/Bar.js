import { StyleSheet, View } from 'react-native';

import { Gradient } from 'Interface/Primitives';
import { colors } from 'res/themes';
import { clamp } from 'Utils/Numbers';

/** How far along something is, from 0 to 1. Without a label it is only a picture. */
export function Bar({ share, label, height = 8 }) {
    const percent = 100 * clamp(share, 0, 1);
    const meaning = label
        ? {
              role: 'progressbar',
              'aria-label': label,
              'aria-valuemin': 0,
              'aria-valuemax': 100,
              'aria-valuenow': Math.round(percent)
          }
        : { 'aria-hidden': true };
    return (
        <View {...meaning} style={[styles.track, { height }]}>
            <View style={[styles.done, { width: `${percent}%` }]}>
                <Gradient name='accent' />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: 4, backgroundColor: colors.track },
    done: { height: '100%', borderRadius: 4, overflow: 'hidden' }
});
