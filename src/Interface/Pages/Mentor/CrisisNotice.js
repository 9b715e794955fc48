import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CRISIS_LINES } from 'Constants/CrisisLines';
import { Button, Card, Line, Overlay, Text } from 'Interface/Components';
import { useServices } from 'Managers/Services';

export function CrisisNotice() {
    const { t } = useTranslation();
    const { locale, links } = useServices().device;
    return (
        <Card tone='accent' role='alert' testID='crisis'>
            <Text variant='strong'>{t('crisis.title')}</Text>
            <Text>{t('crisis.body')}</Text>
            {CRISIS_LINES[locale.country()]?.map(({ name, number }) => (
                <Line
                    key={number}
                    role='link'
                    icon='phone'
                    tone='accent'
                    title={number}
                    detail={name}
                    onPress={() => links.open(`tel:${number.replace(/ /g, '')}`)}
                />
            ))}
        </Card>
    );
}

/** A way to the notice that is always there, since no list of words notices every crisis. */
export function UrgentHelp() {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);
    return (
        <>
            <Button kind='quiet' onPress={() => setOpen(true)}>
                {t('crisis.link')}
            </Button>
            {open && (
                <Overlay sheet label={t('crisis.link')} onClose={close}>
                    <CrisisNotice />
                    <Button kind='quiet' onPress={close}>
                        {t('common.close')}
                    </Button>
                </Overlay>
            )}
        </>
    );
}
