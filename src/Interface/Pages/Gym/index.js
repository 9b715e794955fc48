import { useTranslation } from 'react-i18next';

import { IconButton, Page, Scroll, Text, Tile } from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { ContentMissing, RankCard } from 'Interface/Widgets';
import { useGym } from './back';
import { DailyCard } from './DailyCard';
import { Streak } from './Streak';

export function Gym({ navigation }) {
    const { t } = useTranslation();
    const { today, daily, done, openDaily, name, greeting, dueCount, tally } = useGym(navigation);
    return (
        <Page
            eyebrow={
                <Text variant='small' tone='muted'>
                    {t('common.weekday', { day: today })}
                </Text>
            }
            title={[t(`gym.greeting.${greeting}`), name].filter(Boolean).join(', ')}
            actions={
                <IconButton
                    icon='view-grid-outline'
                    label={t('more.title')}
                    onPress={() => navigation.navigate('More')}
                />
            }
        >
            <Scroll>
                <RankCard totalID='xp'>
                    <Streak />
                </RankCard>
                {daily ? (
                    <>
                        <DailyCard scenario={daily} done={done} onOpen={openDaily} />
                        <Row>
                            <Tile
                                icon='history'
                                title={t('secondLook.title')}
                                detail={t('secondLook.due', { count: dueCount })}
                                onPress={() => navigation.navigate('SecondLook')}
                            />
                            <Tile
                                icon='compass-outline'
                                title={t('situations.title')}
                                detail={t('situations.faced', tally)}
                                onPress={() => navigation.navigate('Situations')}
                            />
                        </Row>
                    </>
                ) : (
                    <ContentMissing kind='scenarios' />
                )}
            </Scroll>
        </Page>
    );
}
