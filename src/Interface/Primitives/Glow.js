import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, G, RadialGradient, Stop } from 'react-native-svg';

import { colors } from 'res/themes';

const LIGHTS = [
    { color: colors.accent, opacity: 0.15, cx: 100, cy: 0, rx: 95, ry: 42 },
    { color: colors.reason, opacity: 0.11, cx: 0, cy: 82, rx: 110, ry: 52 }
];

/** The two soft lights behind every screen. */
export const Glow = memo(function Glow() {
    const id = useId();
    return (
        <View style={StyleSheet.absoluteFill} aria-hidden>
            <Svg width='100%' height='100%' viewBox='0 0 100 100' preserveAspectRatio='none'>
                {LIGHTS.map(({ color, opacity, ...shape }, index) => (
                    <G key={color}>
                        <Defs>
                            <RadialGradient id={id + index}>
                                <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                                <Stop offset={1} stopColor={color} stopOpacity={0} />
                            </RadialGradient>
                        </Defs>
                        <Ellipse {...shape} fill={`url(#${id + index})`} />
                    </G>
                ))}
            </Svg>
        </View>
    );
});
