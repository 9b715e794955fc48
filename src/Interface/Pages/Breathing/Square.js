import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    Easing,
    interpolate,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming
} from 'react-native-reanimated';

import { Stack } from 'Interface/Primitives';
import { PHASE_MS } from 'Rules/Breathing';
import styles, { SIDE } from './style';

const CORNERS = [0, 1, 2, 3, 4];

/** A light that travels one side of the square in each phase. It is set by the clock again at every corner. */
export function Square({ step, elapsedMs, paused, children }) {
    const still = useReducedMotion();
    const place = useSharedValue(0);

    const travel = useEffectEvent(() => {
        const duration = (step + 1) * PHASE_MS - elapsedMs;
        place.value = paused ? elapsedMs / PHASE_MS : withTiming(step + 1, { duration, easing: Easing.linear });
    });
    useEffect(() => travel(), [step, paused]);

    const dot = useAnimatedStyle(() => ({
        transform: [
            { translateX: interpolate(place.value % 4, CORNERS, [0, 0, SIDE, SIDE, 0]) },
            { translateY: interpolate(place.value % 4, CORNERS, [SIDE, 0, 0, SIDE, SIDE]) }
        ]
    }));
    const breath = useAnimatedStyle(() => ({
        transform: [{ scale: interpolate(place.value % 4, CORNERS, [0.6, 1, 1, 0.6, 0.6]) }]
    }));

    return (
        <Stack center gap={0} style={styles.square}>
            <View style={[StyleSheet.absoluteFill, styles.outline]} />
            {!still && <Animated.View style={[StyleSheet.absoluteFill, styles.breath, breath]} />}
            {!still && <Animated.View style={[styles.dot, dot]} />}
            {children}
        </Stack>
    );
}
