import { amplify, fromDb, mixInto, RATE, rms, toSamples } from '../lib/sound.js';
import { renderScene } from '../nature/scene.js';

// An open chord on D, as [hertz, level, swells in one turn of the sea].
const CHORD = [
    [73.42, 0.6, 2],
    [110, 0.8, 3],
    [220, 0.5, 5],
    [293.66, 0.4, 4],
    [329.63, 0.16, 7],
    [440, 0.14, 6]
];
const CHORD_OVER_SEA_DB = -2;
const FADE_IN = toSamples(3);
const FADE_OUT = toSamples(10);

// Every note and every swell fits the length a whole number of times, so the chord repeats with no seam.
function chord(length) {
    const samples = new Float32Array(length);
    for (const [hz, level, swells] of CHORD) {
        const cycles = Math.round((hz * length) / RATE);
        for (let i = 0; i < length; i++) {
            const turn = (2 * Math.PI * i) / length;
            samples[i] += level * (0.65 + 0.35 * Math.sin(swells * (turn + 1))) * Math.sin(cycles * turn);
        }
    }
    return [samples];
}

/** `length` mono samples of far surf and a held chord, with an RMS of 1, that rise from silence and end in it. */
export function renderBed(seaRecipe, length) {
    const sea = renderScene(seaRecipe, () => {}).slice(0, 1);
    const notes = chord(sea[0].length);
    mixInto(sea, notes, (fromDb(CHORD_OVER_SEA_DB) * rms(sea)) / rms(notes));
    const [circle] = amplify(sea, 1 / rms(sea));
    const fade = (i) => Math.min(1, i / FADE_IN, (length - 1 - i) / FADE_OUT) ** 2;
    return [new Float32Array(length).map((_, i) => circle[i % circle.length] * fade(i))];
}
