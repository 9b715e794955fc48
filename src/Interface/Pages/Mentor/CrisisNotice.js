import { useTranslation } from 'react-i18next';

import { CRISIS_LINES } from 'Constants/CrisisLines';
import { Card, Line, Text } from 'Interface/Components';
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
