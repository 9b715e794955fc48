import { mediaOf } from '@headland/contract';
import { shallowEqual, useSelector } from 'react-redux';

import { selectLessons } from 'Data/App/Lessons';
import { selectGuides, selectTracks } from 'Data/App/Tracks';
import { selectDownloadState, selectJob } from 'Data/Live/Downloads';
import { useServices } from 'Managers/Services';
import { sum } from 'Utils/Numbers';

export const fileOf = (item) => mediaOf(item, 'audio') ?? mediaOf(item, 'video');

/** Every track, guide and lesson whose file is on the phone or on its way. */
export function useKeptItems() {
    return useSelector(
        (state) =>
            [...selectTracks(state), ...selectGuides(state), ...selectLessons(state)].filter(
                (item) => fileOf(item) && selectDownloadState(state, fileOf(item)) !== 'absent'
            ),
        shallowEqual
    );
}

/** A whole room as one download. */
export function useRoomDownload(tracks) {
    const { downloads } = useServices();
    const files = tracks.map(fileOf);
    const states = useSelector((state) => files.map((file) => selectDownloadState(state, file)), shallowEqual);
    const underway = useSelector((state) => sum(files.map((file) => selectJob(state, file)?.percent ?? 0)) / 100);
    const missing = files.filter((_, index) => states[index] !== 'saved');
    const saved = files.length - missing.length;

    return {
        saved,
        total: files.length,
        share: (saved + underway) / (files.length || 1),
        bytes: sum(missing.map(({ bytes }) => bytes)),
        running: missing.length > 0 && states.every((state) => state === 'saved' || state === 'running'),
        start: () =>
            tracks.forEach((track) => {
                downloads.save(mediaOf(track, 'cover'));
                downloads.save(fileOf(track));
            }),
        cancel: () => missing.forEach((file) => downloads.cancel(file))
    };
}
