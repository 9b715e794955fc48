import * as d from '../art/parts/index.js';

const NIGHT = '#08151F';
const HORIZON = 508;

// One for each module, as [the sky behind the text, the light on the horizon].
const PALETTES = [
    ['#1E3E5C', '#F0B078'],
    ['#1A4250', '#A5D6C6'],
    ['#3A3252', '#EFA890'],
    ['#1C4044', '#D8D296'],
    ['#40303F', '#EE946E'],
    ['#222F60', '#A8B8E8'],
    ['#284450', '#F3C98C'],
    ['#2A3A50', '#E2B88E'],
    ['#283844', '#A8C4D0'],
    ['#32346A', '#E8A8A8'],
    ['#22264C', '#B49CCC'],
    ['#1E4664', '#FBD08C']
];

const coast = ({ far, near, light }) => [
    d.ridge([494, 480, 500, 512, 512, 512, 512, 512], far),
    d.sea(HORIZON, [far, near], 54),
    d.glitter(640, HORIZON, 64, 30),
    d.sailboat(330, 536, 0.36, near, light),
    d.headland(800, 550, -0.3, near, far, light),
    d.hill([558, 552, 558, 554, 548, 550], near)
];

const mountains = ({ far, middle, near }) => [
    d.ridge([486, 456, 492, 470, 504, 512, 478, 452, 484], far),
    d.ridge([506, 526, 504, 530, 534, 508, 498], middle),
    d.forest([540, 552, 562, 562, 550, 534], 56, 30, near)
];

const hills = ({ far, middle, near, light }) => [
    d.hill([490, 478, 496, 508, 498, 482], far),
    d.hill([516, 526, 530, 522, 506, 512], middle),
    d.temple(850, 506, 0.62, light, far),
    d.each('790,512,50 908,512,56 926,514,40', d.cypress, near),
    d.hill([536, 544, 556, 552, 542, 546], near),
    d.each('110,544,66 180,548,-46', d.stonePine, near)
];

const harbour = ({ far, middle, near, light }) => [
    d.hill([476, 488, 506, 514, 514, 514], far),
    d.sea(HORIZON, [far, near], 54),
    d.glitter(640, HORIZON, 64, 30),
    d.trader(430, 538, 0.42, near, light, middle),
    d.lighthouse(920, 534, 0.8, light, near),
    d.hill([544, 556, 570, 570, 560, 532, 526], near)
];

const LANDSCAPES = [coast, mountains, hills, harbour];

/** A module's landscape at first light, low in the frame, under a sky dark enough to read on. */
export function drawBackdrop(moduleIndex) {
    const [sky, dawn] = PALETTES[moduleIndex % PALETTES.length];
    const tones = {
        far: d.mix(sky, dawn, 0.24),
        middle: d.mix(sky, NIGHT, 0.25),
        near: d.mix(sky, NIGHT, 0.8),
        light: d.mix(dawn, d.SUNLIGHT, 0.6)
    };
    return [
        d.sky(400, d.mix(sky, NIGHT, 0.8), sky),
        d.box(
            0,
            360,
            d.WIDTH,
            160,
            [0, 0.07, 0.24, 0.5, 0.8].map((share) => d.alpha(dawn, share))
        ),
        d.each(
            '26,60,1.5 150,22,1.2 420,16,1.4 700,24,1.2 880,18,1.6 974,90,1.5 964,230,1.1 20,270,1.1',
            d.disc,
            '#FFF4DC99'
        ),
        d.glow(640, HORIZON, 340, dawn, 0.55, 0.3),
        d.sun(640, HORIZON - 12, 26),
        LANDSCAPES[moduleIndex % LANDSCAPES.length](tones)
    ];
}
