import { versionOf } from 'Data/Live/Downloads';
import { Failure } from 'Utils/Failure';

const FOLDER = 'media';
const SAVED_NAME = /^([0-9a-f]{16})(~.+)$/;

/** Room that a download leaves free, so that the databases can still be written. */
export const SPARE_BYTES = 20e6;

/** Media files on disk. A file's name holds its version and path, so the folder is its own index. */
export class Shelf {
    constructor({ files, backend }) {
        this.files = files;
        this.backend = backend;
    }

    /** The saved files by media path. Whatever an interrupted run left behind is cleared. */
    async list() {
        const saved = {};
        for (const { name, bytes } of await this.files.openFolder(FOLDER)) {
            const [, version, flatPath] = SAVED_NAME.exec(name) ?? [];
            const [path, file] = [flatPath?.replace(/~/g, '/'), `${FOLDER}/${name}`];
            if (path && !saved[path]) {
                saved[path] = { file, bytes, version };
            } else {
                await this.files.remove(file);
            }
        }
        return saved;
    }

    /** Downloads and checks a file. Rejects with a Failure: 'space', 'damaged', or one of Device/Files. */
    async fetch(media, options) {
        const name = versionOf(media) + media.path.replace(/\//g, '~');
        const [file, part] = [`${FOLDER}/${name}`, `${FOLDER}/_${name}.part`];
        const requireRoom = async () => {
            if ((await this.files.freeBytes()) < media.bytes + SPARE_BYTES) {
                throw new Failure('space');
            }
        };

        await requireRoom();
        try {
            if (options.signal.aborted) {
                throw new Failure('cancelled');
            }
            await this.files.download(this.backend.mediaUrl(media), part, options);
            if ((await this.files.size(part)) < media.bytes) {
                throw new Failure('connection');
            }
            if ((await this.files.sha256(part)) !== media.sha256) {
                throw new Failure('damaged');
            }
            await this.files.move(part, file);
            return { file, bytes: media.bytes, version: versionOf(media) };
        } catch (error) {
            await this.files.remove(part);
            // A disk that fills up on the way shows as any of the other failures.
            await requireRoom();
            throw error;
        }
    }

    async isIntact({ file, version }) {
        return (await this.files.exists(file)) && (await this.files.sha256(file)).startsWith(version);
    }
}
