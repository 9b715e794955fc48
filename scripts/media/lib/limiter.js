import { fromDb, toSamples } from './sound.js';

const ATTACK = Math.exp(-1 / toSamples(0.002));
const RELEASE = Math.exp(-1 / toSamples(0.02));

/** Turns a sound down, in place and smoothly, around each sample above `ceilingDb`. It treats the sound as a circle. */
export function limit(sound, ceilingDb) {
    const ceiling = fromDb(ceilingDb);
    const { length } = sound[0];
    const cut = new Float32Array(length);
    for (const samples of sound) {
        for (let i = 0; i < length; i++) {
            cut[i] = Math.max(cut[i], 1 - ceiling / Math.abs(samples[i]));
        }
    }

    const spread = (decay, indexAt) => {
        for (let step = 0, held = 0; step < length * 2; step++) {
            const i = indexAt(step % length);
            held = Math.max(cut[i], held < 1e-6 ? 0 : held * decay);
            cut[i] = held;
        }
    };
    spread(RELEASE, (step) => step);
    spread(ATTACK, (step) => length - 1 - step);

    for (const samples of sound) {
        for (let i = 0; i < length; i++) {
            samples[i] *= 1 - cut[i];
        }
    }
    return sound;
}
