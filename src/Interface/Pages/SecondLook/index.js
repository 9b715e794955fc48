import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectReviews } from 'Data/App/Scenarios';
import { Empty, List, Page, Text } from 'Interface/Components';
import { ScenarioRow } from 'Interface/Widgets';

export function SecondLook({ navigation }) {
    const { t } = useTranslation();
    const reviews = useSelector(selectReviews);
    return (
        <Page title={t('secondLook.title')} onBack={navigation.goBack}>
            <List
                data={reviews}
                keyExtractor={({ scenario }) => scenario.id}
                renderItem={({ item }) => (
                    <ScenarioRow
                        scenario={item.scenario}
                        note={item.due ? undefined : t('secondLook.later', { day: item.day })}
                    />
                )}
                header={reviews.length > 0 && <Text tone='muted'>{t('secondLook.about')}</Text>}
                empty={<Empty icon='history' title={t('secondLook.empty')} body={t('secondLook.about')} />}
            />
        </Page>
    );
}
