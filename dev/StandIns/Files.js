import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, concatBytes } from '@noble/hashes/utils';
import { fromByteArray, toByteArray } from 'base64-js';

const encode = (text, encoding) => (encoding === 'base64' ? toByteArray(text) : new TextEncoder().encode(text));
const decode = (bytes, encoding) => (encoding === 'base64' ? fromByteArray(bytes) : new TextDecoder().decode(bytes));

/** @dr.pogodin/react-native-fs on a key-value disk. Lower `capacity` to fill it up. */
export async function createFiles({ os, disk, fetch }) {
    const sizes = new Map(await disk.get('sizes'));
    const folders = new Set();
    const jobs = new Map();
    const under = (path) => [...sizes.keys()].filter((one) => one === path || one.startsWith(`${path}/`));
    const exists = async (path) => folders.has(path) || under(path).length > 0;
    const freeSpace = () => controls.capacity - [...sizes.values()].reduce((sum, size) => sum + size, 0);

    async function mustExist(path) {
        if (!(await exists(path))) {
            throw new Error(`ENOENT: ${path}`);
        }
    }
    async function get(path) {
        await mustExist(path);
        return disk.get(path);
    }
    async function put(path, bytes) {
        if (bytes.length - (sizes.get(path) ?? 0) > freeSpace()) {
            throw new Error('ENOSPC');
        }
        sizes.set(path, bytes.length);
        await disk.setMany([
            [path, bytes],
            ['sizes', [...sizes]]
        ]);
    }
    async function unlink(path) {
        await mustExist(path);
        const paths = under(path);
        folders.delete(path);
        paths.forEach((one) => sizes.delete(one));
        await Promise.all([disk.set('sizes', [...sizes]), ...paths.map((one) => disk.del(one))]);
    }

    async function download({ fromUrl, toFile, begin, progress, resumable }, signal) {
        const chunks = [];
        let bytesWritten = 0;
        try {
            const response = await fetch(fromUrl, { signal, cache: 'no-store' });
            if (response.ok) {
                begin?.({ statusCode: response.status });
                const reader = response.body.getReader();
                for (let part = await reader.read(); !part.done; part = await reader.read()) {
                    chunks.push(part.value);
                    progress?.({ bytesWritten: (bytesWritten += part.value.length) });
                }
                await put(toFile, concatBytes(...chunks));
            }
            return { statusCode: response.status, bytesWritten };
        } catch (error) {
            if (bytesWritten > 0 && os === 'ios') {
                resumable?.({});
                return new Promise(() => {});
            }
            if (bytesWritten > 0 && !signal.aborted) {
                await put(toFile, concatBytes(...chunks));
            }
            throw error;
        }
    }

    const library = {
        DocumentDirectoryPath: '/app/files',
        LibraryDirectoryPath: '/app/Library',
        exists,
        unlink,
        mkdir: async (path) => folders.add(path),
        getFSInfo: async () => ({ freeSpace: freeSpace() }),
        stat: (path) => mustExist(path).then(() => ({ size: sizes.get(path) })),
        hash: async (path) => bytesToHex(sha256(await get(path))),
        readDir: async (path) => under(path).map((one) => ({ name: one.slice(path.length + 1), size: sizes.get(one) })),
        readFile: async (path, encoding) => decode(await get(path), encoding),
        read: async (path, length, position, encoding) =>
            decode((await get(path)).subarray(position, position + length), encoding),
        writeFile: (path, text, encoding) => put(path, encode(text, encoding)),
        appendFile: async (path, text, encoding) =>
            put(path, concatBytes(sizes.has(path) ? await get(path) : new Uint8Array(), encode(text, encoding))),
        async moveFile(from, to) {
            if (os === 'ios' && sizes.has(to)) {
                throw new Error(`${to} already exists`);
            }
            const bytes = await get(from);
            await unlink(from);
            await put(to, bytes);
        },
        downloadFile(options) {
            const jobId = jobs.size + 1;
            jobs.set(jobId, new AbortController());
            return { jobId, promise: download(options, jobs.get(jobId).signal) };
        },
        stopDownload: (jobId) => jobs.get(jobId).abort()
    };

    const controls = {
        library,
        capacity: 8e9,
        paths: () => [...sizes.keys()],
        bytesAt: (uri) => get(uri.replace('file://', ''))
    };
    return controls;
}
