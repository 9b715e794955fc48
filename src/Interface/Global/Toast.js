import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SECOND } from 'Constants/Time';
import { hideToast, selectInForeground } from 'Data/Live/Session';
import { Button, IconButton, Text } from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { useServices } from 'Managers/Services';

const SHOWN_MS = 10 * SECOND;

export function Toast({ toast, style }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const services = useServices();
    const seen = useSelector(selectInForeground);
    const message = t(`toast.${toast.message}`);

    useEffect(() => {
        if (!seen) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(message);
        const timer = setTimeout(() => dispatch(hideToast()), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [dispatch, toast, message, seen]);

    const retry = () => {
        dispatch(hideToast());
        services[toast.retry.worker].retry();
    };

    return (
        <Row gap={0} role='alert' style={style}>
            <Text variant='small' fill style={styles.message}>
                {message}
            </Text>
            {toast.retry && (
                <Button kind='quiet' onPress={retry}>
                    {t('common.retry')}
                </Button>
            )}
            <IconButton
                icon='close'
                tone='muted'
                size={20}
                label={t('common.dismiss')}
                onPress={() => dispatch(hideToast())}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    message: { paddingLeft: 16, paddingVertical: 10 }
});
