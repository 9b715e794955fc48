import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectStone } from 'Data/User/Stone';
import { Button, Card, Confirm, Line, Notice, Text } from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { useServices } from 'Managers/Services';
import { dayOf } from 'Utils/Day';

/** Pairs, syncs and unpairs the stone. */
export function StoneCard() {
    const { t } = useTranslation();
    const { stone, device } = useServices();
    const { paired, activity, found, imported, failure } = useSelector(selectStone);
    const [unpairing, setUnpairing] = useState(false);
    const at = paired?.lastSyncAt;
    const lastSync = at ? t('stone.lastSync', { day: dayOf(at), at }) : t('stone.neverSynced');

    return (
        <Card gap={12}>
            <Line
                icon={paired ? 'bluetooth-connect' : 'bluetooth'}
                title={paired?.name ?? t('stone.none')}
                detail={paired ? lastSync : t('stone.about')}
            />
            {found.map((one) => (
                <Line
                    key={one.id}
                    icon='circle-double'
                    tone='accent'
                    title={one.name}
                    label={t('stone.pairWith', { name: one.name })}
                    onPress={() => stone.pair(one)}
                >
                    <Text variant='strong' tone='accent'>
                        {t('stone.pair')}
                    </Text>
                </Line>
            ))}
            {imported !== null && (
                <Text variant='smallStrong' tone='reason' role='status'>
                    {t('stone.imported', { count: imported })}
                </Text>
            )}
            {failure && <Notice fault>{t(`stone.failure.${failure}`)}</Notice>}
            <Row wrap gap={8}>
                <Button
                    kind='outline'
                    icon={paired ? 'sync' : 'magnify'}
                    busy={Boolean(activity)}
                    onPress={() => (paired ? stone.sync() : stone.scan())}
                >
                    {t(`stone.${activity ?? (paired ? 'sync' : 'scan')}`)}
                </Button>
                {(failure === 'off' || failure === 'denied') && (
                    <Button
                        kind='quiet'
                        role='link'
                        onPress={failure === 'off' ? device.links.openBluetoothSettings : device.links.openSettings}
                    >
                        {t('common.openSettings')}
                    </Button>
                )}
                {paired && !activity && (
                    <Button kind='quiet' tone='muted' onPress={() => setUnpairing(true)}>
                        {t('stone.unpair.action')}
                    </Button>
                )}
            </Row>
            {unpairing && (
                <Confirm words='stone.unpair' onConfirm={() => stone.unpair()} onClose={() => setUnpairing(false)} />
            )}
        </Card>
    );
}
