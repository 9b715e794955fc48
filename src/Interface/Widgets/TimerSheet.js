import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MINUTE } from 'Constants/Time';
import { Button, Card, Field, Icon, IconButton, Line, Notice, Overlay, Text } from 'Interface/Components';
import { Row, Stack } from 'Interface/Primitives';
import { END_OF_TRACK, TIMER_PRESETS, typedLength } from 'Rules/Timer';
import { useTicking } from './useTicking';

const asFields = (length) => ({ hours: String(Math.floor(length / 60)), minutes: String(length % 60) });

function Preset({ minutes, checked, onPress }) {
    const { t } = useTranslation();
    const tone = checked ? 'accent' : 'text';
    return (
        <Card
            role='radio'
            aria-checked={checked}
            tone={checked ? 'accent' : 'line'}
            padding={11}
            onPress={onPress}
            style={styles.preset}
        >
            <Text variant='title' tone={tone} center>
                {minutes}
                <Text tone={tone}>{` ${t('timer.min')}`}</Text>
            </Text>
        </Card>
    );
}

/**
 * Picks a length of time. `initial` and what `onStart` gets are minutes, or END_OF_TRACK where that is offered.
 * `words` is the key of its `note` and `startUntil`.
 */
export function TimerSheet({ words, initial, offerEndOfTrack, onStart, onCancelTimer, onClose }) {
    const { t } = useTranslation();
    const isListed = initial === END_OF_TRACK || TIMER_PRESETS.includes(initial);
    const [listed, setListed] = useState(isListed ? initial : null);
    const [fields, setFields] = useState(() => asFields(isListed ? 120 : initial));

    const choice = listed ?? typedLength(fields.hours, fields.minutes);
    const thisMinute = useTicking((now) => Math.floor(now / MINUTE));
    const start = () => {
        onClose();
        onStart(choice);
    };

    return (
        <Overlay sheet label={t('timer.title')} onClose={onClose}>
            <Row style={styles.heading}>
                <Stack fill gap={0}>
                    <Text variant='title' role='heading'>
                        {t('timer.title')}
                    </Text>
                    <Text tone='muted'>{t(`${words}.note`)}</Text>
                </Stack>
                <IconButton icon='close' tone='muted' label={t('common.cancel')} onPress={onClose} />
            </Row>
            <Row wrap gap={10} role='radiogroup' aria-label={t('timer.title')}>
                {TIMER_PRESETS.map((minutes) => (
                    <Preset
                        key={minutes}
                        minutes={minutes}
                        checked={listed === minutes}
                        onPress={() => setListed(minutes)}
                    />
                ))}
            </Row>
            {offerEndOfTrack && (
                <Line
                    role='radio'
                    aria-checked={listed === END_OF_TRACK}
                    icon='music-note-outline'
                    tone='text'
                    title={t('timer.endOfTrack')}
                    onPress={() => setListed(END_OF_TRACK)}
                >
                    {listed === END_OF_TRACK ? (
                        <Icon name='radiobox-marked' tone='accent' />
                    ) : (
                        <Icon name='radiobox-blank' tone='muted' />
                    )}
                </Line>
            )}
            {listed ? (
                <Line
                    icon='timer-edit-outline'
                    tone='text'
                    title={t('timer.another')}
                    onPress={() => setListed(null)}
                />
            ) : (
                <Row>
                    {Object.entries(fields).map(([unit, value]) => (
                        <Field
                            key={unit}
                            fill
                            label={t(`timer.${unit}`)}
                            inputMode='numeric'
                            selectTextOnFocus
                            value={value}
                            onChangeText={(text) => setFields({ ...fields, [unit]: text })}
                        />
                    ))}
                </Row>
            )}
            {!choice && <Notice fault>{t('timer.range')}</Notice>}
            <Button disabled={!choice} onPress={start}>
                {typeof choice === 'number'
                    ? t(`${words}.startUntil`, { at: (thisMinute + choice) * MINUTE })
                    : t('timer.start')}
            </Button>
            {onCancelTimer && (
                <Button kind='quiet' onPress={onCancelTimer}>
                    {t('timer.cancel')}
                </Button>
            )}
        </Overlay>
    );
}

const styles = StyleSheet.create({
    heading: { marginRight: -10 },
    preset: { flexGrow: 1, flexBasis: '30%' }
});
