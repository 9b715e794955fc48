import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from 'Interface/Primitives';
import { IconButton } from './IconButton';
import { Line } from './Line';
import { Text } from './Text';

/** A Line that sets a whole number within `range`. */
export function Stepper({ value, range, onChange, ...line }) {
    const { t } = useTranslation();
    return (
        <Line {...line}>
            <Row gap={0}>
                <IconButton
                    icon='minus'
                    tone='accent'
                    label={t('common.fewer', line)}
                    disabled={value <= range.min}
                    onPress={() => onChange(value - 1)}
                />
                <Text variant='title' center aria-live='polite' style={styles.value}>
                    {value}
                </Text>
                <IconButton
                    icon='plus'
                    tone='accent'
                    label={t('common.more', line)}
                    disabled={value >= range.max}
                    onPress={() => onChange(value + 1)}
                />
            </Row>
        </Line>
    );
}

const styles = StyleSheet.create({
    value: { minWidth: 34 }
});
