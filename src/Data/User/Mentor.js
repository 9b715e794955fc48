import { mentionsCrisis, tidyQuestion } from '@headland/contract';

import { revised } from './Revisions';
import { packText, saving, unpackRow } from './Saving';

/**
 * @typedef {object} Exchange A question and what became of it.
 * @property {number} id Never used twice, so a late reply cannot land on a later question.
 * @property {string} question
 * @property {'pending' | 'failed' | 'sent'} status
 * @property {string | null} reply Null on a sent question means that the mentor declined.
 * @property {number} crisis 1 if the question holds crisis words, or the backend saw a crisis in it.
 */

const unpack = (row) => unpackRow(row, ['question', 'reply']);

/** The latest exchanges, newest first. */
export const listExchanges = async (db, limit) =>
    (await db.private.read('SELECT * FROM exchanges ORDER BY id DESC LIMIT ?', [limit])).map(unpack);

export const firstPending = async (db) =>
    (await db.private.read("SELECT * FROM exchanges WHERE status = 'pending' ORDER BY id LIMIT 1")).map(unpack)[0];

const changeHistory = saving(async ({ dispatch, db }, sql, params) => {
    await db.private.write(sql, params);
    dispatch(revised('mentor'));
});

export const addQuestion = (text, at) =>
    changeHistory("INSERT INTO exchanges (question, crisis, at, status) VALUES (?, ?, ?, 'pending')", [
        packText(tidyQuestion(text)),
        Number(mentionsCrisis(text)),
        at
    ]);

export const settleQuestion = (id, { status, reply, crisis = false }) =>
    changeHistory('UPDATE exchanges SET status = ?, reply = ?, crisis = MAX(crisis, ?) WHERE id = ?', [
        status,
        packText(reply),
        Number(crisis),
        id
    ]);

export const clearHistory = () => changeHistory('DELETE FROM exchanges');
