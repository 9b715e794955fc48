import { refuseNewSql } from './OldSql';

const READS = /^(SELECT|PRAGMA (user_version$|secure_delete|journal_mode))/;
const COMMITS_BETWEEN_IMAGES = 200;

/**
 * react-native-sqlite-storage on sql.js. A database is kept as an image and a log of the commits since, so that a
 * write costs what it would on a phone and not the size of the file. `before(sql)` may throw or hang, as a fault.
 */
export function createSqlite({ os, disk, SQL, files }) {
    const controls = { before: null, failOpen: false };
    const folders = os === 'ios' ? { Library: '/app/Library', default: '/app/Library/LocalDatabase' } : {};
    const pathOf = ({ name, location }) => `${folders[location] ?? '/app/databases'}/${name}`;

    const bind = (sql, params) =>
        params.map((given) => {
            const value = typeof given === 'boolean' ? Number(given) : (given ?? null);
            if (os === 'android') {
                return sql.startsWith('SELECT') ? String(value ?? '') : value;
            }
            return typeof value === 'string' ? value.split('\0')[0] : value;
        });

    async function open(options) {
        const { name } = options;
        const database = new SQL.Database(await disk.get(`image ${name}`));
        let log = (await disk.get(`log ${name}`)) ?? [];
        log.flat().forEach(([sql, params]) => database.run(sql, params));
        await files.library.writeFile(pathOf(options), '', 'utf8');
        let pending = null;

        async function commit(statements) {
            log = [...log, statements];
            if (log.length > COMMITS_BETWEEN_IMAGES || statements.length > COMMITS_BETWEEN_IMAGES) {
                log = [];
                await disk.setMany([
                    [`image ${name}`, database.export()],
                    [`log ${name}`, log]
                ]);
            } else {
                await disk.set(`log ${name}`, log);
            }
        }

        async function execute(sql, given) {
            refuseNewSql(sql);
            await controls.before?.(sql);
            const params = bind(sql, given);
            const [{ columns, values } = { values: [] }] = database.exec(sql, params);
            if (sql === 'BEGIN') {
                pending = [];
            } else if (sql === 'COMMIT' || sql === 'ROLLBACK') {
                const statements = pending;
                pending = null;
                await (sql === 'COMMIT' && commit(statements));
            } else if (!READS.test(sql)) {
                await (pending ? pending.push([sql, params]) : commit([[sql, params]]));
            }
            const rows = values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
            return { rows: { raw: () => rows } };
        }

        return {
            executeSql: (sql, params, success, failure) => execute(sql, params).then(success, failure),
            close: (success) => success(database.close())
        };
    }

    controls.library = {
        openDatabase(options, success, failure) {
            if (!controls.failOpen) {
                open(options).then(success, failure);
            } else if (os === 'android') {
                failure(new Error('Could not open database'));
            }
        },
        deleteDatabase(options, success, failure) {
            const parts = [`image ${options.name}`, `log ${options.name}`].map((key) => disk.del(key));
            Promise.all([files.library.unlink(pathOf(options)), ...parts]).then(success, failure);
        }
    };
    return controls;
}
