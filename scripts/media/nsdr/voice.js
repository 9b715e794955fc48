import path from 'node:path';

import { decode, ffmpeg } from '../lib/ffmpeg.js';
import { applyFilters } from '../lib/filters.js';
import { RATE, toSamples } from '../lib/sound.js';
import { run } from '../lib/tools.js';

/** For a job's `tools`. */
export const FESTIVAL = { command: 'text2wave', hint: 'Install it with "apt install festival festvox-us-slt-hts".' };

const PACE = 0.84;
// Played slow, like tape, the voice drops a little over a semitone with none of a pitch shifter's warble.
const TAPE_SPEED = 0.93;
const SENTENCE_GAP_SEC = 1.3;
const SETUP = [
    '(voice_cmu_us_slt_arctic_hts)',
    `(set! hts_engine_params (cons '("-r" ${PACE}) hts_engine_params))`
].flatMap((command) => ['-eval', command]);
const SLOW_TAPE = `aresample=${RATE},asetrate=${Math.round(RATE * TAPE_SPEED)}`;
const SOFT_EDGES = 'afade=d=0.05,areverse,afade=d=0.05,areverse';
const WARMTH = [
    { type: 'highpass', hz: 90 },
    { type: 'lowshelf', hz: 260, gainDb: 2 },
    { type: 'peak', hz: 3200, q: 0.9, gainDb: -2.5 },
    { type: 'highshelf', hz: 6500, gainDb: -5 }
];

async function synthesise(sentence, scratch) {
    const [raw, slowed] = ['raw.wav', 'slowed.wav'].map((name) => path.join(scratch, name));
    const { stderr } = await run(FESTIVAL.command, [...SETUP, '-o', raw], sentence);
    // Festival reports a missing voice and still exits with 0.
    if (stderr.includes('ERROR')) {
        throw new Error(`Festival could not speak (${stderr.trim()}). ${FESTIVAL.hint}`);
    }
    await ffmpeg(['-i', raw, '-af', `${SLOW_TAPE},${SOFT_EDGES}`, slowed]);
    const [samples] = await decode(slowed, 1);
    return samples;
}

/**
 * One line of a script as mono sound: its recording if it names one, and otherwise the synthetic voice.
 *
 * @param {{ say: string, recording?: string }} line
 * @param {string} scratch A folder for files in between.
 */
export async function speak({ say, recording }, scratch) {
    if (recording) {
        return decode(recording, 1);
    }
    const parts = [];
    for (const sentence of say.split(/(?<=[.?!])\s+/)) {
        parts.push(new Float32Array(toSamples(SENTENCE_GAP_SEC)), await synthesise(sentence, scratch));
    }
    return applyFilters([Float32Array.from(parts.slice(1).flatMap((part) => [...part]))], WARMTH);
}
