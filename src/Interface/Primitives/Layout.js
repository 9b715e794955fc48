import { StyleSheet, View } from 'react-native';

import { sizes } from 'res/themes';

/** Children one under another. `fill` takes the free space; `center` centres them both ways. */
export function Stack({ gap = sizes.gap, fill, center, style, ...props }) {
    return <View {...props} style={[{ gap }, fill && styles.fill, center && styles.center, style]} />;
}

/** Children side by side. `spread` pushes them apart; `wrap` lets them take more lines. */
export function Row({ spread, wrap, style, ...props }) {
    return <Stack {...props} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    center: { alignItems: 'center', justifyContent: 'center' },
    row: { flexDirection: 'row', alignItems: 'center' },
    spread: { justifyContent: 'space-between' },
    wrap: { flexWrap: 'wrap' }
});
