import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { decode, FFMPEG } from '../lib/ffmpeg.js';
import { closeLoop, startAtLull } from '../lib/loop.js';
import { masterLoop } from '../lib/master.js';
import { readRecipe } from './recipe.js';
import { renderScene } from './scene.js';

/** Raise this when a change to the models, or to the shared code under them, should reach the rendered files. */
const VERSION = 1;
const RECIPES = fileURLToPath(new URL('./recipes/', import.meta.url));

function jobFor(folder, name) {
    const id = path.basename(name, '.yaml');
    const recipe = readRecipe(path.join(folder, name));
    const recording = recipe.recording && path.resolve(folder, recipe.recording);
    return {
        id,
        output: `content/media/nature/${id}.aac`,
        version: VERSION,
        recipe,
        inputs: recording ? [recording] : [],
        tools: [FFMPEG],
        async render({ file, progress }) {
            const circle = recording
                ? closeLoop(await decode(recording), recipe.crossfadeSec)
                : renderScene(recipe, progress);
            progress('mastering');
            return masterLoop(startAtLull(circle), file);
        }
    };
}

/** One loop for each `<id>.yaml` in the recipes folder. */
export const jobs = (folder = RECIPES) =>
    readdirSync(folder)
        .filter((name) => name.endsWith('.yaml'))
        .map((name) => jobFor(folder, name));
