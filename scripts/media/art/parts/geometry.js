import { createRandom } from '../../lib/random.js';
import { WIDTH } from './svg.js';

/** A source of numbers between two bounds. A part seeds it with its own arguments, so it always draws the same. */
export function dice(...seed) {
    const random = createRandom(JSON.stringify(seed));
    return (low, high) => random.between(low, high);
}

/** Calls `draw(index, share)` `count` times, with share running from 0 to 1. */
export const times = (count, draw) => Array.from({ length: count }, (_, i) => draw(i, i / Math.max(1, count - 1)));

/** Reads 'x,y x,y …' (or longer tuples) into lists of numbers. */
export const tuples = (text) => text.split(' ').map((tuple) => tuple.split(',').map(Number));

/** Draws one part at each 'x,y,size' of a list, with the same remaining arguments. */
export const each = (spots, part, ...rest) => tuples(spots).map((spot) => part(...spot, ...rest));

/** Path data of a closed polygon. */
export const polygon = (points) => `M${points.join(' ')}Z`;

/** The value at `share` (0 to 1) of a Catmull-Rom curve through evenly spaced values. */
export function spline(values, share) {
    const last = values.length - 1;
    const position = Math.min(Math.max(share, 0), 1) * last;
    const i = Math.min(Math.floor(position), last - 1);
    const t = position - i;
    const [b, c] = [values[i], values[i + 1]];
    const [a, d] = [values[i - 1] ?? 2 * b - c, values[i + 2] ?? 2 * c - b];
    return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

/** The tuple at `share` of a smooth curve through tuples. */
export const along = (points, share) =>
    points[0].map((_, axis) =>
        spline(
            points.map((point) => point[axis]),
            share
        )
    );

/** Points of a smooth line across the picture, through evenly spaced heights. */
export const skyline = (heights) => times(161, (_, share) => [share * WIDTH, spline(heights, share)]);

/** Breaks each straight edge into a rocky one by midpoint displacement. */
export function roughen(points, amount = 0.1, passes = 3) {
    if (passes === 0) {
        return points;
    }
    const roll = dice(points);
    const split = points.slice(1).flatMap(([x, y], i) => {
        const [fromX, fromY] = points[i];
        const [share, push] = [roll(0.35, 0.65), roll(-amount, amount)];
        const [dx, dy] = [x - fromX, y - fromY];
        return [
            [fromX + dx * share - dy * push, fromY + dy * share + dx * push],
            [x, y]
        ];
    });
    return roughen([points[0], ...split], amount, passes - 1);
}

/** Calls `draw(x, y, roll)` at `count` seeded spots inside the area 'left,top right,bottom'. */
export function scatter(count, area, draw) {
    const [[left, top], [right, bottom]] = tuples(area);
    const roll = dice(count, area);
    return times(count, () => draw(roll(left, right), roll(top, bottom), roll));
}
