const times = (count, make) => Array.from({ length: count }, (_, i) => make(i, i / count)).flat();
const contour = (random, hz, points, spread) => times(points, () => hz * random.logBetween(1 / spread, spread));
const shaped = (hz, shape) => shape.map((ratio) => hz * ratio);

// Low fluted notes, then a thin, quiet twitter.
const blackbird = (random) => [
    ...times(random.integer(4, 7), () => ({
        hz: contour(random, random.logBetween(1600, 2700), random.integer(2, 5), 1.16),
        seconds: random.logBetween(0.09, 0.3),
        gap: random.between(0.015, 0.08),
        level: random.between(0.55, 0.9),
        trillHz: random.between(35, 80),
        trill: random.chance(0.3) ? 0.06 : 0
    })),
    ...times(random.integer(2, 6), () => ({
        hz: contour(random, random.logBetween(3800, 6500), 5, 1.25),
        seconds: random.between(0.04, 0.12),
        gap: random.between(0.015, 0.05),
        level: 0.28,
        trillHz: 110,
        trill: random.between(0, 0.07)
    }))
];

// Thin held notes high up, in turn with quick liquid runs lower down.
const robin = (random) =>
    times(random.integer(3, 6), (part) => {
        if (part % 2 === 0) {
            const hz = contour(random, random.between(5500, 7400), 3, 1.1);
            return { hz, seconds: random.between(0.15, 0.35), gap: 0.06, level: 0.5 };
        }
        const hz = contour(random, random.between(2900, 4400), 4, 1.28);
        const seconds = random.logBetween(0.04, 0.11);
        return times(random.integer(3, 7), (i) => ({ hz: shaped(0.975 ** i, hz), seconds, gap: 0.025 }));
    });

// A soft cascade that swells, slows and falls by nearly an octave.
const willowWarbler = (random) =>
    times(5, (_, share) => {
        const shape = random.pick([
            [0.85, 1.12, 1, 0.86],
            [1.2, 0.95, 0.88, 1.02],
            [0.84, 0.92, 1.15]
        ]);
        return times(random.integer(2, 4), (i) => ({
            hz: shaped(5400 - 2900 * share - 70 * i, shape),
            seconds: 0.08 + 0.09 * share,
            gap: 0.055,
            level: 0.35 + 0.65 * Math.sin(Math.PI * (share + 0.04 * i))
        }));
    });

// Three trills, each lower than the last, and a closing flourish.
const chaffinch = (random) => [
    ...times(3, (part) => {
        const hz = shaped((5000 - 800 * part) * random.between(0.95, 1.05), [random.between(0.9, 1.3), 1.2, 0.9, 0.75]);
        const seconds = random.between(0.04, 0.07);
        return times(random.integer(4, 7), (_, share) => ({
            hz,
            seconds,
            gap: 0.035,
            level: Math.min(1, 0.35 + 0.45 * (part + share))
        }));
    }),
    { hz: [2900, 4300, 5200], seconds: 0.08, gap: 0.02, level: 0.8 },
    { hz: [3600, 5200, 3900, 2600], seconds: 0.2, gap: 0, level: 0.8, trillHz: 90, trill: 0.05 }
];

// Two or three chips in no fixed order, at a walking pace.
const chiffchaff = (random) =>
    times(random.integer(7, 13), (i) => ({
        hz: shaped(random.pick([3900, 4400, 4900]), [1.45, 1.08, 0.97, 1, 0.9]),
        seconds: 0.12,
        gap: random.between(0.2, 0.25),
        level: Math.min(0.8, 0.4 + 0.15 * i)
    }));

// Five husky coos with the weight on the second, a few times over.
const COOS = [
    [0.24, 0.1, 0.6],
    [0.55, 0.12, 1],
    [0.36, 0.38, 0.85],
    [0.22, 0.1, 0.7],
    [0.28, 0.45, 0.7]
];
const woodPigeon = (random) =>
    times(random.integer(2, 3), () =>
        COOS.map(([seconds, gap, level]) => ({
            hz: shaped(400 + 70 * level, [0.88, 1.03, 1, 0.9]),
            seconds,
            gap,
            level: level * 0.3,
            trillHz: random.between(28, 40),
            trill: 0.025,
            overtone: 0.14
        }))
    );

/** For each species, a function that composes one song as a list of notes (see `voice.js`). */
export const SONGS = { blackbird, robin, willowWarbler, chaffinch, chiffchaff, woodPigeon };
