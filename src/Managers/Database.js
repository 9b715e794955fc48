import { Mutex } from 'async-mutex';

/**
 * One SQLite file behind one queue. The library's own transactions commit at the first `await`, so BEGIN and COMMIT
 * are sent as statements, and reads wait their turn so that they never see half a transaction.
 */
export class Database {
    queue = new Mutex();

    /** Opens a file and brings it up to date. On any failure the file is left as it was. */
    static async open(sqlite, file) {
        const database = new Database(await sqlite.open(file));
        try {
            await database.migrate(file);
        } catch (error) {
            await database.close().catch(() => {});
            throw error;
        }
        return database;
    }

    constructor(connection) {
        this.connection = connection;
    }

    read = (sql, params) => this.queue.runExclusive(() => this.connection.run(sql, params));

    /** One statement is a transaction by itself. */
    write = this.read;

    /** Runs `work(run)` so that all of its statements are kept, or none. It must use only the `run` it is given. */
    transaction(work) {
        return this.queue.runExclusive(async () => {
            const { run } = this.connection;
            await run('BEGIN');
            try {
                const result = await work(run);
                await run('COMMIT');
                return result;
            } catch (error) {
                // SQLite has already rolled back after some errors, such as a full disk.
                await run('ROLLBACK').catch(() => {});
                throw error;
            }
        });
    }

    close() {
        return this.queue.runExclusive(async () => {
            await this.connection.close();
            this.connection = { run: () => Promise.reject(new Error('The database is closed.')), close() {} };
        });
    }

    async migrate({ name, migrations }) {
        // Deleted text is overwritten, and does not linger in the write-ahead log that iOS turns on.
        await this.read('PRAGMA journal_mode = DELETE');
        await this.read('PRAGMA secure_delete = 1');
        const [{ user_version: version }] = await this.read('PRAGMA user_version');
        if (version > migrations.length) {
            throw new Error(`${name} was written by a newer version of Headland.`);
        }
        for (let done = Number(version); done < migrations.length; done++) {
            await this.transaction(async (run) => {
                for (const statement of [...migrations[done], `PRAGMA user_version = ${done + 1}`]) {
                    await run(statement);
                }
            });
        }
    }
}
