import path from 'node:path';

import { FFMPEG } from '../lib/ffmpeg.js';
import { ROOT } from '../lib/paths.js';
import { readPieces } from '../lofi/piece.js';
import { drawBackdrop } from './backdrop.js';
import { FONTS } from './card.js';
import { readCourse } from './course.js';
import { writeVideo } from './video.js';

/** Raise this when a change to the type, the timing or the coding should reach the rendered files. */
const VERSION = 1;

/** One video for each lesson, with its three-digit day as its id. The lo-fi tracks take turns under them. */
export function jobs() {
    const tracks = readPieces().map(({ id }) => path.join(ROOT, `content/media/lofi/${id}.m4a`));
    return readCourse().map(({ day, moduleIndex, cards }) => {
        const id = String(day).padStart(3, '0');
        const [backdrop, music] = [drawBackdrop(moduleIndex), tracks[(day - 1) % tracks.length]];
        return {
            id,
            output: `content/media/lessons/${id}.mp4`,
            version: VERSION,
            recipe: { cards, backdrop },
            inputs: [music, ...FONTS],
            tools: [FFMPEG],
            render: ({ file }) => writeVideo({ cards, backdrop, music }, file)
        };
    });
}
