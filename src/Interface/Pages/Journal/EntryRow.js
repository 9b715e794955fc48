import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { MOOD_ICONS } from 'Constants/Moods';
import { Card, Icon, Text } from 'Interface/Components';
import { Row } from 'Interface/Primitives';

/** An entry, or a draft, which has no day yet. */
export const EntryRow = memo(function EntryRow({ id, day, title, excerpt, mood }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Card gap={2} testID={day ? 'entry' : 'draft'} onPress={() => navigation.navigate('Entry', { id })}>
            <Row gap={4}>
                <Text variant='label' tone={day ? 'muted' : 'accent'} fill>
                    {day ? t('common.date', { day }) : t('journal.draft')}
                </Text>
                {Boolean(mood) && (
                    <>
                        <Icon name={MOOD_ICONS[mood]} tone='reason' size={18} />
                        <Text variant='small' tone='reason'>
                            {t(`journal.moods.${mood}`)}
                        </Text>
                    </>
                )}
            </Row>
            {Boolean(title.trim()) && (
                <Text variant='title' numberOfLines={2}>
                    {title}
                </Text>
            )}
            {Boolean(excerpt) && (
                <Text tone='muted' numberOfLines={2}>
                    {excerpt}
                </Text>
            )}
        </Card>
    );
});
