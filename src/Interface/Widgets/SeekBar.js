import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';

import { selectPosition } from 'Data/Live/Player';
import { selectInForeground } from 'Data/Live/Session';
import { Bar, Text } from 'Interface/Components';
import { Row, useWidth } from 'Interface/Primitives';
import { colors, sizes } from 'res/themes';
import { clamp, clockTime } from 'Utils/Numbers';

const NUDGE_SEC = { increment: 10, decrement: -10 };
const THUMB = 14;

/** The place in the current item. With `onSeek` it can be tapped and dragged. */
export function SeekBar({ durationSec, onSeek }) {
    const { t } = useTranslation();
    // Nobody sees it in the background, so there it does not follow the player.
    const playing = useSelector((state) => (selectInForeground(state) ? selectPosition(state) : 0));
    const [width, onLayout] = useWidth();
    const [dragged, setDragged] = useState(null);

    const position = clamp(dragged ?? playing, 0, durationSec);
    const timeAt = ({ x }) => clamp(x / width, 0, 1) * durationSec;
    const seekTo = (event, completed) => completed && onSeek(timeAt(event));
    const [drag, tap] = [Gesture.Pan(), Gesture.Tap()].map((one) =>
        one.runOnJS(true).enabled(Boolean(onSeek)).onEnd(seekTo)
    );
    drag.activeOffsetX([-4, 4])
        .onUpdate((event) => setDragged(timeAt(event)))
        .onFinalize(() => setDragged(null));

    return (
        <View>
            <GestureDetector gesture={Gesture.Race(drag, tap)}>
                <View
                    accessible
                    collapsable={false}
                    role={onSeek ? 'slider' : 'progressbar'}
                    aria-label={t('player.position')}
                    aria-valuemin={0}
                    aria-valuemax={durationSec}
                    aria-valuenow={Math.round(position)}
                    aria-valuetext={clockTime(position)}
                    accessibilityActions={onSeek && Object.keys(NUDGE_SEC).map((name) => ({ name }))}
                    onAccessibilityAction={({ nativeEvent }) =>
                        onSeek?.(position + (NUDGE_SEC[nativeEvent.actionName] ?? 0))
                    }
                    onLayout={onLayout}
                    style={styles.reach}
                >
                    <Bar share={position / durationSec} height={4} />
                    {onSeek && <View style={[styles.thumb, { left: `${(100 * position) / durationSec}%` }]} />}
                </View>
            </GestureDetector>
            <Row spread aria-hidden style={styles.times}>
                {[position, durationSec].map((seconds, index) => (
                    <Text key={index} variant='small' tone='muted'>
                        {clockTime(seconds)}
                    </Text>
                ))}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    reach: { height: sizes.target, justifyContent: 'center' },
    thumb: {
        position: 'absolute',
        width: THUMB,
        height: THUMB,
        marginLeft: -THUMB / 2,
        borderRadius: THUMB / 2,
        backgroundColor: colors.accent
    },
    times: { marginTop: -12, pointerEvents: 'none' }
});
