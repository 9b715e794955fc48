import { useCallback } from 'react';

import { readEntry } from 'Data/User/Journal';
import { Page, ReadFailure } from 'Interface/Components';
import { useRecords } from 'Managers/Records';
import { Editor } from './Editor';

export function Entry({ navigation, route }) {
    const { id, prompt = null } = route.params;
    const read = useCallback((db) => readEntry(db, id), [id]);
    const { data, failed, retry } = useRecords(null, read);

    return data ? (
        <Editor
            versions={{ ...data, blank: { id, title: '', body: '', mood: null, prompt } }}
            onClose={navigation.goBack}
        />
    ) : (
        <Page onBack={navigation.goBack}>{failed && <ReadFailure onRetry={retry} />}</Page>
    );
}
