import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from 'Interface/Primitives';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Asks before something that cannot be undone. `words` is the key of a `title`, `body` and `action`. */
export function Confirm({ words, onConfirm, onClose }) {
    const { t } = useTranslation();
    const confirm = () => {
        onClose();
        onConfirm();
    };
    return (
        <Overlay label={t(`${words}.title`)} onClose={onClose}>
            <Text variant='title' role='heading'>
                {t(`${words}.title`)}
            </Text>
            <Text tone='muted'>{t(`${words}.body`)}</Text>
            <Row wrap style={styles.actions}>
                <Button kind='quiet' tone='text' onPress={onClose}>
                    {t('common.cancel')}
                </Button>
                <Button kind='quiet' tone='emotion' onPress={confirm}>
                    {t(`${words}.action`)}
                </Button>
            </Row>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    actions: { justifyContent: 'flex-end' }
});
