import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectLesson } from 'Data/App/Lessons';
import { selectScenario } from 'Data/App/Scenarios';
import { listAwards } from 'Data/User/Progress';
import { Empty, Line, List, Page, ReadFailure, XpPill } from 'Interface/Components';
import { useRecords } from 'Managers/Records';
import { Chart } from './Chart';

const ICONS = { scenario: 'shield-sun', lesson: 'bank-outline', stone: 'circle-double' };
const ITEMS = { scenario: selectScenario, lesson: (state, ref) => selectLesson(state, Number(ref)) };

const Award = memo(function Award({ award: { source, ref, amount, day } }) {
    const { t } = useTranslation();
    const title = useSelector((state) => ITEMS[source]?.(state, ref)?.title);
    return (
        <Line
            accessible
            icon={ICONS[source] ?? 'weather-windy'}
            title={title ?? t(`history.source.${source}`)}
            detail={t('common.date', { day })}
        >
            <XpPill xp={amount} />
        </Line>
    );
});

export function History({ navigation }) {
    const { t } = useTranslation();
    const { data, failed, retry, more } = useRecords('progress', listAwards);
    return (
        <Page title={t('history.title')} onBack={navigation.goBack}>
            {failed ? (
                <ReadFailure onRetry={retry} />
            ) : (
                <List
                    data={data}
                    keyExtractor={({ source, ref }) => `${source} ${ref}`}
                    renderItem={({ item }) => <Award award={item} />}
                    onEndReached={more}
                    header={data?.length > 0 && <Chart />}
                    empty={data && <Empty icon='chart-bar' title={t('history.empty')} body={t('history.about')} />}
                />
            )}
        </Page>
    );
}
