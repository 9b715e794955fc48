import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectProfile } from 'Data/User/Profile';
import { selectStreak } from 'Data/User/Progress';
import { Card, Confirm, Line, Page, Scroll, Toggle } from 'Interface/Components';
import { AcademyCard, RankCard, StoneCard } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import { Language } from './Language';
import { Reminder } from './Reminder';

export function Profile({ navigation }) {
    const { t } = useTranslation();
    const { journalLock, eraseAll } = useServices();
    const { displayName, birthDate, appLock } = useSelector(selectProfile);
    const { best } = useSelector(selectStreak);
    const [erasing, setErasing] = useState(false);
    const open = (page) => () => navigation.navigate(page);

    return (
        <Page title={t('tabs.Profile')}>
            <Scroll>
                <Card>
                    <Line
                        icon='account-outline'
                        testID='details'
                        title={displayName ?? t('profile.noName')}
                        detail={t('profile.born', { day: birthDate })}
                        onPress={open('Details')}
                    />
                </Card>
                <RankCard>
                    <Line
                        icon='chart-bar'
                        title={t('history.title')}
                        detail={t('profile.bestStreak', { count: best })}
                        onPress={open('History')}
                    />
                </RankCard>
                <AcademyCard />
                <StoneCard />
                <Card gap={10}>
                    <Reminder />
                    <Toggle
                        icon='lock-outline'
                        title={t('journal.lock.title')}
                        detail={t('journal.lock.how')}
                        value={appLock}
                        onChange={(on) => journalLock.setEnabled(on)}
                    />
                </Card>
                <Language />
                <Card>
                    <Line icon='information-outline' title={t('credits.title')} onPress={open('Credits')} />
                    <Line
                        icon='trash-can-outline'
                        tone='emotion'
                        title={t('profile.erase.name')}
                        onPress={() => setErasing(true)}
                    />
                </Card>
            </Scroll>
            {erasing && (
                <Confirm
                    words='profile.erase'
                    onConfirm={async () => (await journalLock.allows()) && eraseAll()}
                    onClose={() => setErasing(false)}
                />
            )}
        </Page>
    );
}
