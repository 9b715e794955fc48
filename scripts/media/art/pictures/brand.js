import * as d from '../parts/index.js';

const EDGE = 'L470,424L478,490L520,530L534,610L610,740';

/** A temple reduced until it survives at a few pixels. */
const shrine = (x, y, scale, colour) =>
    d.place(x, y, scale, [
        d.shape('M-52,-52v-9L0,-86L52,-61v9ZM-52,4V-9H52V4Z', colour),
        d.times(4, (i) => d.box(i * 25 - 44, -54, 13, 48, colour))
    ]);

/** The app's icon. Temple, cliff edge and sun lie inside the central 60%. */
export const icon = () => [
    d.sky(630, '#28587C', '#A88C88', '#F0A06C', '#FBBE78'),
    d.halo(640, 530, 150, d.SUNLIGHT, 2),
    d.sun(640, 530, 150, '#FFF0C8'),
    d.sea(630, ['#3592A4', '#1D5C76'], 180),
    d.line('M610,664H760M656,708H730', '#FCE6B4', 20),
    shrine(346, 398, 1.9, '#0F2538'),
    d.shape(`M0,470Q130,404 240,396H444${EDGE}V1000H0Z`, ['#0F2538', '#08151F']),
    d.shape(`M444,396${EDGE}V820H530L474,640L468,552L430,504Z`, ['#5C5068', '#16303F']),
    d.hill([790, 736, 780, 742, 772, 790], '#BFE6DE'),
    d.hill([800, 770, 792, 776, 782, 810], ['#1D5C76', '#0E2C42'], 240)
];

/** The same mark in white alone, for where the system supplies the colour. */
export const glyph = () => [
    shrine(280, 364, 3, '#FFFFFF'),
    d.shape('M70,660V420L110,362H450L484,400L492,490L536,540L548,600L590,660Z', '#FFFFFF'),
    d.clip(d.boxPath(0, 0, 1000, 660), d.disc(772, 540, 160, '#FFFFFF')),
    [756, 880].map((y) => d.line(`M100,${y}q66,-40 133,0t133,0t134,0t133,0t133,0t134,0`, '#FFFFFF', 60))
];
