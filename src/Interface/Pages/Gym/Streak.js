import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectStreak } from 'Data/User/Progress';
import { Icon, Text } from 'Interface/Components';
import { Gradient, Row, Stack } from 'Interface/Primitives';
import styles from './style';

function Day({ day, active, isToday }) {
    const { t } = useTranslation();
    const waiting = isToday ? 'accent' : 'muted';
    return (
        <Stack
            center
            accessible
            role='img'
            aria-label={t(active ? 'gym.dayDone' : 'gym.dayOpen', { day })}
            style={[styles.day, isToday && !active && styles.today]}
        >
            {active && <Gradient name='accent' />}
            <Text variant='label' tone={active ? 'onAccent' : waiting} allowFontScaling={false} style={styles.initial}>
                {t('gym.dayInitial', { day })}
            </Text>
        </Stack>
    );
}

export function Streak() {
    const { t } = useTranslation();
    const { current, best, week } = useSelector(selectStreak);
    return (
        <Row spread wrap gap={6} style={styles.streak}>
            <Row gap={4}>
                <Icon name='fire' tone={current > 0 ? 'accent' : 'muted'} size={22} />
                <Stack gap={0}>
                    <Text variant='smallStrong' testID='streak'>
                        {t('gym.streak', { count: current })}
                    </Text>
                    {best > current && (
                        <Text variant='small' tone='muted'>
                            {t('gym.best', { count: best })}
                        </Text>
                    )}
                </Stack>
            </Row>
            <Row gap={4}>
                {week.map((day, index) => (
                    <Day key={day.day} {...day} isToday={index === week.length - 1} />
                ))}
            </Row>
        </Row>
    );
}
