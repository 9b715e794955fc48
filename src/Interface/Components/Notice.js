import { StyleSheet } from 'react-native';

import { Row } from 'Interface/Primitives';
import { Icon } from './Icon';
import { Text } from './Text';

/** A line of explanation. A `fault` is announced to screen readers. */
export function Notice({ icon = 'information-outline', fault, children }) {
    const tone = fault ? 'emotion' : 'muted';
    return (
        <Row gap={8} role={fault ? 'alert' : undefined} aria-live={fault ? 'polite' : undefined} style={styles.notice}>
            <Icon name={fault ? 'alert-circle-outline' : icon} tone={tone} size={18} />
            <Text variant='small' tone={tone}>
                {children}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({
    notice: { alignItems: 'flex-start', flexShrink: 1 }
});
