// Prints the table of figures in docs/media.md for the sound files named on the command line.
import path from 'node:path';

import { decode, ffmpegOn, measureLoudness } from '../lib/ffmpeg.js';
import { applyFilters } from '../lib/filters.js';
import { rms, toDb } from '../lib/sound.js';

const OCTAVES = [63, 125, 250, 500, 1000, 2000, 4000, 8000];
const HEADINGS = ['File', 'LUFS', 'Range', 'Loudest', 'Peak', ...OCTAVES];

const printRow = (cells) => console.log(`| ${cells.join(' | ')} |`);

async function loudestMoment(sound) {
    const { stderr } = await ffmpegOn(sound, ['-af', 'ebur128', '-f', 'null', '-']);
    return Math.max(...[...stderr.matchAll(/ M: *(-?[\d.]+)/g)].map(([, lufs]) => Number(lufs)));
}

function octaveLevels(sound) {
    const levels = OCTAVES.map((hz) => {
        const band = { type: 'bandpass', hz, q: 0.9 };
        return rms(applyFilters(structuredClone(sound), [band, band]));
    });
    return levels.map((level) => toDb(level / Math.hypot(...levels)));
}

try {
    const files = process.argv.slice(2);
    if (files.length === 0) {
        throw new Error('Usage: npm run measure -- file…');
    }
    printRow(HEADINGS);
    printRow(HEADINGS.map(() => '---'));
    for (const file of files) {
        const sound = await decode(file);
        const { lufs, rangeLu, truePeakDb } = await measureLoudness(sound);
        const figures = [lufs, rangeLu, (await loudestMoment(sound)) - lufs, truePeakDb].map((x) => x.toFixed(1));
        printRow([path.parse(file).name, ...figures, ...octaveLevels(sound).map(Math.round)]);
    }
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
