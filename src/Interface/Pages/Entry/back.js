import { useRef, useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';

import { deleteEntry, discardDraft, saveDraft, saveEntry } from 'Data/User/Journal';
import { BODY_MAX_CHARS, isBlank, TITLE_MAX_CHARS } from 'Rules/Journal';

const LIMITS = { title: TITLE_MAX_CHARS, body: BODY_MAX_CHARS };

/** Edits an entry. Every change goes to its draft at once; while one write runs, only the latest waits. */
export function useEditor({ saved, draft, blank }, onClose) {
    const dispatch = useDispatch();
    const [entry, setEntry] = useState(draft ?? saved ?? blank);
    const [tooLong, setTooLong] = useState({});
    const drafts = useRef({ latest: entry, waiting: false, writing: false, closing: false }).current;

    const keepDraft = async () => {
        drafts.waiting = true;
        while (drafts.waiting && !drafts.writing && !drafts.closing) {
            Object.assign(drafts, { waiting: false, writing: true });
            await dispatch(shallowEqual(drafts.latest, saved) ? discardDraft(entry.id) : saveDraft(drafts.latest));
            drafts.writing = false;
        }
    };

    const change = (field, value) => {
        const refused = value?.length > LIMITS[field];
        setTooLong(refused ? { [field]: LIMITS[field] } : {});
        if (!refused) {
            drafts.latest = { ...drafts.latest, [field]: value };
            setEntry(drafts.latest);
            keepDraft();
        }
    };

    const closeAfter = (write) => async () => {
        if (!drafts.closing) {
            drafts.closing = true;
            drafts.closing = Boolean(await dispatch(write()));
            await (drafts.closing ? onClose() : keepDraft());
        }
    };

    return {
        entry,
        tooLong,
        change,
        changed: !shallowEqual(entry, saved ?? blank),
        canSave: !isBlank(entry),
        save: closeAfter(() => saveEntry(drafts.latest)),
        remove: closeAfter(() => deleteEntry(entry.id)),
        discard: closeAfter(() => discardDraft(entry.id))
    };
}
