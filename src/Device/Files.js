import { SECOND } from 'Constants/Time';
import { Failure } from 'Utils/Failure';

const STALL_MS = 30 * SECOND;
const CHUNK_BYTES = 384 * 1024;

/** Files under one folder that backups leave out. Paths are relative, since iOS moves the folder on updates. */
export function createFiles(fs) {
    const root = `${fs.DocumentDirectoryPath}/headland`;
    const at = (path) => `${root}/${path}`;
    const unlink = async (path) => (await fs.exists(path)) && fs.unlink(path);

    /** Rejects with a Failure: 'cancelled', 'refused' or 'connection'. It may leave part of the file. */
    function download(fromUrl, path, { onProgress, signal }) {
        let stall;
        let onAbort;
        return new Promise((resolve, reject) => {
            const stop = (reason) => {
                reject(new Failure(reason));
                fs.stopDownload(job.jobId);
            };
            const expectProgress = () => {
                clearTimeout(stall);
                stall = setTimeout(() => stop('connection'), STALL_MS);
            };
            const job = fs.downloadFile({
                fromUrl,
                toFile: at(path),
                cacheable: false,
                connectionTimeout: STALL_MS,
                readTimeout: STALL_MS,
                progressInterval: 250,
                begin: expectProgress,
                progress({ bytesWritten }) {
                    expectProgress();
                    onProgress(bytesWritten);
                },
                // On iOS this is the only word of a broken download: its promise never settles.
                resumable: () => reject(new Failure('connection'))
            });
            job.promise.then(
                ({ statusCode }) => (statusCode === 200 ? resolve() : reject(new Failure('refused'))),
                (error) => reject(new Failure('connection', error))
            );
            onAbort = () => stop('cancelled');
            signal.addEventListener('abort', onAbort);
            expectProgress();
        }).finally(() => {
            clearTimeout(stall);
            signal.removeEventListener('abort', onAbort);
        });
    }

    return {
        download,
        uri: (path) => `file://${at(path)}`,
        exists: (path) => fs.exists(at(path)),
        size: async (path) => Number((await fs.stat(at(path))).size),
        sha256: (path) => fs.hash(at(path), 'sha256'),
        freeBytes: async () => (await fs.getFSInfo()).freeSpace,
        remove: (path) => unlink(at(path)),
        erase: () => unlink(root),
        readJson: async (path) => JSON.parse(await fs.readFile(at(path), 'utf8')),

        async writeJson(path, value) {
            // Android does not always shorten a file that is written over.
            await unlink(at(path));
            await fs.writeFile(at(path), JSON.stringify(value), 'utf8');
        },

        async move(from, to) {
            await unlink(at(to));
            await fs.moveFile(at(from), at(to));
        },

        /** Lists a folder, making it first if need be. */
        async openFolder(folder) {
            await fs.mkdir(at(folder), { NSURLIsExcludedFromBackupKey: true });
            return (await fs.readDir(at(folder))).map(({ name, size }) => ({ name, bytes: Number(size) }));
        },

        /** Adds one file to the end of another, a chunk at a time so that the interface stays alive. */
        async append(from, bytes, to) {
            for (let position = 0; position < bytes; position += CHUNK_BYTES) {
                const chunk = await fs.read(at(from), Math.min(CHUNK_BYTES, bytes - position), position, 'base64');
                await fs.appendFile(at(to), chunk, 'base64');
            }
        }
    };
}
