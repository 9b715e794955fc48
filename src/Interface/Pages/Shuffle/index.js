import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MINUTE } from 'Constants/Time';
import { changeSettings, selectSettings } from 'Data/User/Settings';
import { Button, Page, Text } from 'Interface/Components';
import { Stack } from 'Interface/Primitives';
import { PracticeIntro, TimerSheet } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import { useShuffle } from './back';

function Session({ deadline, onEnd }) {
    const { t } = useTranslation();
    const { letter, word, paused, togglePause, end } = useShuffle(deadline, onEnd);
    const footer = (
        <>
            <Text variant='small' tone='dim' center>
                {t('shuffle.endsAt', { at: deadline })}
            </Text>
            <Button kind='quiet' tone='dim' onPress={end}>
                {t('shuffle.end')}
            </Button>
        </>
    );
    return (
        <Page footer={footer}>
            <StatusBar hidden />
            <Stack fill center>
                <Text variant='display' tone='dim' testID='letter'>
                    {letter}
                </Text>
                <Text
                    variant='giant'
                    tone='dim'
                    center
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    aria-live='polite'
                    testID='word'
                >
                    {word ?? ' '}
                </Text>
                {paused && (
                    <Button kind='quiet' tone='muted' icon='play' onPress={togglePause}>
                        {t('practices.resume')}
                    </Button>
                )}
            </Stack>
        </Page>
    );
}

export function Shuffle() {
    const dispatch = useDispatch();
    const { now } = useServices().device;
    const { wordMinutes } = useSelector(selectSettings);
    const [{ choosing, deadline, result }, setStage] = useState({});

    const start = (minutes) => {
        setStage({ deadline: now() + minutes * MINUTE });
        dispatch(changeSettings({ wordMinutes: minutes }));
    };

    if (deadline) {
        return <Session deadline={deadline} onEnd={(logged) => setStage({ result: logged })} />;
    }
    return (
        <PracticeIntro name='shuffle' result={result} onBegin={() => setStage({ choosing: true })}>
            {choosing && (
                <TimerSheet words='shuffle.timer' initial={wordMinutes} onStart={start} onClose={() => setStage({})} />
            )}
        </PracticeIntro>
    );
}
