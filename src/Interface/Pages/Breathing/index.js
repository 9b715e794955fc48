import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SECOND } from 'Constants/Time';
import { changeSettings, selectSettings } from 'Data/User/Settings';
import { Button, Card, Page, Scroll, Stepper, Text } from 'Interface/Components';
import { Stack } from 'Interface/Primitives';
import { PracticeIntro } from 'Interface/Widgets';
import { CYCLE_MS, CYCLES } from 'Rules/Breathing';
import { clockTime } from 'Utils/Numbers';
import { useBreathing } from './back';
import { Square } from './Square';

function Session({ cycles, onEnd }) {
    const { t } = useTranslation();
    const { step, phase, cycle, count, elapsedMs, paused, togglePause, end } = useBreathing(cycles, onEnd);
    return (
        <Page
            title={t('breathing.title')}
            backIcon='close'
            onBack={end}
            footer={
                <Button kind={paused ? 'main' : 'outline'} onPress={togglePause}>
                    {t(paused ? 'practices.resume' : 'practices.pause')}
                </Button>
            }
        >
            <Scroll>
                <Stack fill center>
                    <Square step={step} elapsedMs={elapsedMs} paused={paused}>
                        <Text variant='title' center aria-live='polite'>
                            {t(paused ? 'practices.paused' : `breathing.${phase}`)}
                        </Text>
                        <Text variant='giant' tone='accent' aria-hidden>
                            {count}
                        </Text>
                    </Square>
                    <Text tone='muted'>{t('breathing.cycle', { cycle, cycles })}</Text>
                </Stack>
            </Scroll>
        </Page>
    );
}

export function Breathing() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { cycles } = useSelector(selectSettings);
    const [{ running, result }, setStage] = useState({});

    if (running) {
        return <Session cycles={cycles} onEnd={(logged) => setStage({ result: logged })} />;
    }
    return (
        <PracticeIntro name='breathing' result={result} onBegin={() => setStage({ running: true })}>
            <Card padding={14}>
                <Stepper
                    title={t('breathing.cycles')}
                    detail={clockTime((cycles * CYCLE_MS) / SECOND)}
                    value={cycles}
                    range={CYCLES}
                    onChange={(value) => dispatch(changeSettings({ cycles: value }))}
                />
            </Card>
        </PracticeIntro>
    );
}
