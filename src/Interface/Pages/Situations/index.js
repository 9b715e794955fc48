import { AREAS } from '@headland/contract';
import { useTranslation } from 'react-i18next';

import { Banner, Bar, Card, Chip, List, NoMatch, Page, SearchField, Sideways, Text } from 'Interface/Components';
import { ScenarioRow } from 'Interface/Widgets';
import { areaArt } from 'res/art';
import { useSituations } from './back';

const renderRow = ({ item }) => <ScenarioRow scenario={item} />;

export function Situations({ navigation }) {
    const { t } = useTranslation();
    const { area, setArea, query, setQuery, scenarios, figures } = useSituations();

    const header = (
        <>
            <SearchField label={t('situations.search')} value={query} onChangeText={setQuery} />
            <Sideways>
                {[null, ...AREAS].map((one) => (
                    <Chip key={one} role='radio' checked={one === area} onPress={() => setArea(one)}>
                        {t(one ? `areas.${one}` : 'common.all')}
                    </Chip>
                ))}
            </Sideways>
            {!query && (
                <Card top={area && <Banner source={areaArt[area]} ratio={4.5} />}>
                    <Text variant='strong'>{t('situations.faced', figures)}</Text>
                    <Bar share={figures.faced / (figures.total || 1)} />
                    <Text variant='small' tone='muted'>
                        {t('situations.reasoned', { count: figures.faced, reasoned: figures.reasoned })}
                    </Text>
                </Card>
            )}
        </>
    );

    return (
        <Page title={t('situations.title')} onBack={navigation.goBack}>
            <List data={scenarios} renderItem={renderRow} header={header} empty={<NoMatch />} />
        </Page>
    );
}
