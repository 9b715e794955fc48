import { mediaOf } from '@headland/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectPlayerItem } from 'Data/Live/Player';
import { Page, Scroll, Text } from 'Interface/Components';
import { Stack, useWidth } from 'Interface/Primitives';
import { DownloadButton, Picture, SeekBar, usePlayControl } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import { Controls } from './Controls';
import styles from './style';
import { TimerCard } from './TimerCard';

function NowPlaying({ item, onClose }) {
    const { t } = useTranslation();
    const { playback } = useServices();
    const { status, button } = usePlayControl(item);
    const [width, onLayout] = useWidth();
    const { room, title, description, durationSec } = item;
    const about = room === 'nature' ? t('player.endless', { description }) : description;
    const line = { buffering: t('player.status.buffering'), failed: t('player.failed') }[status] ?? about;

    return (
        <Page
            backIcon='chevron-down'
            onBack={onClose}
            eyebrow={
                <Text variant='label' tone='muted' center>
                    {t(`rooms.${room}.name`)}
                </Text>
            }
            actions={<DownloadButton media={mediaOf(item, 'audio')} title={title} />}
        >
            <Scroll gap={16}>
                <Picture item={item} style={[styles.cover, width > 0 && { maxHeight: width }]} />
                <Stack gap={0} onLayout={onLayout}>
                    <Text variant='display' role='heading'>
                        {title}
                    </Text>
                    <Text tone={status === 'failed' ? 'emotion' : 'muted'} aria-live='polite'>
                        {line}
                    </Text>
                    {room !== 'nature' && (
                        <SeekBar
                            durationSec={durationSec}
                            onSeek={room === 'lofi' ? (position) => playback.seek(position) : undefined}
                        />
                    )}
                </Stack>
                <Controls room={room} button={button} />
                {room !== 'nsdr' && <TimerCard track={item} />}
            </Scroll>
        </Page>
    );
}

export function Player({ navigation }) {
    const item = useSelector(selectPlayerItem);
    useEffect(() => {
        if (!item) {
            navigation.goBack();
        }
    }, [item, navigation]);
    return item && <NowPlaying item={item} onClose={navigation.goBack} />;
}
