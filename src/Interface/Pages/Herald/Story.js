import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Line, Text } from 'Interface/Components';
import { Stack } from 'Interface/Primitives';
import { Picture } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import styles from './style';

export const Story = memo(function Story({ story }) {
    const { t } = useTranslation();
    const { links } = useServices().device;
    const { archive, year, place, category, title, summary, reframe, source, url } = story;
    return (
        <Card testID='story' top={<Picture item={story} name='image' style={styles.image} />}>
            <Text variant='label' tone='reason'>
                {(archive ? [t('herald.archive'), year, place] : [t(`herald.${category}`)]).filter(Boolean).join(' · ')}
            </Text>
            <Text variant='title' role='heading'>
                {title}
            </Text>
            <Text>{summary}</Text>
            <Stack gap={2} style={styles.reframe}>
                <Text variant='label' tone='accent'>
                    {t('herald.reframe')}
                </Text>
                <Text>{reframe}</Text>
            </Stack>
            <Line
                role={url && 'link'}
                title={t('herald.source')}
                detail={source}
                onPress={url && (() => links.open(url))}
            >
                {url && <Icon name='open-in-new' tone='muted' size={20} />}
            </Line>
        </Card>
    );
});
