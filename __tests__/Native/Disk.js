import path from 'node:path';

import { sha256 } from '../../dev/Testing/Catalogue';

const FOLDERS = {
    ios: { DocumentDirectoryPath: '/app/Documents', LibraryDirectoryPath: '/app/Library' },
    android: { DocumentDirectoryPath: '/app/files' }
};
const IOS_DATABASES = { libs: '/app/Library', nosync: '/app/Library/LocalDatabase' };

/** The files library's native module over `disk`, a Map of paths to bytes. Contents cross as base64. */
export function createFilesModule(os, disk, serve) {
    const neverFires = () => ({ remove() {} });
    const within = (folder) => [...disk.keys()].filter((file) => file === folder || file.startsWith(`${folder}/`));
    const stat = (file) => ({ name: path.basename(file), path: file, size: disk.get(file).length });
    return {
        getConstants: () => FOLDERS[os],
        getFSInfo: async () => ({ freeSpace: 1e9 }),
        mkdir: async () => {},
        exists: async (file) => within(file).length > 0,
        unlink: async (file) => within(file).forEach((one) => disk.delete(one)),
        readDir: async (folder) => within(folder).map(stat),
        stat: async (file) => stat(file),
        hash: async (file) => sha256(disk.get(file)),
        readFile: async (file) => disk.get(file).toString('base64'),
        read: async (file, length, start) => disk.get(file).toString('base64', start, start + length),
        writeFile: async (file, data) => disk.set(file, Buffer.from(data, 'base64')),
        appendFile: async (file, data) =>
            disk.set(file, Buffer.concat([disk.get(file) ?? Buffer.alloc(0), Buffer.from(data, 'base64')])),
        moveFile: async (from, to) => disk.set(to, disk.get(from)).delete(from),
        async downloadFile({ fromUrl, toFile }) {
            disk.set(toFile, Buffer.from(serve(fromUrl)));
            return { statusCode: 200 };
        },
        onDownloadBegin: neverFires,
        onDownloadProgress: neverFires,
        onDownloadResumable: neverFires
    };
}

/** Android's rawQuery takes only text, and the library writes numbers as Java does. */
const asJavaText = (value) => (Number.isInteger(value) ? value.toFixed(1) : String(value ?? ''));

/** The SQLite library's native module on sql.js. Each database leaves an empty file where the phone would keep it. */
export function createSqliteModule(os, disk, SQL) {
    const databases = {};
    const fileOf = (name, location) => `${os === 'ios' ? IOS_DATABASES[location] : '/app/databases'}/${name}`;

    function query(name, sql, params = []) {
        const isRaw = os === 'android' && !/^(INSERT|UPDATE|DELETE)\s/.test(sql);
        const [{ columns, values = [] } = {}] = databases[name].exec(sql, isRaw ? params.map(asJavaText) : params);
        return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    }

    function execute(name, { qid, sql, params }) {
        try {
            return { qid, type: 'success', result: { rows: query(name, sql, params) } };
        } catch ({ message }) {
            return { qid, type: 'error', result: { message } };
        }
    }

    return {
        query,
        open({ name, dblocation }, success) {
            databases[name] ??= new SQL.Database();
            disk.set(fileOf(name, dblocation), Buffer.alloc(0));
            setImmediate(success, 'Database opened');
        },
        backgroundExecuteSqlBatch({ dbargs, executes }, success) {
            const results = executes.map((statement) => execute(dbargs.dbname, statement));
            setImmediate(success, results);
        },
        close: (options, success) => setImmediate(success, 'DB closed'),
        delete({ path: name, dblocation }, success) {
            delete databases[name];
            disk.delete(fileOf(name, dblocation));
            setImmediate(success, 'DB deleted');
        }
    };
}
