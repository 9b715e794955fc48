const FOLDER = 'content';
const KEY = 'content';

const idOf = ({ kind, name }) => `${kind}.${name}`;
const fileOf = (pack) => `${idOf(pack)}.${pack.hash}.json`;

/**
 * Content packs on disk, a file each. The index in storage names a file only once it is whole, and holds the
 * manifest's version only while every pack of that version is there.
 */
export class PackCache {
    version = null;
    packs = {};

    constructor({ files, storage }) {
        this.files = files;
        this.storage = storage;
    }

    async open() {
        await this.files.openFolder(FOLDER);
        Object.assign(this, await this.storage.read(KEY).catch(() => null));
    }

    /** The packs of some kinds, with their items. One that cannot be read is forgotten, and so fetched again. */
    async read(kinds) {
        const readOne = async (pack) => {
            try {
                return [{ ...pack, items: await this.files.readJson(`${FOLDER}/${fileOf(pack)}`) }];
            } catch {
                delete this.packs[idOf(pack)];
                this.version = null;
                return [];
            }
        };
        const wanted = Object.values(this.packs).filter(({ kind }) => kinds.includes(kind));
        return (await Promise.all(wanted.map(readOne))).flat();
    }

    has(pack) {
        return this.packs[idOf(pack)]?.hash === pack.hash;
    }

    async keep({ kind, name, hash }, items) {
        const pack = { kind, name, hash };
        await this.files.writeJson(`${FOLDER}/${fileOf(pack)}`, items);
        await this.saveIndex(null, { ...this.packs, [idOf(pack)]: pack });
    }

    /** Records a manifest as complete and clears what it no longer lists. Resolves with the withdrawn packs. */
    async complete({ version, packs }) {
        const listed = new Set(packs.map(idOf));
        const entries = Object.entries(this.packs);
        await this.saveIndex(version, Object.fromEntries(entries.filter(([id]) => listed.has(id))));

        const current = new Set(packs.map(fileOf));
        const stale = (await this.files.openFolder(FOLDER)).filter(({ name }) => !current.has(name));
        await Promise.all(stale.map(({ name }) => this.files.remove(`${FOLDER}/${name}`)));
        return entries.filter(([id]) => !listed.has(id)).map(([, pack]) => pack);
    }

    async saveIndex(version, packs) {
        await this.storage.write(KEY, { version, packs });
        Object.assign(this, { version, packs });
    }
}
