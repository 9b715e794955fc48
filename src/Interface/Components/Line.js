import { StyleSheet, View } from 'react-native';

import { Stack } from 'Interface/Primitives';
import { sizes } from 'res/themes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** A row with an icon, a title, a detail, and `children` at its end. One that leads somewhere ends in a chevron. */
export function Line({ icon, tone = 'reason', title, detail, children, ...props }) {
    const Frame = props.onPress ? Touch : View;
    return (
        <Frame {...props} style={styles.line}>
            {icon && <Icon name={icon} tone={tone} />}
            <Stack fill gap={0}>
                <Text variant='strong'>{title}</Text>
                {Boolean(detail) && (
                    <Text variant='small' tone='muted'>
                        {detail}
                    </Text>
                )}
            </Stack>
            {children ?? (props.onPress && <Icon name='chevron-right' tone='muted' />)}
        </Frame>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: sizes.gap, minHeight: sizes.target }
});
