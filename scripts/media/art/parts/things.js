// Objects stand on x, y and are about 100 units tall at scale 1.
import { alpha, box, glow, line, oval, place, shape } from './svg.js';

export const fire = (x, y, scale, wood) =>
    place(x, y, scale, [
        glow(0, -34, 170, '#FF9A4A', 0.6),
        shape(
            'M0,-4C-36,-4 -42,-34 -28,-58Q-26,-46 -19,-43C-24,-70 -2,-80 -2,-106C18,-90 22,-72 18,-56Q27,-60 28,-72C44,-44 40,-4 0,-4Z',
            ['#F79B45', '#E8612F']
        ),
        shape(
            'M0,-4C-24,-4 -28,-24 -19,-38Q-15,-30 -10,-30C-12,-50 0,-56 2,-74C14,-58 10,-46 11,-36Q18,-38 21,-45C28,-24 22,-4 0,-4Z',
            '#FBC262'
        ),
        shape('M0,-4C-17,-6 -12,-26 1,-42C4,-28 20,-8 0,-4Z', '#FFF0C4'),
        line('M-38,4L30,-9M38,4L-30,-9', wood, 10)
    ]);

export const candle = (x, y, scale, holder) =>
    place(x, y, scale, [
        glow(0, -82, 170, '#FFB866', 0.6),
        box(-9, -66, 18, 60, ['#FFE9BD', '#D99A68']),
        shape('M0,-68C-11,-72 -5,-86 1,-100C4,-88 11,-72 0,-68Z', '#FFF5D6'),
        shape('M-28,-10H28Q24,0 12,0H-12Q-24,0 -28,-10Z', holder),
        line('M25,-8a7,7 0 1 1 4,2', holder, 3)
    ]);

/** A wisp of smoke or steam that rises from x, y. */
export const smoke = (x, y, scale, colour) =>
    place(
        x,
        y,
        scale,
        shape('M-2,0C-12,-24 14,-34 4,-56C-4,-76 12,-92 26,-100H48C22,-88 12,-76 17,-56C22,-32 -4,-22 2,0Z', [
            alpha(colour, 0),
            colour
        ])
    );

export const cup = (x, y, scale, colour) =>
    place(x, y, scale, [
        smoke(-2, -54, 1, '#FFFFFF88'),
        shape('M-30,-50H30Q32,-10 14,-5H38Q34,0 24,0H-24Q-34,0 -38,-5H-14Q-32,-10 -30,-50Z', colour),
        line('M30,-42C52,-44 48,-18 25,-18', colour, 5)
    ]);

export const amphora = (x, y, scale, colour, band) =>
    place(x, y, scale, [
        shape(
            'M-14,-100H14L9,-93V-80Q30,-72 28,-52Q24,-24 8,-7L14,0H-14L-8,-7Q-24,-24 -28,-52Q-30,-72 -9,-80V-93Z',
            colour
        ),
        line('M9,-90Q28,-94 22,-70M-9,-90Q-28,-94 -22,-70', colour, 3.5),
        shape('M-28,-58H28v5H-28ZM-27,-48H27l-0.5,2h-53Z', band)
    ]);

/** A paper lantern that hangs from x, y. */
export const lantern = (x, y, scale, colour) =>
    place(x, y, scale, [
        glow(0, 56, 150, colour, 0.5),
        line('M0,0V16M0,96v20', '#2A1530', 2.5),
        oval(0, 56, 44, 39, colour),
        oval(0, 56, 30, 39, '#FFE9B555'),
        oval(0, 56, 13, 39, '#FFF3D088'),
        [13, 91].map((top) => box(-15, top, 30, 8, '#2A1530'))
    ]);

export function balloon(x, y, scale, colour, stripe) {
    const gore = (half, paint) =>
        shape(
            `M${-half * 0.2},-20C${-half * 1.3},-52 ${-half * 1.25},-100 0,-100C${half * 1.25},-100 ${half * 1.3},-52 ${half * 0.2},-20Z`,
            paint
        );
    return place(x, y, scale, [
        line('M-6,-20L-4,-8M6,-20L4,-8', '#3A2A3E', 0.8),
        [gore(36, colour), gore(25, stripe), gore(10, colour)],
        shape('M-6,-9H6L5,0H-5Z', '#3A2A3E')
    ]);
}
