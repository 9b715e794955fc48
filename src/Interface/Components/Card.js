import { StyleSheet, View } from 'react-native';

import { Gradient, Stack } from 'Interface/Primitives';
import { colors, sizes } from 'res/themes';
import { Touch } from './Touch';

/** A translucent panel. With `onPress` it is a control. `top` runs from edge to edge; `tone` colours the outline. */
export function Card({ top, tone = 'line', gap = 6, padding = 16, fill, style, children, ...props }) {
    const Frame = props.onPress ? Touch : View;
    return (
        <Frame {...props} style={[styles.card, { borderColor: colors[tone] }, fill && styles.fill, style]}>
            <Gradient name='card' />
            {top}
            <Stack gap={gap} style={{ padding }}>
                {children}
            </Stack>
        </Frame>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: sizes.radius, borderWidth: 1, overflow: 'hidden' },
    fill: { flex: 1 }
});
