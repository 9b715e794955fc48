import { showToast } from 'Data/Live/Session';

/**
 * Makes a thunk creator for a write. The thunk resolves with what `write` returns (true if nothing), or shows an
 * error and resolves with null. `write` updates the store only after its transaction, so a failure changes nothing.
 * @param {(tools: { dispatch, getState, db, device }, ...args) => Promise<unknown>} write
 */
export const saving =
    (write) =>
    (...args) =>
    async (dispatch, getState, { db, device }) => {
        try {
            return (await write({ dispatch, getState, db, device }, ...args)) ?? true;
        } catch {
            dispatch(showToast('saveFailed'));
            return null;
        }
    };

/** Typed text is stored as a JSON string, because iOS cuts a bound string at a NUL. */
export const packText = (text) => JSON.stringify(text ?? null);

/** A row with its packed columns turned back into text. */
export const unpackRow = (row, columns) => ({
    ...row,
    ...Object.fromEntries(columns.map((column) => [column, JSON.parse(row[column])]))
});
