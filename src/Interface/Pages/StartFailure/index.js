import { useTranslation } from 'react-i18next';

import { Empty, Page, Scroll, Text } from 'Interface/Components';

export function StartFailure({ error, erasing, retry }) {
    const { t } = useTranslation();
    const words = erasing ? 'start.erasing' : 'start.opening';
    return (
        <Page>
            <Scroll>
                <Empty
                    icon='database-alert-outline'
                    title={t(`${words}.title`)}
                    body={t(`${words}.body`)}
                    onRetry={retry}
                >
                    <Text variant='small' tone='muted' center selectable>
                        {error.message}
                    </Text>
                </Empty>
            </Scroll>
        </Page>
    );
}
