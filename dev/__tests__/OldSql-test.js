import { refuseNewSql } from '../StandIns/OldSql';

test.each([
    'INSERT INTO t VALUES (1) ON CONFLICT (id) DO NOTHING',
    'DELETE FROM t RETURNING id',
    'SELECT SUM(x) OVER (ORDER BY y) FROM t',
    'SELECT * FROM t WHERE (a, b) < (?, ?)',
    'UPDATE t SET done = TRUE',
    'SELECT json_extract(a, ?) FROM t',
    'CREATE VIRTUAL TABLE s USING fts5(body)',
    'ALTER TABLE t DROP COLUMN a',
    'ALTER TABLE t RENAME a TO b',
    'SELECT IIF(a, 1, 2) FROM t'
])('%s is refused as too new', (sql) => {
    expect(() => refuseNewSql(sql)).toThrow('SQLite 3.9 lacks');
});

test('old SQL passes, one statement at a time', () => {
    expect(() => refuseNewSql("SELECT 'true; json' FROM t")).not.toThrow();
    expect(() => refuseNewSql('ALTER TABLE t RENAME TO u')).not.toThrow();
    expect(() => refuseNewSql('SELECT 1; SELECT 2')).toThrow('one statement');
    expect(() => refuseNewSql('\nSELECT 1')).toThrow('one statement');
});
