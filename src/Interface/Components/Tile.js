import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** A way to another screen, sharing a row with others. */
export function Tile({ icon, title, detail, onPress }) {
    return (
        <Card fill gap={1} onPress={onPress} style={styles.tile}>
            <Icon name={icon} tone='reason' />
            <Text variant='strong'>{title}</Text>
            <Text variant='small' tone='muted'>
                {detail}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { alignSelf: 'stretch' }
});
