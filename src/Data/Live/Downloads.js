import { createSlice } from '@reduxjs/toolkit';

import { sum } from 'Utils/Numbers';

const put = (table, { path, value }) => {
    if (value) {
        table[path] = value;
    } else {
        delete table[path];
    }
};

/**
 * By media path: `saved` holds `{ file, bytes, version }`, and `jobs` holds `{ percent }` while a download waits or
 * runs and `{ failure }` after it fails.
 */
export const downloadsSlice = createSlice({
    name: 'downloads',
    initialState: { saved: {}, jobs: {}, longLoopBytes: 0 },
    reducers: {
        downloadsFound(state, { payload }) {
            Object.assign(state, payload);
        },
        savedChanged: (state, { payload }) => put(state.saved, payload),
        jobChanged: (state, { payload }) => put(state.jobs, payload)
    }
});

export const { downloadsFound, savedChanged, jobChanged } = downloadsSlice.actions;

export const versionOf = (media) => media.sha256.slice(0, 16);
export const isPicture = (path) => /\.(jpe?g|png|webp)$/.test(path);

export const selectSaved = (state, media) => state.downloads.saved[media.path];
export const selectJob = (state, media) => state.downloads.jobs[media.path];

/** @returns {'absent' | 'running' | 'failed' | 'outdated' | 'saved'} */
export function selectDownloadState(state, media) {
    const [job, saved] = [selectJob(state, media), selectSaved(state, media)];
    if (job) {
        return job.failure ? 'failed' : 'running';
    }
    if (!saved) {
        return 'absent';
    }
    return saved.version === versionOf(media) ? 'saved' : 'outdated';
}

/** Space taken by sound and video. Pictures are small, and come and go by themselves. */
export function selectSpaceUsed({ downloads }) {
    const sizes = Object.entries(downloads.saved).map(([path, { bytes }]) => (isPicture(path) ? 0 : bytes));
    return sum(sizes) + downloads.longLoopBytes;
}
