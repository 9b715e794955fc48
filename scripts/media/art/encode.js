import { Resvg } from '@resvg/resvg-js';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BIT_EXACT, ffmpeg } from '../lib/ffmpeg.js';
import { ROOT } from '../lib/paths.js';

const FONT = path.join(ROOT, 'res/fonts/Spectral-Medium.ttf');
const COARSENESS = [1, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 24, 28];
const VERTICAL_SLOPE = 8;

async function convert(png, options) {
    const { stdout } = await ffmpeg(
        ['-f', 'png_pipe', '-i', '-', ...options, ...BIT_EXACT, '-f', 'image2pipe', '-'],
        png
    );
    return stdout;
}

// JPEG's usual table turns a smooth sky into stripes. This one keeps each block's vertical slope fine at every coarseness.
function quantisers(coarseness) {
    const steps = Array.from({ length: 64 }, (_, i) => {
        const frequency = Math.hypot(i % 8, Math.floor(i / 8));
        return Math.min(i === VERTICAL_SLOPE ? 4 : 255, Math.round(coarseness * (1 + 0.25 * frequency)));
    });
    // At a scale of 8, ffmpeg takes the table as it is.
    return ['-q:v', '8', '-intra_matrix', steps.join()];
}

async function finestJpeg(png, maxBytes) {
    for (const coarseness of COARSENESS) {
        const jpeg = await convert(png, ['-c:v', 'mjpeg', '-pix_fmt', 'yuvj420p', ...quantisers(coarseness)]);
        if (jpeg.length <= maxBytes) {
            return jpeg;
        }
    }
    throw new Error(`The picture has too much detail to fit in ${maxBytes} bytes.`);
}

/** Writes an SVG document as a PNG, or as the finest JPEG that fits in the format's `maxBytes`. */
export async function writePicture(svg, file, { extension, maxBytes, transparent }) {
    const png = new Resvg(svg, { font: { fontFiles: [FONT], loadSystemFonts: false } }).render().asPng();
    const asPng = ['-c:v', 'png', '-pred', 'mixed', '-pix_fmt', transparent ? 'rgba' : 'rgb24'];
    await writeFile(file, await (extension === 'jpg' ? finestJpeg(png, maxBytes) : convert(png, asPng)));
}
