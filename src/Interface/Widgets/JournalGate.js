import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectPhase } from 'Data/Live/Session';
import { selectJournal } from 'Data/User/Journal';
import { selectAppLock } from 'Data/User/Profile';
import { Button, Empty, Page, Scroll } from 'Interface/Components';
import { Stack } from 'Interface/Primitives';
import { useServices } from 'Managers/Services';
import { colors } from 'res/themes';

/** Stands before every journal screen. While it is locked, what is behind it is not mounted at all. */
export function JournalGate({ children }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { journalLock } = useServices();
    const appLock = useSelector(selectAppLock);
    const { unlocked, answer } = useSelector(selectJournal);
    const covered = useSelector(selectPhase) !== 'active' && appLock;

    useEffect(() => journalLock.enter(), [journalLock]);

    if (appLock && !unlocked) {
        return (
            <Page title={t('journal.title')} onBack={navigation.goBack}>
                <Scroll>
                    <Empty
                        icon='lock-outline'
                        title={t('journal.lock.locked')}
                        body={t(answer === 'error' ? 'toast.lock.error' : 'journal.lock.how')}
                    >
                        <Button onPress={() => journalLock.unlock()}>{t('journal.lock.unlock')}</Button>
                    </Empty>
                </Scroll>
            </Page>
        );
    }
    return (
        <Stack fill>
            <Stack fill aria-hidden={covered} style={covered && styles.hidden}>
                {children}
            </Stack>
            {covered && (
                <Stack style={[StyleSheet.absoluteFill, styles.cover]}>
                    <Empty icon='lock-outline' title={t('journal.lock.locked')} />
                </Stack>
            )}
        </Stack>
    );
}

const styles = StyleSheet.create({
    hidden: { opacity: 0 },
    cover: { backgroundColor: colors.ground }
});
