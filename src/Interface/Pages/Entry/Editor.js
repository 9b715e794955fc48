import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MOOD_ICONS } from 'Constants/Moods';
import { Button, Confirm, Field, IconButton, Notice, Page, Scroll, Text } from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { useEditor } from './back';
import { Prompt } from './Prompt';
import styles from './style';

export function Editor({ versions, onClose }) {
    const { t } = useTranslation();
    const { entry, tooLong, change, changed, canSave, save, ...endings } = useEditor(versions, onClose);
    const [asking, setAsking] = useState(null);
    const ask = (ending, icon) => (
        <IconButton icon={icon} label={t(`journal.${ending}.action`)} onPress={() => setAsking(ending)} />
    );
    const field = (name) => ({
        label: t(`journal.fields.${name}`),
        value: entry[name],
        onChangeText: (text) => change(name, text),
        fault: tooLong[name] && t('common.tooLong', { max: tooLong[name] })
    });

    return (
        <Page
            title={t(versions.saved ? 'journal.edit' : 'journal.new')}
            onBack={onClose}
            actions={
                <>
                    {changed && ask('discard', 'eraser')}
                    {versions.saved && ask('remove', 'trash-can-outline')}
                </>
            }
            footer={
                <Button disabled={!canSave} onPress={save}>
                    {t('common.save')}
                </Button>
            }
        >
            <Scroll>
                <Prompt prompt={entry.prompt} onChange={(prompt) => change('prompt', prompt)} />
                <Field {...field('title')} />
                <Field {...field('body')} multiline style={styles.body} />
                <Text variant='label' tone='muted'>
                    {[t('journal.mood'), entry.mood && t(`journal.moods.${entry.mood}`)].filter(Boolean).join(' · ')}
                </Text>
                <Row spread gap={0} role='radiogroup' aria-label={t('journal.mood')}>
                    {Object.keys(MOOD_ICONS)
                        .map(Number)
                        .map((mood) => (
                            <IconButton
                                key={mood}
                                role='radio'
                                icon={MOOD_ICONS[mood]}
                                size={30}
                                tone='muted'
                                label={t(`journal.moods.${mood}`)}
                                checked={entry.mood === mood}
                                onPress={() => change('mood', entry.mood === mood ? null : mood)}
                            />
                        ))}
                </Row>
                {!versions.saved && <Notice icon='cellphone-lock'>{t('journal.onlyHere')}</Notice>}
            </Scroll>
            {asking && (
                <Confirm words={`journal.${asking}`} onConfirm={endings[asking]} onClose={() => setAsking(null)} />
            )}
        </Page>
    );
}
