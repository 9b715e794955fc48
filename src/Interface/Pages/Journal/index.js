import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectJournal } from 'Data/User/Journal';
import { selectAppLock } from 'Data/User/Profile';
import { Button, Empty, IconButton, List, NoMatch, Notice, Page, ReadFailure, SearchField } from 'Interface/Components';
import { useServices } from 'Managers/Services';
import { useJournal } from './back';
import { EntryRow } from './EntryRow';

const renderRow = ({ item }) => <EntryRow {...item} />;
const keyOf = ({ id, day }) => `${day ? 'entry' : 'draft'} ${id}`;

export function Journal({ navigation }) {
    const { t } = useTranslation();
    const { journalLock } = useServices();
    const { query, setQuery, rows, loaded, failed, more, retry } = useJournal();
    const appLock = useSelector(selectAppLock);
    const unprotected = useSelector(selectJournal).answer === 'noPasscode' && appLock;

    const header = (
        <>
            {unprotected && <Notice fault>{t('journal.lock.noPasscode')}</Notice>}
            <SearchField label={t('journal.search')} value={query} onChangeText={setQuery} />
        </>
    );
    const empty = query ? (
        <NoMatch />
    ) : (
        <Empty icon='notebook-outline' title={t('journal.empty')} body={t('journal.onlyHere')} />
    );

    return (
        <Page
            title={t('journal.title')}
            onBack={navigation.goBack}
            actions={
                <IconButton
                    icon={appLock ? 'lock' : 'lock-open-variant-outline'}
                    label={t('journal.lock.title')}
                    checked={appLock}
                    onPress={() => journalLock.setEnabled(!appLock)}
                />
            }
            footer={
                <Button icon='pencil-outline' onPress={() => navigation.navigate('Entry', { id: nanoid() })}>
                    {t('journal.new')}
                </Button>
            }
        >
            {failed ? (
                <ReadFailure onRetry={retry} />
            ) : (
                <List
                    data={rows}
                    keyExtractor={keyOf}
                    renderItem={renderRow}
                    onEndReached={more}
                    header={header}
                    empty={loaded && empty}
                />
            )}
        </Page>
    );
}
