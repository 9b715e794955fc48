import { useTranslation } from 'react-i18next';

import { Empty, List, Page, Text } from 'Interface/Components';
import { Stack } from 'Interface/Primitives';
import { useHerald } from './back';
import { Story } from './Story';

export function Herald({ navigation }) {
    const { t } = useTranslation();
    const { rows, today, busy, retry } = useHerald();

    const renderRow = ({ item: { story, opens } }) => (
        <Stack>
            {opens && (
                <Text variant='label' tone='muted' role='heading'>
                    {t(opens === today ? 'herald.today' : 'common.weekday', { day: opens })}
                </Text>
            )}
            <Story story={story} />
        </Stack>
    );
    const empty = busy ? (
        <Empty busy title={t('herald.loading')} />
    ) : (
        <Empty icon='newspaper-variant-outline' title={t('herald.empty')} body={t('missing.body')} onRetry={retry} />
    );

    return (
        <Page title={t('herald.title')} onBack={navigation.goBack}>
            <List data={rows} renderItem={renderRow} initialNumToRender={3} empty={empty} />
        </Page>
    );
}
