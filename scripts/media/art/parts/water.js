import { dice, scatter, times } from './geometry.js';
import { hill } from './land.js';
import { SUNLIGHT, streak } from './sky.js';
import { alpha, line, mix, place, shape } from './svg.js';

/** Flat water from the horizon down. */
export const sea = (horizon, paint, depth = 300) => hill([horizon, horizon], paint, depth);

/** The broken path of light that a sun or lamp lays on water. */
export function glitter(x, y, width, depth, colour = SUNLIGHT) {
    const roll = dice(x, y, width);
    return times(Math.round(3 + depth / 17), (i, share) => {
        const length = width * (1 - 0.6 * share) * (i % 2 ? roll(0.55, 0.8) : roll(0.9, 1.15));
        const from = x - length / 2 + roll(-0.16, 0.16) * width * share;
        const path = `M${from},${y + 6 + depth * (0.6 * share + 0.4 * share * share)}h${length}`;
        return line(path, alpha(colour, 0.9 - 0.68 * share), 3.5 + (depth / 70) * share);
    });
}

export const ripples = (count, area, colour, length = 130) =>
    scatter(count, area, (x, y, roll) => streak(x, y, length * roll(0.5, 1.3), colour, 3.5));

/** A swell across the picture, with a line of foam that thickens and thins along its crest. */
export function swell(heights, paint, foam, thickness = 10) {
    const roll = dice(heights);
    const crest = heights.map((y, i) => y - thickness * (i % 2 ? roll(0.7, 1.2) : roll(0.05, 0.3)));
    return [hill(crest, foam), hill(heights, paint, 160)];
}

/** A rowing boat, 100 units long at scale 1. */
export const skiff = (x, y, scale, colour) =>
    place(x, y, scale, shape('M-50,-16Q0,-7 54,-21Q46,-4 32,1H-36Q-46,-4 -50,-16Z', colour));

export const sailboat = (x, y, scale, hull, sail) =>
    place(x, y, scale, [
        shape('M0,-122Q-14,-62 -46,-24L0,-20Z', sail),
        shape('M6,-108Q42,-66 48,-27L6,-20Q14,-62 6,-108Z', mix(sail, hull, 0.22)),
        line('M2,-126V-10', hull, 2.5),
        skiff(0, 0, 1, hull)
    ]);

/** A merchant ship under one square, striped sail. */
export const trader = (x, y, scale, hull, sail, stripe) =>
    place(x, y, scale, [
        line('M0,-128V-10M0,-124L-74,-26M0,-124L80,-26', hull, 1.6),
        shape('M-44,-112H44Q60,-72 46,-36Q2,-46 -42,-36Q-30,-72 -44,-112Z', sail),
        [-27, 9].map((at) => shape(`M${at},-112h18q15,38 2,71.5h-18q13,-34 -2,-71.5Z`, stripe)),
        line('M-50,-113H50M-78,-30q-14,-24 2,-30q9,-1 7,8', hull, 4.5),
        shape('M-82,-34Q-50,-16 0,-18Q56,-16 90,-40Q82,-8 56,2H-50Q-74,-6 -82,-34Z', hull)
    ]);
