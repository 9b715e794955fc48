import { randomExponential, randomNormal } from 'd3-random';
import seedrandom from 'seedrandom';

/** A stream of random numbers that the same seed, a string or a number, always repeats. */
export function createRandom(seed) {
    const next = seedrandom.alea(String(seed));
    const normal = randomNormal.source(next)();
    const exponential = randomExponential.source(next)(1);
    return {
        /** From 0 up to, but not including, 1. */
        next,
        between: (low, high) => low + (high - low) * next(),
        /** Every ratio is as likely as any other, which suits pitches and sizes. */
        logBetween: (low, high) => low * Math.exp(Math.log(high / low) * next()),
        /** Both ends included. */
        integer: (low, high) => low + Math.floor((high - low + 1) * next()),
        chance: (probability) => next() < probability,
        pick: (items) => items[Math.floor(items.length * next())],
        normal: (mean = 0, deviation = 1) => mean + deviation * normal(),
        exponential: (mean = 1) => mean * exponential(),
        /** A separate stream, so that a change to one part leaves the others as they were. */
        fork: (name) => createRandom(`${seed}/${name}`)
    };
}
