// Trees stand on x, y and are `height` tall.
import { along, dice, scatter, spline, times, tuples } from './geometry.js';
import { hill } from './land.js';
import { cloud } from './sky.js';
import { WIDTH, line, mix, oval, place, shape } from './svg.js';

export function pine(x, y, height, colour, lean = 0) {
    const roll = dice(x, y);
    const count = height > 220 ? 8 : 5;
    const tiers = times(count, (_, share) => {
        const [top, drop] = [-100 + 62 * share, 110 / count + 14 * share];
        const [left, right] = times(2, () => (34 / count + 18 * share) * roll(0.88, 1.12));
        const [waist, hem] = [top + drop * 0.65, top + drop];
        return `M0,${top}Q${right * 0.35},${waist} ${right},${hem}Q0,${hem - 2} ${-left},${hem + roll(-1, 1)}Q${-left * 0.35},${waist} 0,${top}Z`;
    });
    return place(x, y, height / 100, shape(`${tiers.join('')}M-1.6,-30h3.2V0h-3.2Z`, colour), lean);
}

/** A hill with pines along its top. A gradient paint fades it into the mist below. */
export function forest(heights, count, height, paint, lean = 0) {
    const roll = dice(heights, count);
    const trees = times(count, (_, share) => {
        const at = share + roll(-0.4, 0.4) / count;
        const tall = height * roll(0.65, 1.2);
        return pine(at * WIDTH, spline(heights, at) + tall * 0.24, tall, [paint].flat()[0], lean);
    });
    const [top, ...rest] = [paint].flat();
    return [trees, hill(heights, [top, top, ...rest], 90 + height)];
}

export const cypress = (x, y, height, colour) =>
    place(
        x,
        y,
        height / 100,
        shape('M0,-100C5,-84 12,-52 11,-28Q10,-8 2,-5V4H-2V-5Q-11,-9 -11,-30C-11,-54 -4,-80 0,-100Z', colour)
    );

/** An olive or oak: a twisted trunk under a heaped crown. */
export function tree(x, y, height, colour, light = colour, bark = colour) {
    const roll = dice(x, y);
    const heaps = tuples('-2,-84,20 -25,-76,19 22,-77,20 -43,-60,17 42,-61,17 0,-64,22 -23,-55,16 24,-54,16');
    return place(x, y, height / 100, [
        shape(
            'M-11,3Q-2,-6 -5,-20Q-7,-32 -24,-48L-19,-50Q-6,-40 -1,-32L1,-54H6L5,-34Q12,-40 20,-50L24,-47Q6,-30 5,-18Q4,-4 12,3Z',
            bark
        ),
        heaps.map(([across, up, size]) => {
            const [at, radius] = [across + roll(-2, 2), size * roll(0.92, 1.1)];
            return oval(at, up, radius, radius * 0.78, [light, mix(light, colour, 0.7), colour]);
        })
    ]);
}

/** The flat-topped pine of the Mediterranean. */
export const stonePine = (x, y, height, colour) =>
    place(x, y, height / 100, [
        shape('M-3,3Q2,-30 -1,-54L-24,-76H-20L1,-59L3,-78H6L4,-58L27,-74H31L4,-52Q6,-26 3,3Z', colour),
        cloud(2, -77, 0.44, colour),
        cloud(-26, -71, 0.26, colour),
        cloud(31, -69, -0.25, colour)
    ]);

/** A pointed leaf that grows from x, y; 0 degrees points up. */
export const leaf = (x, y, length, degrees, paint, girth = 26) =>
    place(
        x,
        y,
        length / 100,
        shape(`M0,0C${girth},-24 ${girth},-62 0,-100C${-girth},-62 ${-girth},-24 0,0Z`, paint),
        degrees
    );

/** A stem through 'x,y x,y …' with leaves on alternate sides: laurel, olive or fern. */
export function branch(course, count, length, colour, girth = 22) {
    const points = tuples(course);
    const leaves = times(count, (i, share) => {
        const at = 0.12 + 0.88 * share;
        const [[fromX, fromY], [x, y]] = [along(points, at - 0.02), along(points, at)];
        const heading = (Math.atan2(x - fromX, fromY - y) * 180) / Math.PI;
        const side = i === count - 1 ? 0 : (-1) ** i;
        return leaf(x, y, length * (1 - 0.3 * share), heading + side * 44, colour, girth);
    });
    return [line(`M${times(24, (_, share) => along(points, share)).join(' ')}`, colour, length / 20), leaves];
}

/** Tufts of grass. */
export const grass = (count, area, height, colour) =>
    scatter(count, area, (x, y, roll) => {
        const blades = times(5, (i) => {
            const [tip, tall] = [(i - 2) * 17 + roll(-8, 14), roll(55, 105)];
            return `M${i * 4 - 11},0Q${tip * 0.2},${-tall * 0.65} ${tip},${-tall}Q${tip * 0.2 + 4},${-tall * 0.55} ${i * 4 - 5},0Z`;
        });
        return place(x, y, height / 100, shape(blades.join(''), colour));
    });

export function wheat(x, y, height, degrees, colour) {
    const grains = times(6, (i) => [-30, 30].map((side) => leaf(0, -62 - i * 5.5, 10.5 - i * 0.4, side, colour, 28)));
    return place(x, y, height / 100, [line('M0,0V-92', colour, 1), grains, leaf(0, -92, 10, 0, colour)], degrees);
}
