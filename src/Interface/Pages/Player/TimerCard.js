import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SECOND } from 'Constants/Time';
import { selectTimer, selectTimerStop } from 'Data/Live/Player';
import { Button, Card, Line } from 'Interface/Components';
import { Row, Stack } from 'Interface/Primitives';
import { SleepTimerSheet, useTicking } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import { clockTime } from 'Utils/Numbers';

function Countdown({ stopAt, onPress }) {
    const { t } = useTranslation();
    const { playback } = useServices();
    const left = useTicking((now) => clockTime(Math.ceil((stopAt - now) / SECOND)), 250);
    return (
        <Row gap={4}>
            <Stack fill>
                <Line
                    icon='weather-night'
                    tone='accent'
                    title={t('timer.left', { left })}
                    detail={t('timer.fades', { at: stopAt })}
                    onPress={onPress}
                >
                    {false}
                </Line>
            </Stack>
            <Button kind='outline' onPress={() => playback.timer.extend()}>
                {t('timer.extend')}
            </Button>
        </Row>
    );
}

export function TimerCard({ track }) {
    const { t } = useTranslation();
    const timer = useSelector(selectTimer);
    const timerStop = useSelector(selectTimerStop);
    const [choosing, setChoosing] = useState(false);
    const choose = () => setChoosing(true);
    const idle = timerStop ? t('timer.stopped', timerStop) : t('timer.off');

    return (
        <Card padding={14} testID='timer'>
            {timer?.stopAt ? (
                <Countdown stopAt={timer.stopAt} onPress={choose} />
            ) : (
                <Line
                    icon='weather-night'
                    tone='accent'
                    title={t('timer.title')}
                    detail={timer ? t('timer.afterTrack') : idle}
                    onPress={choose}
                />
            )}
            {choosing && <SleepTimerSheet track={track} onClose={() => setChoosing(false)} />}
        </Card>
    );
}
