import { useState } from 'react';

import { useServices } from 'Managers/Services';

/** A lesson's video is mounted only once it is asked for and the room has gone quiet, since it takes over the sound. */
export function useVideo(media) {
    const { device, downloads, playback } = useServices();
    const [state, setState] = useState({});

    const start = async () => {
        const saved = await downloads.locate(media);
        if (await playback.lend(() => setState({}))) {
            setState({ uri: saved ? device.files.uri(saved.file) : device.backend.mediaUrl(media) });
        }
    };
    const fail = () => {
        setState({ failed: true });
        downloads.locate(media, { thorough: true });
    };

    return { ...state, start, fail };
}
