import * as d from '../parts/index.js';

// Badges are drawn round the origin. Each metal runs from its light to its shade.
const STONE = ['#C5D3DC', '#7F95A6'];
const BRONZE = ['#F0BE8C', '#C47E4E'];
const SILVER = ['#E4F6F2', '#7FC4BC'];
const GOLD = ['#FBE3AC', '#E9A05E'];

const numeral = (text, size, colour, y = 0) =>
    `<text y="${y + size * 0.33}" font-family="Spectral" font-weight="500" font-size="${size}" text-anchor="middle" fill="${colour}">${text}</text>`;

const around = (count, draw) => d.times(count, (i) => d.place(0, 0, 1, draw(i), (360 * i) / count));

const medal = (radius, metal, face) => [
    d.disc(0, 0, radius, metal),
    d.disc(0, 0, radius - 22, face),
    d.line(d.ovalPath(0, 0, radius - 46), d.alpha(metal[0], 0.4), 6)
];

/** Two laurel sprays that climb `sweep` degrees from the bottom of a circle. */
function laurel(radius, sweep, metal, length = 124) {
    const pairs = Math.round(sweep / 19);
    const at = (degrees, children) => d.place(0, 0, 1, children, degrees);
    const stem = d.times(30, (_, share) => {
        const angle = ((sweep + 6) * share - 6) * (Math.PI / 180);
        return [-radius * Math.sin(angle), radius * Math.cos(angle)];
    });
    const spray = [
        d.line(`M${stem.join(' ')}`, metal[1], 10),
        d.times(pairs, (_, share) =>
            at(9 + (sweep - 20) * share, [
                d.leaf(0, radius, length, -124, metal, 27),
                d.leaf(0, radius, length * 0.82, -52, metal, 27)
            ])
        ),
        at(sweep, d.leaf(0, radius, length, -84, metal, 27))
    ];
    return [1, -1].map((side) => d.place(0, 0, side, spray));
}

const rays = (count, from, long, short, paint) =>
    around(count, (i) => d.shape(`M-24,${-from}L0,${-(i % 2 ? short : long)}L24,${-from}Z`, paint));

const shield = (scale, paint) =>
    d.place(
        0,
        0,
        scale,
        d.shape('M0,-330Q110,-262 240,-258V-30Q240,180 0,290Q-240,180 -240,-30V-258Q-110,-262 0,-330Z', paint)
    );

const wing = (side) =>
    d.place(0, 0, side, [
        d.times(7, (i) => d.leaf(176 - i * 9, 10 + i * 26, 410 - i * 34, 30 + i * 16, GOLD, 15)),
        d.times(6, (i) => d.leaf(180 - i * 9, 20 + i * 26, 270 - i * 18, 40 + i * 18, ['#FFF8E4', '#F6D08C'], 19))
    ]);

const crown = () => [
    d.shape('M-140,-222L-190,-392L-84,-322L0,-444L84,-322L190,-392L140,-222Q0,-272 -140,-222Z', ['#FFF3D0', '#E9A05E']),
    d.each('-190,-400,20 0,-456,24 190,-400,20', d.disc, '#FFF3D0'),
    d.shape('M0,-356L26,-316L0,-276L-26,-316Z', '#3FA8A0')
];

const badge =
    (...layers) =>
    () =>
        d.place(500, 500, 1, layers);

/** The seven ranks' badges, from the plainest to the most splendid. */
export const RANKS = {
    seeker: badge(
        around(4, () => d.shape('M-52,-322L0,-430L52,-322Q0,-332 -52,-322Z', STONE[1])),
        medal(300, STONE, ['#1D3646', '#10232F']),
        numeral('I', 320, STONE[0])
    ),
    student: badge(laurel(372, 84, BRONZE), medal(290, BRONZE, ['#1D3646', '#10232F']), numeral('II', 300, BRONZE[0])),
    practitioner: badge(
        laurel(372, 146, SILVER),
        medal(286, SILVER, ['#1B5058', '#0F2A36']),
        numeral('III', 270, SILVER[0])
    ),
    guardian: badge(
        laurel(378, 124, GOLD),
        d.place(0, -30, 1.06, [
            shield(1, GOLD),
            shield(0.92, ['#27587C', '#122A44']),
            shield(0.83, '#FBE3AC66'),
            shield(0.81, ['#27587C', '#122A44'])
        ]),
        numeral('IV', 270, GOLD[0], -56)
    ),
    sage: badge(
        laurel(376, 140, GOLD, 132),
        d.disc(0, 0, 296, GOLD),
        around(36, () => d.disc(0, -270, 9, '#8E5A2C')),
        medal(266, ['#FBE3AC00', '#FBE3AC00'], ['#1F6A58', '#0E3432']),
        numeral('V', 300, GOLD[0], 10),
        d.glow(0, -396, 104, GOLD[0], 0.7),
        d.sparkle(0, -396, 96, '#FFF3D0')
    ),
    philosopher: badge(
        d.glow(0, 0, 500, GOLD[1], 0.8),
        d.clip('M0,0L-500,-130V-500H500V-130Z', rays(28, 280, 490, 410, GOLD)),
        laurel(376, 88, GOLD, 136),
        medal(292, GOLD, ['#6A3470', '#2A1A48']),
        numeral('VI', 270, '#FFF3D0', 6),
        d.shape('M0,318L46,384L0,450L-46,384Z', ['#E4C0F3', '#9A5CB8'])
    ),
    'spirit-emperor': badge(
        d.glow(0, 0, 500, GOLD[0], 1),
        d.place(0, 60, 1, [
            rays(24, 240, 430, 350, SILVER),
            [1, -1].map(wing),
            medal(268, ['#FFF8E4', '#C47E4E'], ['#FCE6B0', '#E9A05E']),
            d.line(d.ovalPath(0, 0, 226), '#8E5A2C', 7),
            numeral('VII', 226, '#3A2008', 4)
        ]),
        d.place(0, 14, 1, crown())
    )
};
