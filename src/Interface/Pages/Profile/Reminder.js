import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectToday } from 'Data/Live/Session';
import { selectReminderTime, updateProfile } from 'Data/User/Profile';
import { Button, Line, Notice, Toggle } from 'Interface/Components';
import { MomentPicker } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import { momentOn, timeOf } from 'Utils/Day';

export function Reminder() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { reminders, device } = useServices();
    const time = useSelector(selectReminderTime);
    const today = useSelector(selectToday);
    const [refused, setRefused] = useState(false);

    const pick = useCallback((date) => dispatch(updateProfile({ reminderTime: timeOf(date) })), [dispatch]);
    const toggle = async (on) => (on ? setRefused(!(await reminders.turnOn())) : reminders.turnOff());

    return (
        <>
            <Toggle
                icon='bell-outline'
                title={t('profile.reminder')}
                detail={t('profile.reminderAbout')}
                value={time !== null}
                onChange={toggle}
            />
            {time !== null && (
                <Line icon='clock-outline' title={t('profile.time')}>
                    <MomentPicker
                        mode='time'
                        testID='reminder-time'
                        label={t('profile.time')}
                        value={momentOn(today, time)}
                        text={t('common.time', { at: momentOn(today, time) })}
                        onChange={pick}
                    />
                </Line>
            )}
            {refused && (
                <>
                    <Notice fault>{t('profile.notificationsOff')}</Notice>
                    <Button kind='outline' role='link' onPress={device.links.openSettings}>
                        {t('common.openSettings')}
                    </Button>
                </>
            )}
        </>
    );
}
