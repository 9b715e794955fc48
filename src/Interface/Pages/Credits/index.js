import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Line, List, Page, Text } from 'Interface/Components';
import licences from 'res/licences.json';

const PARTS = ['privacy', 'writing', 'sound', 'type'];

function Library({ library: { name, licence, notice, terms } }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <Line title={name} detail={licence} aria-expanded={open} onPress={() => setOpen(!open)}>
                <Icon name={open ? 'chevron-up' : 'chevron-down'} tone='muted' />
            </Line>
            {open && (
                <Text variant='small' tone='muted' selectable>
                    {[notice, licences.terms[terms]].filter(Boolean).join('\n\n')}
                </Text>
            )}
        </>
    );
}

export function Credits({ navigation }) {
    const { t } = useTranslation();
    const header = (
        <>
            {PARTS.map((part) => (
                <Card key={part}>
                    <Line title={t(`credits.${part}.title`)} detail={t(`credits.${part}.body`)} />
                </Card>
            ))}
            <Text variant='label' tone='muted' role='heading'>
                {t('credits.libraries')}
            </Text>
        </>
    );
    return (
        <Page title={t('credits.title')} onBack={navigation.goBack}>
            <List
                data={licences.libraries}
                keyExtractor={({ name }) => name}
                renderItem={({ item }) => <Library library={item} />}
                header={header}
            />
        </Page>
    );
}
