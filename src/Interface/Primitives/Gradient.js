import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { gradients } from 'res/themes';

/** Fills its parent, which clips it to shape. */
export const Gradient = memo(function Gradient({ name }) {
    const id = useId();
    return (
        <View style={styles.fill} aria-hidden>
            <Svg width='100%' height='100%' viewBox='0 0 1 1' preserveAspectRatio='none'>
                <Defs>
                    <LinearGradient id={id} x1='0' y1='0' x2='1' y2='0.4'>
                        {gradients[name].map(([color, opacity], offset) => (
                            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
                        ))}
                    </LinearGradient>
                </Defs>
                <Rect width='1' height='1' fill={`url(#${id})`} />
            </Svg>
        </View>
    );
});

const styles = StyleSheet.create({
    fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' }
});
