import * as v from 'valibot';

import { wander } from '../parts/curves.js';
import { count, keyOf, number } from '../parts/settings.js';
import { SONGS } from '../parts/songs.js';
import { across } from '../parts/stage.js';
import { recur } from '../parts/timing.js';
import { voice } from '../parts/voice.js';

export const settings = {
    /** Dealt to the perches from left to right, as often as it takes. */
    species: v.pipe(v.array(keyOf(SONGS)), v.nonEmpty()),
    perches: count(40),
    everySec: number(4, 120)
};

/** Birds that each keep a perch and a pitch of their own, turn their heads, and never sing the same song twice. */
export function play({ stage, random }, { species, perches, everySec }) {
    across(perches, 0.75).forEach((pan, perch) => {
        const compose = SONGS[species[perch % species.length]];
        const transpose = random.logBetween(0.92, 1.08);
        const facing = wander(random, stage.seconds, 9);
        for (let time of recur(random, stage.seconds, everySec * random.logBetween(0.8, 1.25), 0.45)) {
            for (const note of compose(random)) {
                const gain = (note.level ?? 1) * (0.75 + 0.25 * facing(time)) * random.between(0.8, 1);
                stage.add(voice(random, note, transpose * random.normal(1, 0.008)), time, gain, pan);
                time += note.seconds + note.gap * random.between(0.9, 1.1);
            }
        }
    });
}
