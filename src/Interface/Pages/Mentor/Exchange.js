import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectOnline } from 'Data/Live/Session';
import { Button, Card, Notice, Quotation, Text } from 'Interface/Components';
import { Row, Stack } from 'Interface/Primitives';
import { useServices } from 'Managers/Services';
import { CrisisNotice } from './CrisisNotice';
import styles from './style';

/** The paragraph with which the backend ends its advice: a quote, then its author and source. */
const CITATION = /\n\n“(.+)”\n(.+) · (.+)$/;

function Reply({ reply }) {
    const [advice, text, author, source] = reply.split(CITATION);
    return (
        <Card testID='reply' style={styles.reply}>
            <Text selectable>{advice}</Text>
            <Quotation quote={text && { text, author, source }} />
        </Card>
    );
}

function Unanswered({ id, failed }) {
    const { t } = useTranslation();
    const { mentor } = useServices();
    const asking = useSelector((state) => state.session.asking === id);
    const online = useSelector(selectOnline);
    const waiting = asking ? 'mentor.asking' : 'mentor.pending';
    return (
        <Row gap={4} style={styles.status}>
            <Notice icon={asking ? 'dots-horizontal' : 'clock-outline'} fault={failed}>
                {t(failed ? 'mentor.failed' : waiting)}
            </Notice>
            {(failed || (online && !asking)) && (
                <Button kind='quiet' onPress={() => mentor.resend(id)}>
                    {t('common.retry')}
                </Button>
            )}
        </Row>
    );
}

export const Exchange = memo(function Exchange({ id, question, status, reply, crisis }) {
    const { t } = useTranslation();
    return (
        <Stack gap={8}>
            <View style={styles.question}>
                <Text selectable>{question}</Text>
            </View>
            {Boolean(crisis) && <CrisisNotice />}
            {status === 'sent' ? (
                <Reply reply={reply ?? t('mentor.declined')} />
            ) : (
                <Unanswered id={id} failed={status === 'failed'} />
            )}
        </Stack>
    );
});
