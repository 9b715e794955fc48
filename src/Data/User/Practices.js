import { practiceXp } from 'Rules/Xp';
import { dayOf } from 'Utils/Day';
import { award, finished } from './Progress';
import { saving } from './Saving';

const UNFINISHED = 'unfinishedPractices';

/**
 * @typedef {object} Practice
 * @property {string} id
 * @property {'box' | 'nsdr' | 'shuffle' | 'stone'} type
 * @property {number} startedAt
 * @property {number} durationSec Active time only.
 */

/** How many practices a day holds, for how long, and what they paid. */
export async function practiceTotals(run, day) {
    const [totals] = await run(
        'SELECT COUNT(*) AS count, TOTAL(durationSec) AS seconds, TOTAL(xpAwarded) AS xp FROM practices WHERE day = ?',
        [day]
    );
    return totals;
}

/** Adds a practice within a transaction. Resolves with its XP, or with null if it is already there. */
export async function insertPractice(run, { id, type, startedAt, durationSec }) {
    if ((await run('SELECT 1 FROM practices WHERE id = ?', [id])).length > 0) {
        return null;
    }
    const day = dayOf(startedAt);
    const xp = practiceXp(durationSec, (await practiceTotals(run, day)).xp);
    await run('INSERT INTO practices (id, type, startedAt, durationSec, xpAwarded, day) VALUES (?, ?, ?, ?, ?, ?)', [
        id,
        type,
        startedAt,
        durationSec,
        xp,
        day
    ]);
    await award(run, { source: type, ref: id, amount: xp, day, at: startedAt });
    return xp;
}

/** Logs a practice once, however often it is called, and resolves with `{ xp, durationSec }`. */
export const logPractice = saving(async ({ dispatch, db }, practice) => {
    const xp = (await db.progress.transaction((run) => insertPractice(run, practice))) ?? 0;
    dispatch(finished({ xp }));
    return { xp, durationSec: practice.durationSec };
});

/** Notes how far a practice has come, in case the system ends the app before it is logged. */
export const notePractice = saving(({ device }, practice) =>
    device.storage.merge(UNFINISHED, { [practice.type]: practice })
);

/** Logs what earlier runs noted. Those that were finished after all are already there, and count once. */
export const logUnfinished = saving(async ({ dispatch, device }) => {
    const noted = Object.values((await device.storage.read(UNFINISHED)) ?? {});
    const logged = await Promise.all(noted.map((practice) => dispatch(logPractice(practice))));
    if (logged.length > 0 && logged.every(Boolean)) {
        await device.storage.write(UNFINISHED, {});
    }
});
