const FIELDS = 'url, source, title, summary, reframe, category, theme';

/** One statement, so an edition is stored whole, and only by the first run to claim its date. */
const PUBLISH = `
    WITH claimed AS (INSERT INTO herald_editions (date) VALUES ($1) ON CONFLICT DO NOTHING RETURNING date)
    INSERT INTO herald_stories (date, position, ${FIELDS})
    SELECT claimed.date, position, ${FIELDS} FROM claimed, json_populate_recordset(NULL::herald_stories, $2)`;

/** The Herald's editions in PostgreSQL. */
export function createStoryStore(database) {
    const select = async (sql, value) => (await database.query(sql, [value])).rows;

    return {
        /** A date's stories in order; none if it has no edition. */
        edition: (date) => select(`SELECT ${FIELDS} FROM herald_stories WHERE date = $1 ORDER BY position`, date),

        /** Which of these links any edition has already told. */
        async told(urls) {
            const rows = await select('SELECT url FROM herald_stories WHERE url = ANY($1)', urls);
            return new Set(rows.map(({ url }) => url));
        },

        /** False if the date already has an edition. */
        async publish(date, stories) {
            const rows = stories.map((story, position) => ({ ...story, position }));
            return (await database.query(PUBLISH, [date, JSON.stringify(rows)])).rowCount > 0;
        }
    };
}
