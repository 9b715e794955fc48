import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectToday } from 'Data/Live/Session';
import { Field, Notice, Text } from 'Interface/Components';
import { Row, Stack } from 'Interface/Primitives';
import { birthDateFault, NAME_MAX_CHARS, tidyName } from 'Rules/Life';
import { dayOf, momentOn } from 'Utils/Day';
import { MomentPicker } from './MomentPicker';

/** The state of the name and birth date fields. `check` shows their faults, and returns the values if there are none. */
export function usePersonForm(profile) {
    const today = useSelector(selectToday);
    const [name, setName] = useState(profile?.displayName ?? '');
    const [birthDate, setBirthDate] = useState(profile?.birthDate ?? null);
    const [checked, setChecked] = useState(false);
    const pickDate = useCallback((date) => setBirthDate(dayOf(date)), []);

    const displayName = tidyName(name);
    const nameTooLong = Array.from(displayName).length > NAME_MAX_CHARS;
    const dateFault = birthDateFault(birthDate, today);
    const check = () => {
        setChecked(true);
        return dateFault || nameTooLong ? null : { displayName: displayName || null, birthDate };
    };

    return { today, name, setName, nameTooLong, birthDate, pickDate, dateFault: checked && dateFault, check };
}

export function PersonFields({ form }) {
    const { t } = useTranslation();
    return (
        <Stack gap={20}>
            <Stack gap={6}>
                <Text variant='label' tone='muted'>
                    {t(form.birthDate ? 'person.birthDate' : 'person.unset')}
                </Text>
                <Row>
                    <MomentPicker
                        mode='date'
                        testID='birth-date'
                        label={t('person.birthDate')}
                        text={form.birthDate ? t('common.date', { day: form.birthDate }) : t('person.choose')}
                        value={momentOn(form.birthDate ?? form.today)}
                        onChange={form.pickDate}
                    />
                </Row>
                <Notice fault={Boolean(form.dateFault)}>
                    {t(form.dateFault ? `person.fault.${form.dateFault}` : 'person.why')}
                </Notice>
            </Stack>
            <Field
                label={t('person.name')}
                value={form.name}
                onChangeText={form.setName}
                autoComplete='given-name'
                autoCapitalize='words'
                fault={form.nameTooLong && t('common.tooLong', { max: NAME_MAX_CHARS })}
            />
        </Stack>
    );
}
