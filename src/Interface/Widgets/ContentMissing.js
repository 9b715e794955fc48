import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectSync } from 'Data/App/Content';
import { Empty } from 'Interface/Components';
import { useServices } from 'Managers/Services';

/** Stands in for a kind of content that has never been downloaded. */
export function ContentMissing({ kind }) {
    const { t } = useTranslation();
    const { contentSync } = useServices();
    const busy = useSelector(selectSync) === 'running';
    return (
        <Empty
            busy={busy}
            icon='cloud-download-outline'
            title={t(`missing.${kind}`)}
            body={t(busy ? 'missing.running' : 'missing.body')}
            onRetry={busy ? undefined : () => contentSync.retry()}
        />
    );
}
