import { createSlice } from '@reduxjs/toolkit';

import { excerptOf, isBlank } from 'Rules/Journal';
import { dayOf } from 'Utils/Day';
import { fold, searchTerms } from 'Utils/Search';
import { revised } from './Revisions';
import { packText, saving, unpackRow } from './Saving';

/**
 * @typedef {{ id: string, title: string, body: string, mood: number | null, prompt: string | null }} Entry
 * A draft has the id of the entry that it will become or replace.
 */

/** Only the door is in the store, never the text. `answer` is what the system prompt last said. */
export const journalSlice = createSlice({
    name: 'journal',
    initialState: { open: false, unlocked: false, answer: null },
    reducers: { journalChanged: (state, { payload }) => ({ ...state, ...payload }) }
});

export const { journalChanged } = journalSlice.actions;

const TEXT = ['title', 'body', 'prompt'];
const valuesOf = (entry) => [
    packText(entry.title),
    packText(excerptOf(entry.body)),
    entry.mood,
    packText(entry.prompt),
    packText(entry.body)
];
const unpackSummary = (row) => unpackRow(row, ['title', 'excerpt']);

/** The newest entries that hold every word of the query, without their bodies. */
export async function listEntries(db, query, limit) {
    const terms = searchTerms(query);
    const rows = await db.private.read(
        `SELECT id, day, title, excerpt, mood FROM entries
        WHERE ${['1', ...terms.map(() => 'INSTR(folded, ?) > 0')].join(' AND ')} ORDER BY createdAt DESC LIMIT ?`,
        [...terms, limit]
    );
    return rows.map(unpackSummary);
}

export async function listDrafts(db) {
    const rows = await db.private.read('SELECT id, title, excerpt, mood FROM drafts ORDER BY updatedAt DESC');
    return rows.map(unpackSummary);
}

/** @returns {Promise<{ saved?: Entry, draft?: Entry }>} */
export async function readEntry(db, id) {
    const from = async (table) => {
        const [row] = await db.private.read(`SELECT id, title, body, mood, prompt FROM ${table} WHERE id = ?`, [id]);
        return row && unpackRow(row, TEXT);
    };
    return { saved: await from('entries'), draft: await from('drafts') };
}

const dropDraft = (run, id) => run('DELETE FROM drafts WHERE id = ?', [id]);

const changeJournal = saving(async ({ dispatch, db, device }, change) => {
    await db.private.transaction((run) => change(run, device.now()));
    dispatch(revised('journal'));
});

export const discardDraft = (id) => changeJournal((run) => dropDraft(run, id));

export const saveDraft = (draft) =>
    isBlank(draft)
        ? discardDraft(draft.id)
        : changeJournal((run, now) =>
              run(
                  'INSERT OR REPLACE INTO drafts (id, updatedAt, title, excerpt, mood, prompt, body) VALUES (?, ?, ?, ?, ?, ?, ?)',
                  [draft.id, now, ...valuesOf(draft)]
              )
          );

export const saveEntry = (entry) =>
    changeJournal(async (run, now) => {
        const [earlier] = await run('SELECT createdAt, day FROM entries WHERE id = ?', [entry.id]);
        const { createdAt, day } = earlier ?? { createdAt: now, day: dayOf(now) };
        await run(
            `INSERT OR REPLACE INTO entries (id, day, createdAt, updatedAt, folded, title, excerpt, mood, prompt, body)
            VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
            [entry.id, day, createdAt, now, fold(`${entry.title}\n${entry.body}`), ...valuesOf(entry)]
        );
        await dropDraft(run, entry.id);
    });

export const deleteEntry = (id) =>
    changeJournal(async (run) => {
        await run('DELETE FROM entries WHERE id = ?', [id]);
        await dropDraft(run, id);
    });

export const selectJournal = (state) => state.journal;
export const selectJournalOpen = (state) => state.journal.open;
