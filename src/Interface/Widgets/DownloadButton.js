import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDownloadState, selectJob, selectSaved } from 'Data/Live/Downloads';
import { selectOnline } from 'Data/Live/Session';
import { Confirm, IconButton, Line } from 'Interface/Components';
import { useServices } from 'Managers/Services';

const LOOKS = {
    absent: { icon: 'arrow-down-circle-outline', tone: 'muted' },
    running: { tone: 'accent' },
    failed: { icon: 'refresh', tone: 'emotion' },
    outdated: { icon: 'update', tone: 'reason' },
    saved: { icon: 'check-circle', tone: 'reason' }
};

function useDownload(media) {
    const state = useSelector((all) => selectDownloadState(all, media));
    const percent = useSelector((all) => selectJob(all, media)?.percent ?? 0);
    return { state, percent };
}

/** A few words on where a file is: its size, its progress, or that it needs a connection. */
export function useDownloadLine(media) {
    const { t } = useTranslation();
    const { state, percent } = useDownload(media);
    const unreachable = useSelector((all) => !selectOnline(all) && !selectSaved(all, media));
    return t(`downloads.line.${unreachable ? 'offline' : state}`, { percent, bytes: media.bytes });
}

/** Downloads, cancels, retries, updates or removes a file, whichever comes next. */
export function DownloadButton({ media, title, savedLook, style }) {
    const { t } = useTranslation();
    const { downloads } = useServices();
    const { state, percent } = useDownload(media);
    const [asking, setAsking] = useState(false);
    const actions = { running: () => downloads.cancel(media), saved: () => setAsking(true) };

    return (
        <>
            <IconButton
                icon={`circle-slice-${1 + Math.floor((percent * 7) / 100)}`}
                {...LOOKS[state]}
                {...(state === 'saved' && savedLook)}
                size={22}
                label={t(`downloads.action.${state}`, { title })}
                onPress={actions[state] ?? (() => downloads.save(media))}
                style={style}
            />
            {asking && (
                <Confirm
                    words='downloads.remove'
                    onConfirm={() => downloads.remove(media)}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}

/** A file's name, where it is, and its button. */
export function DownloadLine(props) {
    return (
        <Line title={props.title} detail={useDownloadLine(props.media)}>
            <DownloadButton {...props} savedLook={{ icon: 'trash-can-outline', tone: 'muted' }} />
        </Line>
    );
}
