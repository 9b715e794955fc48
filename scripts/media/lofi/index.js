import { FFMPEG } from '../lib/ffmpeg.js';
import { masterPiece } from '../lib/master.js';
import { createRandom } from '../lib/random.js';
import { arrange } from './compose/arrange.js';
import { perform } from './compose/perform.js';
import { readPieces } from './piece.js';
import { mixPiece } from './studio/mix.js';
import { SOUNDFONT } from './studio/soundfont.js';

/** Raise this when a change under `compose/` or `studio/` should reach the rendered files. */
const VERSION = 1;

/** One track for each piece. A piece's id is its seed. */
export const jobs = () =>
    readPieces().map((piece) => ({
        id: piece.id,
        output: `content/media/lofi/${piece.id}.m4a`,
        version: VERSION,
        recipe: piece,
        tools: [FFMPEG, SOUNDFONT],
        async render({ file, progress }) {
            const random = createRandom(piece.id);
            const performance = perform(arrange(piece, random.fork('score')), piece, random.fork('players'));
            const mix = await mixPiece(performance, piece, random.fork('studio'), progress);
            progress('mastering');
            return masterPiece(mix, file);
        }
    }));
