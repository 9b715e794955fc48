const ladder = (steps) => Object.entries(steps).map(([id, from], order) => ({ id, from, order }));

/** Gym ranks count XP; academy ranks count completed lessons. */
export const RANKS = {
    gym: ladder({
        seeker: 0,
        student: 100,
        practitioner: 300,
        guardian: 700,
        sage: 1500,
        philosopher: 3000,
        'spirit-emperor': 6000
    }),
    academy: ladder({ novice: 0, disciple: 90, scholar: 180, mentor: 270, 'stoic-master': 365 })
};

/** Where a score stands on a track: its rank, the next one if any, and how far along it is. */
export function rankAt(track, score) {
    const rank = RANKS[track].filter(({ from }) => from <= score).pop();
    const next = RANKS[track][rank.order + 1] ?? null;
    return {
        score,
        rank,
        next,
        missing: next ? next.from - score : 0,
        share: next ? (score - rank.from) / (next.from - rank.from) : 1
    };
}
