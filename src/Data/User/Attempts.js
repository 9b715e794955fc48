import { createSlice } from '@reduxjs/toolkit';

import { scenarioXp } from 'Rules/Xp';
import { dayOf } from 'Utils/Day';
import { award, finished } from './Progress';
import { saving } from './Saving';

/** A Standing (see Rules/Gym) for each scenario that was ever attempted. */
export const standingsSlice = createSlice({
    name: 'standings',
    initialState: {},
    reducers: {},
    extraReducers: (builder) =>
        builder.addCase(finished, (state, { payload }) => {
            Object.assign(state, payload.standings);
        })
});

/** The standings of all scenarios, or of one. */
export async function loadStandings(run, scenarioId) {
    const rows = await run(
        `SELECT latest.scenarioId AS scenarioId, opening.kind AS firstKind, latest.optionId AS lastOptionId,
            latest.xpAwarded AS lastXp, latest.day AS lastDay, latest.seq AS lastSeq, slip.day AS slipDay
        FROM (
            SELECT MIN(seq) AS firstSeq, MAX(seq) AS lastSeq, MAX(CASE kind WHEN 'emotion' THEN seq END) AS slipSeq
            FROM attempts ${scenarioId ? 'WHERE scenarioId = ?' : ''} GROUP BY scenarioId
        ) AS span
        JOIN attempts AS opening ON opening.seq = span.firstSeq
        JOIN attempts AS latest ON latest.seq = span.lastSeq
        LEFT JOIN attempts AS slip ON slip.seq = span.slipSeq`,
        scenarioId ? [scenarioId] : []
    );
    return Object.fromEntries(rows.map((row) => [row.scenarioId, row]));
}

/** Saves a choice, and resolves with `{ optionId, xp }`. */
export const answerScenario = saving(async ({ dispatch, db, device }, scenario, option) => {
    const at = device.now();
    const day = dayOf(at);
    const saved = await db.progress.transaction(async (run) => {
        const earlier = await run('SELECT 1 FROM attempts WHERE scenarioId = ? LIMIT 1', [scenario.id]);
        const xp = scenarioXp(option, earlier.length > 0);
        await run('INSERT INTO attempts (scenarioId, optionId, kind, xpAwarded, day, at) VALUES (?, ?, ?, ?, ?, ?)', [
            scenario.id,
            option.id,
            option.kind,
            xp,
            day,
            at
        ]);
        await award(run, { source: 'scenario', ref: scenario.id, amount: xp, day, at });
        return { xp, standings: await loadStandings(run, scenario.id) };
    });
    dispatch(finished({ ...saved, activeDay: day }));
    return { optionId: option.id, xp: saved.xp };
});

export const selectStandings = (state) => state.standings;
