import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectRooms } from 'Data/App/Tracks';
import { selectTimerStop } from 'Data/Live/Player';
import { Button, IconButton, Notice, Page, Scroll, Sideways, Text } from 'Interface/Components';
import { Row, Stack, useWidth } from 'Interface/Primitives';
import { ContentMissing, SleepTimerSheet } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import { sizes } from 'res/themes';
import styles from './style';
import { TrackTile } from './TrackTile';

function RoomHeading({ room, count, children }) {
    const { t } = useTranslation();
    return (
        <Row>
            <Stack fill gap={0}>
                <Text variant='title' role='heading'>
                    {t(`rooms.${room}.title`)}
                </Text>
                <Text variant='small' tone='muted'>
                    {t(`rooms.${room}.about`, { count })}
                </Text>
            </Stack>
            {children}
        </Row>
    );
}

export function Rooms({ navigation }) {
    const { t } = useTranslation();
    const { playback } = useServices();
    const { lofi, nature } = useSelector(selectRooms);
    const timerStop = useSelector(selectTimerStop);
    const [timerTrack, setTimerTrack] = useState(null);
    const [width, onLayout] = useWidth();

    const tiles = (tracks) =>
        width > 0 &&
        tracks.map((track) => (
            <TrackTile
                key={track.id}
                track={track}
                width={Math.floor((width - sizes.gap) / 2)}
                onTimer={setTimerTrack}
            />
        ));

    return (
        <Page
            title={t('rooms.title')}
            onBack={navigation.goBack}
            actions={
                <IconButton
                    icon='tray-arrow-down'
                    label={t('downloads.title')}
                    onPress={() => navigation.navigate('Downloads')}
                />
            }
        >
            <Scroll>
                {lofi.length + nature.length === 0 ? (
                    <ContentMissing kind='tracks' />
                ) : (
                    <Stack onLayout={onLayout}>
                        {timerStop && <Notice icon='weather-night'>{t('timer.stopped', timerStop)}</Notice>}
                        <RoomHeading room='lofi' count={lofi.length}>
                            <Button
                                kind='outline'
                                icon='play'
                                disabled={lofi.length === 0}
                                onPress={() => playback.playRoom('lofi')}
                            >
                                {t('rooms.playRoom')}
                            </Button>
                        </RoomHeading>
                        <Sideways gap={sizes.gap}>{tiles(lofi)}</Sideways>
                        <RoomHeading room='nature' />
                        <Row wrap style={styles.grid}>
                            {tiles(nature)}
                        </Row>
                    </Stack>
                )}
            </Scroll>
            {timerTrack && <SleepTimerSheet track={timerTrack} onClose={() => setTimerTrack(null)} />}
        </Page>
    );
}
