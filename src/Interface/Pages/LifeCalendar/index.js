import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectToday } from 'Data/Live/Session';
import { selectProfile, updateProfile } from 'Data/User/Profile';
import { IconButton, Line, Page, Scroll, Stepper, Text } from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { EXPECTANCY, WEEKS_PER_ROW, weeksLived, weekSpan } from 'Rules/Life';
import { Grid } from './Grid';

export function LifeCalendar({ navigation }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { birthDate, lifeExpectancy } = useSelector(selectProfile);
    const lived = weeksLived(birthDate, useSelector(selectToday));
    const total = lifeExpectancy * WEEKS_PER_ROW;
    const [tapped, setTapped] = useState(null);
    const week = tapped !== null && tapped < total ? tapped : lived;
    const summary = t('life.lived', { count: lived });

    const footer = (
        <Line
            aria-live='polite'
            title={t(week === lived ? 'life.thisWeek' : 'life.week', { week: week + 1 })}
            detail={t('life.span', weekSpan(birthDate, week))}
        >
            <Row gap={0}>
                <IconButton
                    icon='chevron-left'
                    label={t('life.earlier')}
                    disabled={week === 0}
                    onPress={() => setTapped(Math.min(week, total) - 1)}
                />
                <IconButton
                    icon='chevron-right'
                    label={t('life.later')}
                    disabled={week >= total - 1}
                    onPress={() => setTapped(week + 1)}
                />
            </Row>
        </Line>
    );

    return (
        <Page title={t('life.title')} onBack={navigation.goBack} footer={footer}>
            <Scroll gap={4}>
                <Text variant='display'>{summary}</Text>
                <Text variant='small' tone='muted'>
                    {t(lived >= total ? 'life.beyond' : 'life.about')}
                </Text>
                <Grid rows={lifeExpectancy} lived={lived} picked={week} label={summary} onPick={setTapped} />
                <Stepper
                    title={t('life.expectancy')}
                    value={lifeExpectancy}
                    range={EXPECTANCY}
                    onChange={(years) => dispatch(updateProfile({ lifeExpectancy: years }))}
                />
            </Scroll>
        </Page>
    );
}
