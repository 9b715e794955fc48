import { dice, scatter, times, tuples } from './geometry.js';
import { WIDTH, alpha, box, boxPath, clip, disc, glow, line, ovalPath, place, shape } from './svg.js';

export const SUNLIGHT = '#FCE6B4';

/** Fills the picture with colours that run from its top to the horizon. */
export const sky = (horizon, ...colours) => shape(boxPath(0, 0, WIDTH, WIDTH), colours, { span: [0, horizon] });

/** A sun or full moon in its own light. */
export const sun = (x, y, radius, colour = SUNLIGHT) => [
    glow(x, y, radius * 4.5, colour, 0.55),
    disc(x, y, radius, colour)
];

/** Flat rings of light round a sun. */
export const halo = (x, y, radius, colour = SUNLIGHT, count = 3) =>
    times(count, (i) => disc(x, y, radius * (1.5 + i * 0.6 + i * i * 0.08), alpha(colour, 0.085)));

export const crescent = (x, y, radius, colour = SUNLIGHT) => [
    glow(x, y, radius * 4, colour, 0.22),
    place(x, y, radius / 50, shape('M0,-50A50,50 0 1 0 50,0A38,38 0 1 1 0,-50Z', colour), 8)
];

/** A four-pointed star. */
export const sparkle = (x, y, radius, colour = SUNLIGHT) =>
    place(x, y, radius / 10, shape('M0,-10Q1,-1 10,0Q1,1 0,10Q-1,1 -10,0Q-1,-1 0,-10Z', colour));

/** Stars that dim towards the height `bottom`. */
export const stars = (count, bottom) =>
    scatter(count, `10,8 990,${bottom}`, (x, y, roll) =>
        disc(x, y, 1.1 + 1.7 * roll(0, 1) ** 3, alpha('#FFF4DC', roll(0.5, 1) * (1 - 0.75 * (y / bottom) ** 2)))
    );

/** A long, thin lens: a far cloud, or a ripple on water. */
export const streak = (x, y, length, colour, thickness = length / 22) =>
    shape(
        `M${x - length / 2},${y}q${length * 0.45},${-thickness * 1.4} ${length},0q${-length * 0.45},${thickness * 0.6} ${-length},0Z`,
        colour
    );

/** A heaped cloud on a flat base; 200 units wide at scale 1. */
export function cloud(x, y, scale, paint) {
    const roll = dice(x, y);
    const heaps = tuples('-84,6,18 -58,-2,23 -20,-18,34 22,-12,27 54,-1,21 82,7,17');
    const path = heaps.map(([at, height, radius]) => ovalPath(at, height + roll(-3, 3), radius * 1.15, radius));
    return place(x, y, scale, clip(boxPath(-120, -80, 240, 80), shape(path.join(''), paint, { span: [-52, 0] })));
}

/** A band of haze that is thickest at y. */
export const mist = (y, depth, colour, strength = 0.6) =>
    box(
        0,
        y - depth,
        WIDTH,
        2 * depth,
        [0, 0.4, 1, 0.4, 0].map((share) => alpha(colour, share * strength))
    );

/** A shaft of light from a point; 0 degrees points down. */
export const beam = (x, y, degrees, spread, length, colour) =>
    place(x, y, 1, shape(`M-3,0H3L${spread},${length}H${-spread}Z`, [colour, alpha(colour, 0)]), degrees);

export const rain = (count, area, colour = '#D5E6F2', length = 60) =>
    scatter(count, area, (x, y, roll) => {
        const nearness = roll(0.35, 1);
        const fall = length * nearness;
        return line(`M${x},${y}l${-fall * 0.2},${fall}`, alpha(colour, 0.42 * nearness), 3 * nearness);
    });

/** Loose specks: snow, sparks, spray. */
export const specks = (count, area, colour, radius = 4) =>
    scatter(count, area, (x, y, roll) => disc(x, y, radius * roll(0.35, 1), alpha(colour, roll(0.45, 1))));

/** A small light in its glow: a firefly, a far lamp. */
export const spark = (x, y, radius, colour = '#FFD98E') => [
    glow(x, y, radius * 8, colour, 0.55),
    disc(x, y, radius, colour)
];
