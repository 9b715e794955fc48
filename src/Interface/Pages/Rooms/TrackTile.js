import { mediaOf } from '@headland/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectDownloadState } from 'Data/Live/Downloads';
import { selectOnline } from 'Data/Live/Session';
import { Icon, Text, Touch } from 'Interface/Components';
import { Stack } from 'Interface/Primitives';
import { DownloadButton, Picture, useDownloadLine, usePlayControl } from 'Interface/Widgets';
import { clockTime } from 'Utils/Numbers';
import styles from './style';

export const TrackTile = memo(function TrackTile({ track, width, onTimer }) {
    const { t } = useTranslation();
    const audio = mediaOf(track, 'audio');
    const { status, button } = usePlayControl(track);
    const downloadLine = useDownloadLine(audio);
    const showsSize = useSelector((state) => selectOnline(state) && selectDownloadState(state, audio) === 'absent');

    const resting =
        showsSize && track.room === 'lofi' ? `${clockTime(track.durationSec)} · ${downloadLine}` : downloadLine;
    const line = status && status !== 'paused' ? t(`player.status.${status}`) : resting;
    const tone = status ? 'accent' : 'text';

    return (
        <View testID={`track-${track.id}`} style={[styles.tile, { width }]}>
            <Touch label={button.label} accessibilityHint={line} onPress={button.onPress}>
                <View>
                    <Picture item={track} style={styles.cover} />
                    <Stack center style={[styles.badge, styles.playBadge]}>
                        <Icon name={button.icon} tone={tone} size={20} />
                    </Stack>
                </View>
                <View style={styles.caption}>
                    <Text variant='smallStrong' tone={tone}>
                        {track.title}
                    </Text>
                    <Text variant='small' tone='muted'>
                        {line}
                    </Text>
                </View>
            </Touch>
            <Touch label={t('timer.for', { title: track.title })} onPress={() => onTimer(track)} style={styles.timer}>
                <Stack center style={styles.badge}>
                    <Icon name='weather-night' size={18} />
                </Stack>
            </Touch>
            <DownloadButton media={audio} title={track.title} style={styles.download} />
        </View>
    );
});
