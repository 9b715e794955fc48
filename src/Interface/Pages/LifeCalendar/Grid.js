import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { useWidth } from 'Interface/Primitives';
import { colors } from 'res/themes';
import { WEEKS_PER_ROW } from 'Rules/Life';
import { clamp } from 'Utils/Numbers';

const PITCH = 4;

const cornerOf = (week) => [(week % WEEKS_PER_ROW) * PITCH, Math.floor(week / WEEKS_PER_ROW) * PITCH];

/** One path with a square for each week from `from` up to `to`. Thousands of views would take far longer to draw. */
const squares = (from, to) =>
    Array.from({ length: Math.max(0, to - from) }, (_, index) => `M${cornerOf(from + index).join(' ')}h3v3h-3z`).join(
        ''
    );

function Ring({ week, color }) {
    const [x, y] = cornerOf(week);
    return <Circle cx={x + 1.5} cy={y + 1.5} r={3.4} fill='none' stroke={color} strokeWidth={0.8} />;
}

export function Grid({ rows, lived, picked, label, onPick }) {
    const [width, onLayout] = useWidth();
    const total = rows * WEEKS_PER_ROW;
    // A margin of one cell leaves room for a ring at the edge.
    const cell = width / (WEEKS_PER_ROW + 2);
    const indexAt = (offset, count) => clamp(Math.floor(offset / cell) - 1, 0, count - 1);
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(10)
        .onEnd(({ x, y }) => onPick(indexAt(y, rows) * WEEKS_PER_ROW + indexAt(x, WEEKS_PER_ROW)));

    const cells = useMemo(
        () => (
            <>
                <Path
                    testID='weeks-lived'
                    d={squares(0, Math.min(lived, total))}
                    fill={colors.accent}
                    fillOpacity={0.75}
                />
                <Path testID='week-now' d={squares(lived, Math.min(lived + 1, total))} fill={colors.reason} />
                <Path testID='weeks-ahead' d={squares(lived + 1, total)} fill={colors.track} />
            </>
        ),
        [lived, total]
    );

    return (
        <GestureDetector gesture={tap} touchAction='pan-y'>
            <View
                accessible
                role='img'
                aria-label={label}
                collapsable={false}
                onLayout={onLayout}
                style={{ aspectRatio: (WEEKS_PER_ROW + 2) / (rows + 2) }}
            >
                <Svg
                    width='100%'
                    height='100%'
                    viewBox={`${-PITCH} ${-PITCH} ${(WEEKS_PER_ROW + 2) * PITCH} ${(rows + 2) * PITCH}`}
                >
                    {cells}
                    {lived < total && <Ring week={lived} color={colors.reason} />}
                    {picked !== lived && <Ring week={picked} color={colors.text} />}
                </Svg>
            </View>
        </GestureDetector>
    );
}
