import { useTranslation } from 'react-i18next';

import { Button, IconButton, Text } from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { shuffle } from 'Utils/Random';

/** An optional question to write from. */
export function Prompt({ prompt, onChange }) {
    const { t } = useTranslation();
    const another = () =>
        onChange(shuffle(t('journal.prompts', { returnObjects: true })).find((one) => one !== prompt));

    return prompt ? (
        <Row gap={0}>
            <Text variant='quote' tone='accent' fill>
                {prompt}
            </Text>
            <IconButton icon='refresh' tone='muted' label={t('journal.anotherPrompt')} onPress={another} />
            <IconButton icon='close' tone='muted' label={t('journal.removePrompt')} onPress={() => onChange(null)} />
        </Row>
    ) : (
        <Row>
            <Button kind='outline' icon='lightbulb-outline' onPress={another}>
                {t('journal.addPrompt')}
            </Button>
        </Row>
    );
}
