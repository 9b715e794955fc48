import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { FFMPEG } from '../lib/ffmpeg.js';
import { masterPiece } from '../lib/master.js';
import { addReverb } from '../lib/reverb.js';
import { amplify, fromDb, mixInto, RATE, rms, toSamples } from '../lib/sound.js';
import { readRecipe } from '../nature/recipe.js';
import { renderBed } from './bed.js';
import { readScript, schedule } from './script.js';
import { FESTIVAL, speak } from './voice.js';

/** Raise this when a change to the voice, the bed or the mix should reach the rendered files. */
const VERSION = 1;
const SCRIPTS = fileURLToPath(new URL('./scripts/', import.meta.url));
const SEA = fileURLToPath(new URL('./sea.yaml', import.meta.url));

const VOICE_DB = -24;
const BED_DB = -46;
const ROOM = { seconds: 0.9, wetDb: -22, dampingHz: 2500 };
const MASTER = { lufs: -23, kbps: 40 };

// Pauses are left out of the measure, or a line with many of them would come out louder than the rest.
function inRoom([samples]) {
    const floor = rms([samples]) / 50;
    const level = rms([samples.filter((sample) => Math.abs(sample) > floor)]);
    const padded = [new Float32Array(samples.length + toSamples(ROOM.seconds))];
    return addReverb(mixInto(padded, [samples], fromDb(VOICE_DB) / level), ROOM);
}

async function renderGuide(script, sea, { file, scratch, progress }) {
    progress('speaking');
    const spoken = [];
    for (const line of script.lines) {
        spoken.push(await speak(line, scratch));
    }
    const seconds = spoken.map(([samples]) => samples.length / RATE);
    const starts = schedule(script, seconds);

    progress('mixing');
    const mix = amplify(renderBed(sea, toSamples(script.minutes * 60)), fromDb(BED_DB));
    spoken.forEach((sound, i) => mixInto([mix[0].subarray(toSamples(starts[i]))], inRoom(sound)));

    progress('mastering');
    return masterPiece(mix, file, MASTER);
}

function jobFor(folder, name) {
    const id = path.basename(name, '.yaml');
    const [script, sea] = [readScript(path.join(folder, name)), readRecipe(SEA)];
    const located = (line) => ({ ...line, recording: line.recording && path.resolve(folder, line.recording) });
    const lines = script.lines.map(located);
    const recordings = lines.flatMap((line) => line.recording ?? []);
    return {
        id,
        output: `content/media/nsdr/${id}.m4a`,
        version: VERSION,
        recipe: { script, sea },
        inputs: recordings,
        tools: recordings.length < lines.length ? [FFMPEG, FESTIVAL] : [FFMPEG],
        render: (context) => renderGuide({ ...script, lines }, sea, context)
    };
}

/** One guide for each `<id>.yaml` in the scripts folder. */
export const jobs = (folder = SCRIPTS) =>
    readdirSync(folder)
        .filter((name) => name.endsWith('.yaml'))
        .map((name) => jobFor(folder, name));
