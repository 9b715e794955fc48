import { ROOMS } from '@headland/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectRooms } from 'Data/App/Tracks';
import { selectSpaceUsed } from 'Data/Live/Downloads';
import { Bar, Button, Card, Confirm, Empty, Line, List, Page } from 'Interface/Components';
import { DownloadLine } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import { fileOf, useKeptItems, useRoomDownload } from './back';

function RoomCard({ room }) {
    const { t } = useTranslation();
    const { saved, total, share, bytes, running, start, cancel } = useRoomDownload(useSelector(selectRooms)[room]);
    return (
        <Card gap={10} testID={`room-${room}`}>
            <Line
                icon={room === 'lofi' ? 'music-note-outline' : 'pine-tree'}
                title={t(`rooms.${room}.name`)}
                detail={t('downloads.savedOf', { saved, total })}
            />
            <Bar share={share} />
            {saved < total && (
                <Button kind='outline' icon={running ? 'close' : 'arrow-down'} onPress={running ? cancel : start}>
                    {running ? t('common.cancel') : t('downloads.wholeRoom', { bytes })}
                </Button>
            )}
        </Card>
    );
}

export function Downloads({ navigation }) {
    const { t } = useTranslation();
    const { downloads } = useServices();
    const bytes = useSelector(selectSpaceUsed);
    const [asking, setAsking] = useState(false);

    const header = (
        <>
            {ROOMS.map((room) => (
                <RoomCard key={room} room={room} />
            ))}
            <Line title={t('downloads.used', { bytes })}>
                {bytes > 0 && (
                    <Button kind='quiet' tone='emotion' onPress={() => setAsking(true)}>
                        {t('downloads.removeAll.action')}
                    </Button>
                )}
            </Line>
        </>
    );

    return (
        <Page title={t('downloads.title')} onBack={navigation.goBack}>
            <List
                data={useKeptItems()}
                keyExtractor={(item) => fileOf(item).path}
                renderItem={({ item }) => <DownloadLine media={fileOf(item)} title={item.title} />}
                header={header}
                empty={<Empty icon='tray-arrow-down' title={t('downloads.empty')} body={t('downloads.about')} />}
            />
            {asking && (
                <Confirm
                    words='downloads.removeAll'
                    onConfirm={() => downloads.removeAll()}
                    onClose={() => setAsking(false)}
                />
            )}
        </Page>
    );
}
