import { keyOf, PACK_KINDS } from '@headland/contract';
import { createSelector, createSlice } from '@reduxjs/toolkit';

/** `packs[kind][name]` is a list of items. `sync` is 'running', 'failed' or 'done'. */
export const contentSlice = createSlice({
    name: 'content',
    initialState: { sync: 'running', packs: Object.fromEntries(PACK_KINDS.map((kind) => [kind, {}])) },
    reducers: {
        syncChanged(state, { payload }) {
            state.sync = payload;
        },
        packsArrived(state, { payload }) {
            // Frozen at the top, a pack is not walked item by item.
            payload.forEach(({ kind, name, items }) => (state.packs[kind][name] = Object.freeze(items)));
        },
        packsWithdrawn(state, { payload }) {
            payload.forEach(({ kind, name }) => delete state.packs[kind][name]);
        }
    }
});

export const { syncChanged, packsArrived, packsWithdrawn } = contentSlice.actions;

export const selectSync = (state) => state.content.sync;

/** Selectors for all items of a kind in file order, and for one by its key. */
export function kindSelectors(kind) {
    // An item that moves between files is in two packs for a moment; the map keeps one.
    const selectByKey = createSelector([(state) => state.content.packs[kind]], (packs) => {
        const items = Object.keys(packs)
            .sort()
            .flatMap((name) => packs[name]);
        return new Map(items.map((item) => [keyOf(item), item]));
    });
    return [createSelector([selectByKey], (byKey) => [...byKey.values()]), (state, key) => selectByKey(state).get(key)];
}
