import { stat } from 'node:fs/promises';

import { BIT_EXACT, ffmpeg } from '../lib/ffmpeg.js';
import { drawCard, FRAME, onFrame } from './card.js';
import { BEATS_PER_SEC, beatsOf } from './timing.js';

export const MAX_BYTES = 400000;

const FRAMES_PER_BEAT = 4;
const MUSIC_FADE_SEC = 4;
const options = (text) => text.split(' ');

const STILLS = options(`-f rawvideo -pix_fmt rgba -s ${FRAME.width}x${FRAME.height} -framerate ${BEATS_PER_SEC} -i -`);
const H264 = options('-c:v libx264 -preset veryfast -qp 32 -profile:v main -level 3.1 -threads 1 -fps_mode vfr');
const BT709 = options('-colorspace bt709 -color_primaries bt709 -color_trc bt709');
const AAC = options('-c:a aac -profile:a aac_low -ac 1 -ar 24000 -b:a 32k');

// Each still is stamped with its first beat and repeated until the next; blending from beat to beat makes the fades.
// Between fades only one frame a beat is kept.
function pictureFilters(firstBeats) {
    const stamp = firstBeats.map((beat, i) => `eq(N,${i})*${beat}`).join('+');
    const fading = firstBeats.map((beat) => `eq(ceil(n/${FRAMES_PER_BEAT}),${beat})`).join('+');
    return [
        'scale=out_color_matrix=bt709,format=yuv420p',
        `setpts='${stamp}',fps=${BEATS_PER_SEC},tpad=stop_mode=clone:stop=4`,
        `framerate=fps=${BEATS_PER_SEC * FRAMES_PER_BEAT}:interp_start=0:interp_end=255:flags=0`,
        `select='not(mod(n,${FRAMES_PER_BEAT}))+${fading}'`
    ].join();
}

/**
 * Writes a lesson's cards, fading in turn over its backdrop and the start of a music file, as a fast-start MP4.
 *
 * @returns {Promise<{ durationSec: number }>} What a job's `render` returns.
 */
export async function writeVideo({ cards, backdrop, music }, file) {
    const beats = beatsOf(cards);
    const durationSec = beats.length / BEATS_PER_SEC;
    const firstBeats = beats.flatMap((card, beat) => (card === beats[beat - 1] ? [] : beat));
    const paint = (text) => onFrame([backdrop, text]).render().pixels;
    const bare = paint([]);
    const stills = firstBeats.map((beat) => (beats[beat] === null ? bare : paint(drawCard(cards[beats[beat]]))));
    const soundFilters = `afade=d=0.3,afade=t=out:st=${durationSec - MUSIC_FADE_SEC}:d=${MUSIC_FADE_SEC}`;

    const inputs = [...STILLS, '-i', `file:${music}`];
    const edit = ['-vf', pictureFilters(firstBeats), '-af', soundFilters, '-t', `${durationSec}`];
    // The bare landscape makes a cheap key frame, which also wipes the last card's traces from the sky.
    const keys = firstBeats.filter((beat) => beats[beat] === null).map((beat) => beat / BEATS_PER_SEC);
    const coding = [
        ...H264,
        '-force_key_frames',
        keys.join(),
        ...BT709,
        ...AAC,
        ...BIT_EXACT,
        '-movflags',
        '+faststart'
    ];
    await ffmpeg([...inputs, ...edit, ...coding, `file:${file}`], Buffer.concat(stills));

    const { size } = await stat(file);
    if (size > MAX_BYTES) {
        throw new Error(`The video takes ${size} bytes, and the limit is ${MAX_BYTES}.`);
    }
    return { durationSec };
}
