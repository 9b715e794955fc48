import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAcademyRank } from 'Data/User/Course';
import { selectGymRank } from 'Data/User/Progress';
import { Banner, Bar, Card, Icon, Text } from 'Interface/Components';
import { Row, Stack } from 'Interface/Primitives';
import { rankArt } from 'res/art';
import { colors } from 'res/themes';

function Standing({ track, standing: { rank, next, missing, share }, badge, total, totalID, children }) {
    const { t } = useTranslation();
    const toGo = next ? t(`ranks.toGo.${track}`, { count: missing, rank: t(`ranks.${next.id}`) }) : t('ranks.top');
    return (
        <Card gap={12}>
            <Row>
                {badge}
                <Stack fill gap={5}>
                    <Row spread wrap gap={0}>
                        <Text variant='title' style={styles.rank}>
                            {t(`ranks.${rank.id}`)}
                        </Text>
                        <Text variant='smallStrong' tone='accent' testID={totalID}>
                            {total}
                        </Text>
                    </Row>
                    <Bar share={share} label={toGo} />
                    <Text variant='small' tone='muted'>
                        {toGo}
                    </Text>
                </Stack>
            </Row>
            {children}
        </Card>
    );
}

/** The gym rank, with its badge and the way to the next. */
export function RankCard(props) {
    const { t } = useTranslation();
    const standing = useSelector(selectGymRank);
    const badge = <Banner source={rankArt[standing.rank.id]} ratio={1} style={styles.badge} />;
    return (
        <Standing
            {...props}
            track='gym'
            standing={standing}
            badge={badge}
            total={t('common.xp', { xp: standing.score })}
        />
    );
}

export function AcademyCard() {
    const { t } = useTranslation();
    const standing = useSelector(selectAcademyRank);
    const badge = (
        <Stack center style={styles.seal}>
            <Icon name='bank-outline' tone='accent' size={28} />
        </Stack>
    );
    return (
        <Standing
            track='academy'
            standing={standing}
            badge={badge}
            total={t('academy.lessons', { count: standing.score })}
        />
    );
}

const styles = StyleSheet.create({
    rank: { marginRight: 8 },
    badge: { width: 68 },
    seal: { width: 56, height: 56, margin: 6, borderRadius: 28, borderWidth: 1.5, borderColor: colors.accent }
});
