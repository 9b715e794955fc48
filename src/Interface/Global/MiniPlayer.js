import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectTimer, selectTimerStop } from 'Data/Live/Player';
import { Icon, IconButton, Text, Touch } from 'Interface/Components';
import { Row, Stack } from 'Interface/Primitives';
import { Picture, usePlayControl } from 'Interface/Widgets';
import { timerLine } from 'Managers/Language';
import { useServices } from 'Managers/Services';

export function MiniPlayer({ item, style }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { playback } = useServices();
    const { status, button } = usePlayControl(item);
    const timer = useSelector(selectTimer);
    const timerStop = useSelector(selectTimerStop);

    const trouble = (status === 'buffering' || status === 'failed') && t(`player.status.${status}`);
    const notes = [
        trouble,
        timer && timerLine(t, timer),
        timerStop && t('timer.stoppedShort', { at: timerStop.at })
    ].filter(Boolean);
    const line = notes.join(' · ') || t(`rooms.${item.room}.name`);

    return (
        <Row gap={0} testID='mini-player' style={style}>
            <Touch
                label={t('player.open', { title: item.title, line })}
                onPress={() => navigation.navigate('Player')}
                style={styles.summary}
            >
                <Picture item={item} style={styles.cover} />
                <Stack fill gap={0}>
                    <Text variant='smallStrong' numberOfLines={1}>
                        {item.title}
                    </Text>
                    <Row gap={4}>
                        {timer && <Icon name='weather-night' tone='accent' size={14} />}
                        <Text variant='small' tone='muted' numberOfLines={1}>
                            {line}
                        </Text>
                    </Row>
                </Stack>
            </Touch>
            <IconButton {...button} size={28} />
            <IconButton
                icon='close'
                tone='muted'
                size={20}
                label={t('player.dismiss')}
                onPress={() => playback.dismiss()}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8, paddingRight: 0 },
    cover: { width: 42, height: 42, borderRadius: 8 }
});
