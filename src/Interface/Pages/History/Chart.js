import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectToday } from 'Data/Live/Session';
import { listDailyXp } from 'Data/User/Progress';
import { Card, Text } from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { useRecords } from 'Managers/Records';
import { shiftDay } from 'Utils/Day';
import { sum } from 'Utils/Numbers';
import styles from './style';

const DAYS = 30;

export function Chart() {
    const { t } = useTranslation();
    const to = useSelector(selectToday);
    const from = shiftDay(to, 1 - DAYS);
    const read = useCallback((db) => listDailyXp(db, from, to), [from, to]);
    const { data } = useRecords('progress', read);

    const amounts = Array.from(
        { length: DAYS },
        (_, index) => data?.find(({ day }) => day === shiftDay(from, index))?.xp ?? 0
    );
    const most = Math.max(1, ...amounts);

    return (
        <Card gap={10}>
            <Text variant='strong'>{t('history.lately', { xp: sum(amounts), days: DAYS })}</Text>
            <Row gap={3} aria-hidden style={styles.chart}>
                {amounts.map((xp, index) => (
                    <View
                        key={index}
                        style={[styles.column, xp > 0 && styles.earned, { height: `${(100 * xp) / most}%` }]}
                    />
                ))}
            </Row>
            <Text variant='small' tone='muted'>
                {t('life.span', { from, to })}
            </Text>
        </Card>
    );
}
