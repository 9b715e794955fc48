import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Stack } from 'Interface/Primitives';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** What stands in for content that is loading, missing or out of reach. */
export function Empty({ busy, icon, title, body, onRetry, children }) {
    const { t } = useTranslation();
    return (
        <Stack center style={styles.empty}>
            {busy ? <ActivityIndicator size={32} aria-label={title} /> : <Icon name={icon} tone='reason' size={40} />}
            <Text variant='title' center>
                {title}
            </Text>
            {Boolean(body) && (
                <Text tone='muted' center>
                    {body}
                </Text>
            )}
            {onRetry && (
                <Button kind='outline' icon='refresh' onPress={onRetry}>
                    {t('common.retry')}
                </Button>
            )}
            {children}
        </Stack>
    );
}

export function NoMatch() {
    const { t } = useTranslation();
    return <Empty icon='magnify' title={t('common.noMatch')} body={t('common.tryOtherWords')} />;
}

export function ReadFailure({ onRetry }) {
    const { t } = useTranslation();
    return <Empty icon='database-alert-outline' title={t('common.readFailed')} onRetry={onRetry} />;
}

const styles = StyleSheet.create({
    empty: { flexGrow: 1, paddingVertical: 32, paddingHorizontal: 16 }
});
