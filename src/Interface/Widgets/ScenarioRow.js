import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectToday } from 'Data/Live/Session';
import { selectStandings } from 'Data/User/Attempts';
import { Card, Line } from 'Interface/Components';
import { scenarioState } from 'Rules/Gym';

const LOOKS = {
    new: { icon: 'circle-outline', tone: 'muted' },
    reason: { icon: 'check-circle', tone: 'reason' },
    emotion: { icon: 'waves', tone: 'emotion' },
    due: { icon: 'history', tone: 'accent' }
};

/** A scenario in a list, with its state or a `note` in place of it. */
export const ScenarioRow = memo(function ScenarioRow({ scenario, note }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const state = useSelector((all) => scenarioState(selectStandings(all)[scenario.id], selectToday(all)));
    return (
        <Card padding={14} onPress={() => navigation.navigate('Scenario', { id: scenario.id })}>
            <Line
                {...LOOKS[state]}
                title={scenario.title}
                detail={`${t(`areas.${scenario.tags[0]}`)} · ${note ?? t(`situations.state.${state}`)}`}
            />
        </Card>
    );
});
