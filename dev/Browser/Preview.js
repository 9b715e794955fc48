import axios from 'axios';
import * as disk from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import { wipe } from 'App/Launch';
import { Runtime } from 'App/Runtime';
import { createPhone } from '../StandIns';
import { writeSample } from '../Samples';
import { createAudioEngine } from './AudioEngine';
import { connectMediaSession } from './MediaSession';
import { createViews } from './Views';

const backendUrl = `${location.origin}/api`;

/** The app on a stand-in phone, and what the control panel and the browser tests can do to it. */
export async function createPreview() {
    const kept = { os: 'ios', clockShiftMs: 0, airplane: false, ...JSON.parse(localStorage.getItem('preview')) };
    const keep = (changes) => localStorage.setItem('preview', JSON.stringify(Object.assign(kept, changes)));

    const phone = await createPhone({
        os: kept.os,
        locale: navigator.language,
        disk,
        SQL: await initSqlJs({ locateFile: () => wasmUrl }),
        now: () => Date.now() + kept.clockShiftMs,
        axios,
        fetch: (...request) => fetch(...request),
        backendUrl,
        createEngine: createAudioEngine,
        createViews
    });
    connectMediaSession(phone);

    const reportNetwork = () => phone.system.set({ online: navigator.onLine && !kept.airplane });
    ['online', 'offline'].forEach((event) => window.addEventListener(event, reportNetwork));
    document.addEventListener('visibilitychange', () =>
        phone.system.set({ phase: document.hidden ? 'background' : 'active' })
    );
    reportNetwork();

    const runtime = new Runtime(phone.libraries);
    const setSwitches = async (changes) => (await axios.post(`${backendUrl}/dev/switches`, changes)).data;

    return {
        phone,
        runtime,
        kept,
        keep,
        setSwitches,
        async setAirplane(airplane) {
            keep({ airplane });
            await setSwitches({ offline: airplane });
            reportNetwork();
        },
        setLocked: (locked) => phone.system.set({ locked, phase: locked ? 'background' : 'active' }),
        /** Replaces everything with one of dev/Samples, or with a history of that shape. */
        async loadSample(sample) {
            const { data: scenarios } = await axios.get(`${backendUrl}/scenarios`);
            await runtime.restart(async (device) => {
                await wipe(device);
                await writeSample(device, scenarios, sample);
            });
        }
    };
}
