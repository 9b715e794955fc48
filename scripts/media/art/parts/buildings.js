// Buildings stand on x, y and are about 100 units wide or tall at scale 1.
import { dice, spline, times } from './geometry.js';
import { spark } from './sky.js';
import { WIDTH, archPath, box, boxPath, clip, disc, glow, line, mix, place, shape } from './svg.js';

export const LAMPLIGHT = '#FFD58A';

/** A fluted Doric column, lit from the right (from the left if `height` is negative). */
export const column = (x, y, height, colour, light) =>
    place(x, y, height / 100, [
        shape('M-9,0v-2.5h2L-5.4,-93Q-8,-94 -8.5,-96.5h-1V-100h19v3.5h-1Q8,-94 5.4,-93L7,-2.5h2V0Z', colour),
        shape('M5.2,-2.5L4,-93h1.4L7,-2.5ZM8,-100h1.5v3.5H8Z', light),
        line('M2.4,-4L1.9,-91M-0.8,-4L-0.6,-91M-4,-4L-3.1,-91', mix(colour, light, 0.2), 0.6)
    ]);

export const temple = (x, y, scale, colour, shade = colour) =>
    place(x, y, scale, [
        shape('M-60,6V-3h5v-4h5v-4H50v4h5v4h5V6Z', colour),
        times(6, (i) => shape(`M${i * 16.4 - 45},-10l1,-42l-2,-3v-1h10v1l-2,3l1,42Z`, colour)),
        shape('M-48,-55v-8h-5v-2L0,-84L53,-65v2h-5v8Z', colour),
        shape('M-36,-66L0,-79L36,-66ZM-48,-63h96v1.6h-96ZM-55,-4H55v1.2H-55Z', shade)
    ]);

/** A round temple under a dome. */
export const rotunda = (x, y, scale, colour) =>
    place(x, y, scale, [
        shape('M-44,6V-4h6v-5H38v5h6V6ZM-37,-58v-8h4a33,29 0 0 1 66,0h4v8Z', colour),
        [-33, -18, 12, 27].map((at) => box(at, -59, 6, 51, colour)),
        disc(0, -97, 3.5, colour)
    ]);

export const house = (x, y, scale, wall, roof, light = LAMPLIGHT) =>
    place(x, y, scale, [
        box(24, -72, 9, 20, roof),
        box(-4, -38, 56, 48, mix(wall, roof, 0.45)),
        shape('M-50,10V-38L-25,-62L0,-38V10Z', wall),
        shape('M-25,-65H38L58,-35H0L-25,-59L-52,-34L-55,-37Z', roof),
        glow(6, -16, 70, light, 0.22),
        shape(archPath(-25, -4, 14, 27) + boxPath(11, -26, 10, 13) + boxPath(31, -26, 10, 13), light)
    ]);

/** Flat-roofed and tiled houses side by side between two x positions, on the ground under `heights`. */
export function town(heights, from, to, size, wall, roof) {
    const roll = dice(heights, from);
    return times(Math.round((to - from) / size / 0.85) + 1, (_, share) => {
        const x = from + (to - from) * share + roll(-0.1, 0.1) * size;
        const [tall, style] = [roll(55, 115), roll(0, 1)];
        const top = style < 0.18 ? `M-34,${-tall}a34,36 0 0 1 68,0Z` : `M-56,${-tall}l24,-22h64l24,22Z`;
        const windows = [-28, 2].map((at) =>
            shape(archPath(at, 44 - tall, 14, 25), roll(0, 1) < 0.55 ? LAMPLIGHT : mix(wall, roof, 0.7))
        );
        return place(x, spline(heights, x / WIDTH), size / 100, [
            box(-50, -tall, 100, tall + 70, mix(wall, roof, roll(0, 0.18))),
            box(24, -tall, 26, tall + 70, mix(wall, roof, 0.45)),
            style < 0.75 && shape(top, roof),
            windows
        ]);
    });
}

export function lighthouse(x, y, scale, wall, trim) {
    const tower = 'M-13,4L-8,-72H8L13,4Z';
    return place(x, y, scale, [
        shape(tower, wall),
        clip(tower, [box(-15, -56, 30, 12, trim), box(-15, -28, 30, 12, trim), box(3, -72, 14, 80, '#0A143033')]),
        spark(0, -81, 6),
        box(-6, -87, 12, 13, '#FFF1C9'),
        shape('M-12,-75h24l-3,5H-9ZM-10,-87L0,-98L10,-87Z', trim)
    ]);
}

/** A wall across the picture, pierced by `count` arches: an aqueduct, a viaduct, an arcade. */
export function arcade(top, height, count, paint) {
    const bay = WIDTH / count;
    const openings = times(count, (i) => archPath((i + 0.5) * bay, top + height, bay * 0.76, height - bay * 0.2));
    return [
        shape(boxPath(0, top, WIDTH, height) + openings.join(''), paint, { holes: true }),
        box(0, top - 3, WIDTH, 6, mix([paint].flat()[0], '#FFE3C0', 0.18))
    ];
}

/** A dark wall with `view` seen through the opening `path`. */
export const windowOn = (path, view, wall, frame) => [
    box(0, 0, WIDTH, WIDTH, wall),
    line(path, frame, 36),
    clip(path, view)
];

export const turbine = (x, y, height, degrees, colour) =>
    place(x, y, height / 100, [
        shape('M-2.2,4L-1,-100H1L2.2,4Z', colour),
        times(3, (i) => place(0, -100, 1, shape('M-1,0L-0.5,-58Q5,-18 3.6,-11Z', colour), degrees + i * 120)),
        disc(0, -100, 3, colour)
    ]);

export const streetLamp = (x, y, height, colour) =>
    place(x, y, height / 100, [
        glow(0, -88, 52, '#FFC473', 0.7),
        shape('M-3,-82L-5,-94H5L3,-82Z', '#FFE9B5'),
        shape(
            'M-3,0l1,-12l1.1,-3V-79L-3.6,-82.5H3.6L0.9,-79V-15l1.1,3L3,0ZM-6.5,-93.5L-1,-99L0,-102L1,-99L6.5,-93.5Z',
            colour
        ),
        line('M0,-82V-94', colour, 0.5)
    ]);

export const tent = (x, y, scale, canvas, shade) =>
    place(x, y, scale, [
        shape('M-14,-62L44,-56Q58,-24 82,-4L30,0Z', shade),
        shape('M-60,0Q-30,-28 -14,-62Q2,-28 32,0Z', canvas),
        shape('M-30,0Q-18,-20 -14,-46Q-10,-20 4,0Z', mix(shade, '#000000', 0.45))
    ]);
