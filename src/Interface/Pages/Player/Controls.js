import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { changeSettings, selectSettings } from 'Data/User/Settings';
import { IconButton, PlayButton } from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { useServices } from 'Managers/Services';
import styles from './style';

function Mode({ name, icon }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const on = useSelector(selectSettings)[name];
    return (
        <IconButton
            icon={icon}
            tone='muted'
            label={t(`player.${name}`)}
            checked={on}
            onPress={() => dispatch(changeSettings({ [name]: !on }))}
        />
    );
}

export function Controls({ room, button }) {
    const { t } = useTranslation();
    const { playback } = useServices();
    const skip = (direction) =>
        room !== 'nsdr' && (
            <IconButton
                icon={`skip-${direction}`}
                size={36}
                label={t(`player.${direction}`)}
                onPress={() => playback[direction]()}
            />
        );
    return (
        <Row gap={0} style={styles.controls}>
            {room === 'lofi' && <Mode name='shuffle' icon='shuffle-variant' />}
            {skip('previous')}
            <PlayButton {...button} />
            {skip('next')}
            {room === 'lofi' && <Mode name='repeat' icon='repeat-once' />}
        </Row>
    );
}
