import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listExchanges } from 'Data/User/Mentor';
import {
    Button,
    Confirm,
    Empty,
    Field,
    IconButton,
    List,
    Notice,
    Page,
    ReadFailure,
    Scroll
} from 'Interface/Components';
import { Row, Stack } from 'Interface/Primitives';
import { useRecords } from 'Managers/Records';
import { useServices } from 'Managers/Services';
import { useQuestion } from './back';
import { UrgentHelp } from './CrisisNotice';
import { Exchange } from './Exchange';
import styles from './style';

function Composer() {
    const { t } = useTranslation();
    const { text, setText, length, max, send } = useQuestion();
    return (
        <>
            <Row gap={4}>
                <Field
                    bare
                    fill
                    multiline
                    label={t('mentor.question')}
                    value={text}
                    onChangeText={setText}
                    style={styles.input}
                />
                <IconButton
                    icon='arrow-up-circle'
                    size={40}
                    tone='accent'
                    label={t('mentor.send')}
                    disabled={length === 0 || length > max}
                    onPress={send}
                />
            </Row>
            {length > 0.8 * max && (
                <Notice fault={length > max}>
                    {t(length > max ? 'mentor.tooLong' : 'mentor.length', { length, max })}
                </Notice>
            )}
            <Row spread gap={0}>
                <Stack fill>
                    <Notice icon='robot-outline'>{t('mentor.disclosure')}</Notice>
                </Stack>
                <UrgentHelp />
            </Row>
        </>
    );
}

const renderRow = ({ item }) => <Exchange {...item} />;

export function Mentor({ navigation }) {
    const { t } = useTranslation();
    const { mentor } = useServices();
    const { data, failed, retry, more } = useRecords('mentor', listExchanges);
    const [clearing, setClearing] = useState(false);
    const hasHistory = data?.length > 0;

    return (
        <Page
            title={t('mentor.title')}
            onBack={navigation.goBack}
            actions={
                hasHistory && (
                    <Button kind='quiet' onPress={() => setClearing(true)}>
                        {t('mentor.clear.action')}
                    </Button>
                )
            }
            footer={<Composer />}
        >
            {hasHistory ? (
                <List inverted data={data} renderItem={renderRow} onEndReached={more} />
            ) : (
                <Scroll>
                    {failed && <ReadFailure onRetry={retry} />}
                    {data && <Empty icon='forum-outline' title={t('mentor.empty')} body={t('mentor.about')} />}
                </Scroll>
            )}
            {clearing && (
                <Confirm words='mentor.clear' onConfirm={() => mentor.clear()} onClose={() => setClearing(false)} />
            )}
        </Page>
    );
}
