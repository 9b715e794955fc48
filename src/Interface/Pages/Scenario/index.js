import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { Button, Card, Page, Scroll, Text } from 'Interface/Components';
import { useScenario } from './back';
import { Outcome } from './Outcome';
import styles from './style';

export function Scenario({ navigation, route }) {
    const { t } = useTranslation();
    const { choose, ...view } = useScenario(route.params);
    const { scenario, options, chosen } = view;

    const reflect = () =>
        navigation.navigate('Entry', { id: nanoid(), prompt: t('scenario.prompt', { title: scenario.title }) });
    const footer = chosen && (
        <>
            <Button testID='outcome-done' onPress={navigation.goBack}>
                {t('common.done')}
            </Button>
            <Button kind='quiet' onPress={reflect}>
                {t('scenario.reflect')}
            </Button>
        </>
    );

    return (
        <Page title={t(`areas.${scenario.tags[0]}`)} backIcon='close' onBack={navigation.goBack} footer={footer}>
            {chosen ? (
                <Outcome {...view} />
            ) : (
                <Scroll>
                    <Text variant='situation' style={styles.situation}>
                        {scenario.situation}
                    </Text>
                    <Text variant='label' tone='muted' role='heading'>
                        {t('scenario.ask')}
                    </Text>
                    {options.map((option) => (
                        <Card key={option.id} testID='option' onPress={() => choose(option)}>
                            <Text variant='lead'>{option.text}</Text>
                        </Card>
                    ))}
                </Scroll>
            )}
        </Page>
    );
}
