import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Scroll, Text } from 'Interface/Components';
import { Stack } from 'Interface/Primitives';
import styles from './style';

/** The second half of a double tap on "Face it" must not spend the one attempt that pays. */
const DOUBLE_TAP_MS = 400;

export function Situation({ scenario, options, choose }) {
    const { t } = useTranslation();
    const [ready, setReady] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Scroll>
            <Text variant='situation' style={styles.situation}>
                {scenario.situation}
            </Text>
            <Text variant='label' tone='muted' role='heading'>
                {t('scenario.ask')}
            </Text>
            <Stack>
                {options.map((option) => (
                    <Card key={option.id} testID='option' onPress={() => choose(option)}>
                        <Text variant='lead'>{option.text}</Text>
                    </Card>
                ))}
                {!ready && <Stack style={StyleSheet.absoluteFill} />}
            </Stack>
        </Scroll>
    );
}
