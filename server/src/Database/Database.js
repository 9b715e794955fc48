import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { reasonOf } from '../Refusal.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const TIMEOUT_MS = 3000;
const WAITING_MAX_QUERIES = 1000;

/**
 * A pool that migrates the database before its first query. It connects only when used, so the server can start
 * while PostgreSQL is down and carry on when it is back.
 * @param {(message: string) => void} warn
 */
export function openDatabase(connectionString, warn) {
    const connection = { connectionString, connectionTimeoutMillis: TIMEOUT_MS, keepAlive: true };
    const pool = new pg.Pool({ ...connection, query_timeout: TIMEOUT_MS });
    pool.on('error', (error) => warn(`A database connection was lost: ${reasonOf(error)}`));

    async function migrate() {
        const client = new pg.Client(connection);
        // A lost connection also fails the running statement, which is where it is reported.
        client.on('error', () => {});
        await client.connect();
        try {
            await runner({
                dbClient: client,
                dir: MIGRATIONS,
                migrationsTable: 'headland_migrations',
                direction: 'up',
                singleTransaction: true,
                advisoryLockMode: 'wait',
                logger: { info: () => {}, warn, error: warn }
            });
        } finally {
            await client.end();
        }
    }

    let migrated;
    const ready = () =>
        (migrated ??= migrate().catch((cause) => {
            migrated = null;
            throw new Error('the database at DATABASE_URL cannot be used', { cause });
        }));

    return {
        ready,
        async query(...statement) {
            await ready();
            if (pool.waitingCount >= WAITING_MAX_QUERIES) {
                throw new Error('too many queries are waiting for the database');
            }
            return pool.query(...statement);
        },
        close: () => pool.end()
    };
}
