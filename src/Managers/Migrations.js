// A migration's number is its place in the list, from 1. Released migrations never change: add another.
// All SQL must run on SQLite 3.9, which Android 7 has.

const progress1 = [
    `CREATE TABLE profile (
        id TEXT PRIMARY KEY,
        displayName TEXT,
        birthDate TEXT NOT NULL,
        lifeExpectancy INTEGER NOT NULL,
        startDate TEXT NOT NULL,
        reminderTime TEXT,
        appLock INTEGER NOT NULL DEFAULT 0,
        gymRankSeen INTEGER NOT NULL DEFAULT 0,
        academyRankSeen INTEGER NOT NULL DEFAULT 0,
        dailyDay TEXT,
        dailyId TEXT
    )`,
    `CREATE TABLE awards (
        source TEXT NOT NULL,
        ref TEXT NOT NULL,
        amount INTEGER NOT NULL,
        day TEXT NOT NULL,
        at INTEGER NOT NULL,
        PRIMARY KEY (source, ref)
    )`,
    'CREATE INDEX awardsByDay ON awards (day, at)',
    `CREATE TABLE attempts (
        seq INTEGER PRIMARY KEY,
        scenarioId TEXT NOT NULL,
        optionId TEXT NOT NULL,
        kind TEXT NOT NULL,
        xpAwarded INTEGER NOT NULL,
        day TEXT NOT NULL,
        at INTEGER NOT NULL
    )`,
    'CREATE INDEX attemptsByScenario ON attempts (scenarioId, kind)',
    'CREATE TABLE lessons (lesson INTEGER PRIMARY KEY, day TEXT NOT NULL, completedAt INTEGER NOT NULL)',
    `CREATE TABLE practices (
        id TEXT PRIMARY KEY,
        type TEXT NOT NULL,
        startedAt INTEGER NOT NULL,
        durationSec INTEGER NOT NULL,
        xpAwarded INTEGER NOT NULL,
        day TEXT NOT NULL
    )`,
    'CREATE INDEX practicesByDay ON practices (day)',
    'CREATE TABLE favourites (quoteId TEXT PRIMARY KEY)',
    `CREATE TABLE stone (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        pairedAt INTEGER NOT NULL,
        lastSyncAt INTEGER,
        lastRecordTs INTEGER NOT NULL DEFAULT 0
    )`
];

// Long columns come last, so that a list reads no further into a row than it needs.
const private1 = [
    `CREATE TABLE entries (
        id TEXT PRIMARY KEY,
        day TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        mood INTEGER,
        title TEXT NOT NULL,
        excerpt TEXT NOT NULL,
        prompt TEXT NOT NULL,
        folded TEXT NOT NULL,
        body TEXT NOT NULL
    )`,
    'CREATE INDEX entriesByAge ON entries (createdAt)',
    `CREATE TABLE drafts (
        id TEXT PRIMARY KEY,
        updatedAt INTEGER NOT NULL,
        mood INTEGER,
        title TEXT NOT NULL,
        excerpt TEXT NOT NULL,
        prompt TEXT NOT NULL,
        body TEXT NOT NULL
    )`,
    `CREATE TABLE exchanges (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        status TEXT NOT NULL,
        crisis INTEGER NOT NULL,
        at INTEGER NOT NULL,
        question TEXT NOT NULL,
        reply TEXT NOT NULL DEFAULT 'null'
    )`,
    'CREATE INDEX exchangesByStatus ON exchanges (status)'
];

/** Android's backup rules name progress.db, so the two must change together. */
export const DATABASES = {
    progress: { name: 'progress.db', backedUp: true, migrations: [progress1] },
    private: { name: 'private.db', backedUp: false, migrations: [private1] }
};
