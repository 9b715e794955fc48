import { SECOND } from 'Constants/Time';

// On iOS a failed open never calls back.
const OPEN_TIMEOUT_MS = 10 * SECOND;

const asError = (error) => new Error(error?.message ?? String(error ?? 'The database failed.'));
const call = (start) => new Promise((resolve, reject) => start(resolve, (error) => reject(asError(error))));

/** Database files. `backedUp` picks the folder on iOS; on Android the manifest's backup rules go by name. */
export function createSqlite(SQLite, fs, os) {
    const optionsOf = ({ name, backedUp }) => ({ name, location: backedUp ? 'Library' : 'default' });
    const pathOf = ({ name, backedUp }) =>
        os === 'ios'
            ? `${fs.LibraryDirectoryPath}${backedUp ? '' : '/LocalDatabase'}/${name}`
            : `${fs.DocumentDirectoryPath.replace(/files$/, 'databases')}/${name}`;

    return {
        async open(file) {
            let timer;
            const handle = await call((resolve, reject) => {
                timer = setTimeout(() => reject(`${file.name} did not open.`), OPEN_TIMEOUT_MS);
                SQLite.openDatabase(optionsOf(file), resolve, reject);
            }).finally(() => clearTimeout(timer));

            return {
                /** Runs one statement, which starts with its keyword, and resolves with its rows. */
                async run(sql, params = []) {
                    const result = await call((resolve, reject) => handle.executeSql(sql, params, resolve, reject));
                    return result.rows.raw();
                },
                close: () => call((resolve, reject) => handle.close(resolve, reject))
            };
        },

        /** Deletes a closed database, and the side files that the library may leave. */
        async erase(file) {
            const path = pathOf(file);
            if (await fs.exists(path)) {
                await call((resolve, reject) => SQLite.deleteDatabase(optionsOf(file), resolve, reject));
            }
            for (const suffix of ['-journal', '-wal', '-shm']) {
                if (await fs.exists(path + suffix)) {
                    await fs.unlink(path + suffix);
                }
            }
        }
    };
}
