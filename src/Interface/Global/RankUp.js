import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';

import { celebrate, selectNewRanks } from 'Data/User/RankUp';
import { Banner, Button, Icon, Overlay, Text } from 'Interface/Components';
import { rankArt } from 'res/art';

/** One modal for whatever ranks were just reached, on either track. */
export function RankUp() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const ranks = useSelector(selectNewRanks);
    // Kept here as well, so that the modal closes even if the phone cannot write.
    const [closed, setClosed] = useState('');

    const ids = ranks.map(({ id }) => id).join();
    if (ranks.length === 0 || ids === closed) {
        return null;
    }
    const close = () => {
        setClosed(ids);
        dispatch(celebrate(ranks));
    };

    return (
        <Overlay label={t('ranks.reached.gym')} onClose={close}>
            {ranks.map(({ track, id }) => (
                <Animated.View key={id} entering={FadeIn.duration(900)} style={styles.rank}>
                    {track === 'gym' ? (
                        <Banner source={rankArt[id]} ratio={1} style={styles.badge} />
                    ) : (
                        <Icon name='bank-outline' tone='accent' size={72} />
                    )}
                    <Text variant='label' tone='accent'>
                        {t(`ranks.reached.${track}`)}
                    </Text>
                    <Text variant='display' role='heading' center>
                        {t(`ranks.${id}`)}
                    </Text>
                    <Text tone='muted' center>
                        {t(`ranks.meaning.${id}`)}
                    </Text>
                </Animated.View>
            ))}
            <Button onPress={close}>{t('common.continue')}</Button>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    rank: { alignItems: 'center', gap: 6, paddingBottom: 8 },
    badge: { width: 136 }
});
