import { FFMPEG } from '../lib/ffmpeg.js';
import { SETS } from './catalogue.js';
import { writePicture } from './encode.js';
import { svgDocument } from './parts/svg.js';

/** One job for each picture. Its SVG is its recipe, so a change to a shared part redraws the pictures that use it. */
export const jobs = () =>
    SETS.flatMap(({ folder, format, pictures }) =>
        Object.entries(pictures).map(([id, draw]) => {
            const svg = svgDocument(format.width, format.height, draw());
            return {
                id,
                output: `${folder}/${id}.${format.extension}`,
                version: 1,
                recipe: { svg, format },
                tools: [FFMPEG],
                render: ({ file }) => writePicture(svg, file, format)
            };
        })
    );
