import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { selectRooms } from 'Data/App/Tracks';
import { selectTimerStop } from 'Data/Live/Player';
import { Button, IconButton, List, Notice, Page, Text } from 'Interface/Components';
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
    const [width, onLayout] = useWidth(useWindowDimensions().width);

    const tileWidth = Math.floor((width - 2 * sizes.margin - sizes.gap) / 2);
    const tiles = (tracks) => ({
        data: tracks,
        initialNumToRender: 3,
        renderItem: ({ item }) => <TrackTile track={item} width={tileWidth} onTimer={setTimerTrack} />
    });

    const header = (
        <>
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
            <List
                {...tiles(lofi)}
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.shelf}
                contentContainerStyle={styles.shelfContent}
            />
            <RoomHeading room='nature' />
        </>
    );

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
            <Stack fill onLayout={onLayout}>
                {lofi.length + nature.length === 0 ? (
                    <ContentMissing kind='tracks' />
                ) : (
                    <List
                        {...tiles(nature)}
                        initialNumToRender={2}
                        numColumns={2}
                        columnWrapperStyle={styles.grid}
                        header={header}
                    />
                )}
            </Stack>
            {timerTrack && <SleepTimerSheet track={timerTrack} onClose={() => setTimerTrack(null)} />}
        </Page>
    );
}
