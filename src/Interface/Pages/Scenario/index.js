import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { Button, Page } from 'Interface/Components';
import { useScenario } from './back';
import { Outcome } from './Outcome';
import { Situation } from './Situation';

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
            {chosen ? <Outcome {...view} /> : <Situation scenario={scenario} options={options} choose={choose} />}
        </Page>
    );
}
