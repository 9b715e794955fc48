import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from 'res/themes';
import { Text } from './Text';

export function XpPill({ xp }) {
    const { t } = useTranslation();
    return (
        <View style={[styles.pill, xp > 0 && styles.gained]}>
            <Text variant='smallStrong' tone={xp > 0 ? 'ground' : 'text'}>
                {t(xp > 0 ? 'common.xpGained' : 'common.xp', { xp })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: 14, backgroundColor: colors.track },
    gained: { backgroundColor: colors.reason }
});
