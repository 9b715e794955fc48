import { applyFilters } from '../lib/filters.js';
import { loopLength } from '../lib/loop.js';
import { createRandom } from '../lib/random.js';
import { addReverb } from '../lib/reverb.js';
import { fromDb, mixInto, RATE, rms, silence } from '../lib/sound.js';
import * as MODELS from './models/index.js';
import { turbulence } from './parts/curves.js';
import { Stage } from './parts/stage.js';
import { soften } from './soften.js';

const WEATHER_TURN_SEC = 8;
const HEADROOM_DB = 30;

/**
 * Plays a recipe's layers and mixes them into one circle. All layers share one weather, so that a gust moves them
 * together, and each has its own random stream, so that an edit to one leaves the others alone.
 */
export function renderScene({ seed, seconds, layers }, progress) {
    const length = loopLength(seconds);
    const random = createRandom(seed);
    const weather = turbulence(random, length / RATE, WEATHER_TURN_SEC);
    const mix = silence(length);

    for (const [name, layer] of Object.entries(layers)) {
        progress(name);
        const stage = new Stage(length);
        MODELS[layer.model].play({ stage, random: random.fork(name), weather }, layer);
        applyFilters(stage.sound, layer.filters, { loop: true });
        if (layer.space) {
            addReverb(stage.sound, { ...layer.space, loop: true });
        }
        const level = rms(stage.sound);
        if (level < 1e-9) {
            throw new Error(`The layer "${name}" makes no sound in ${seconds} s.`);
        }
        mixInto(mix, stage.sound, fromDb(layer.levelDb - HEADROOM_DB) / level);
    }
    return soften(applyFilters(mix, [{ type: 'highpass', hz: 35 }], { loop: true }));
}
