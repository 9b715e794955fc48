import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { SECOND } from 'Constants/Time';
import { selectInForeground } from 'Data/Live/Session';
import { logPractice, notePractice } from 'Data/User/Practices';
import { useServices } from 'Managers/Services';
import { Stopwatch } from 'Utils/Stopwatch';
import { useTicking } from './useTicking';

const TICK_MS = 100;

/**
 * Runs a practice from when its component mounts. It counts active time by the clock, pauses when the app is left,
 * keeps the screen lit, and is logged once however it ends.
 * @param {{ type: string, lengthMs?: number, deadline?: number, onEnd: (result: object | null) => void }} options
 * It ends by itself after `lengthMs` of active time, or at the moment `deadline`.
 */
export function usePractice({ type, lengthMs = Infinity, deadline = Infinity, onEnd }) {
    const { now, keepAwake } = useServices().device;
    const dispatch = useDispatch();
    const inForeground = useSelector(selectInForeground);
    const [session] = useState(() => ({ id: nanoid(), startedAt: now(), logged: null }));
    const [watch] = useState(() => new Stopwatch(() => Math.min(now(), deadline)));
    const [paused, setPaused] = useState(false);

    const elapsed = () => Math.min(watch.elapsedMs, lengthMs);
    const record = (thunk) => {
        const durationSec = Math.floor(elapsed() / SECOND);
        const { id, startedAt } = session;
        return durationSec > 0 ? dispatch(thunk({ id, type, startedAt, durationSec })) : null;
    };
    const log = () => (session.logged ??= record(logPractice));
    const end = async () => onEnd(await log());

    // Only whole seconds are drawn.
    const over =
        useTicking(
            (moment) => (elapsed() >= lengthMs || moment >= deadline ? 'over' : Math.floor(elapsed() / SECOND)),
            TICK_MS
        ) === 'over';
    if (!inForeground && !paused) {
        setPaused(true);
    }

    const onHalt = useEffectEvent(() => record(notePractice));
    const running = !paused && !over;
    useEffect(() => {
        if (!running) {
            return undefined;
        }
        watch.start();
        keepAwake.activateKeepAwake();
        return () => {
            watch.stop();
            onHalt();
            keepAwake.deactivateKeepAwake();
        };
    }, [running, watch, keepAwake]);

    const onOver = useEffectEvent(end);
    const onLeave = useEffectEvent(log);
    useEffect(() => {
        if (over) {
            onOver();
        }
    }, [over]);
    useEffect(() => () => onLeave(), []);

    return { elapsedMs: elapsed(), paused, togglePause: () => setPaused(!paused), end };
}
