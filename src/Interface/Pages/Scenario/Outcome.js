import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button, Card, Icon, Notice, Quotation, Scroll, Text, XpPill } from 'Interface/Components';
import { Row, Stack } from 'Interface/Primitives';

const tagOf = (t, { kind, motive }) => `${t(`scenario.${kind}`)} · ${t(`motives.${motive}`)}`;

function OtherPath({ option }) {
    const { t } = useTranslation();
    // After an emotional choice, the reasoned path is the lesson: it comes first and starts open.
    const [open, setOpen] = useState(option.kind === 'reason');
    return (
        <Card padding={14} aria-expanded={open} onPress={() => setOpen(!open)}>
            <Row gap={8}>
                <Stack fill gap={2}>
                    <Text variant='label' tone={option.kind}>
                        {tagOf(t, option)}
                    </Text>
                    <Text>{option.text}</Text>
                </Stack>
                <Icon name={open ? 'chevron-up' : 'chevron-down'} />
            </Row>
            {open && <Text tone='muted'>{option.outcome}</Text>}
        </Card>
    );
}

export function Outcome({ scenario, options, chosen, xp, quote, replay }) {
    const { t } = useTranslation();
    const tag = tagOf(t, chosen);
    const others = options.filter((option) => option !== chosen).sort((a, b) => b.xp - a.xp);
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(tag);
    }, [tag]);

    return (
        <Scroll>
            <Card tone={chosen.kind} testID='outcome'>
                <Row spread>
                    <Text variant='label' tone={chosen.kind}>
                        {tag}
                    </Text>
                    <XpPill xp={xp} />
                </Row>
                <Text variant='strong'>{chosen.text}</Text>
                <Text>{chosen.outcome}</Text>
                {chosen.kind === 'reason' && xp === 0 && <Notice>{t('scenario.paysOnce')}</Notice>}
                {chosen.kind === 'emotion' && <Notice icon='history'>{t('scenario.returns')}</Notice>}
            </Card>
            <Quotation quote={quote} />
            <Text variant='label' tone='muted' role='heading'>
                {t('scenario.otherPaths')}
            </Text>
            {others.map((option) => (
                <OtherPath key={option.id} option={option} />
            ))}
            <Card tone='accentLine'>
                <Text variant='label' tone='accent' role='heading'>
                    {t('scenario.tryToday')}
                </Text>
                <Text>{scenario.tryToday}</Text>
            </Card>
            <Button kind='quiet' tone='muted' icon='replay' onPress={replay}>
                {t('scenario.replay')}
            </Button>
        </Scroll>
    );
}
