import { turbulence, wander } from '../parts/curves.js';
import { impacts } from '../parts/impacts.js';
import { rush } from '../parts/rush.js';
import { count, number } from '../parts/settings.js';
import { across } from '../parts/stage.js';
import { scatter } from '../parts/timing.js';

const STROUHAL = 0.2;
const CROSSING_SEC = 1.8;
const TWIG = { hz: [900, 6500], q: [0.8, 3], decayMs: [1, 7] };

export const settings = {
    trees: count(16),
    metresPerSec: number(1, 10),
    /** The thickness of what the wind passes: about 1.5 for pine needles, more for twigs and boughs. */
    thicknessMm: number(1, 30),
    gustiness: number(0, 0.6),
    /** How far twigs that brush each other stand out. */
    rustle: number(0, 4)
};

/**
 * Gusts that cross a stand of trees. Air sheds eddies behind each needle at a rate set by its speed and the needle's
 * thickness, so a crown sings higher as well as louder in a gust, and wavers as its boughs swing.
 */
export function play({ stage, random, weather }, { trees, metresPerSec, thicknessMm, gustiness, rustle }) {
    const twigs = impacts(random, 800, TWIG);
    for (const pan of across(trees, 0.85)) {
        const local = turbulence(random, stage.seconds, 4);
        const swing = wander(random, stage.seconds, random.between(0.5, 1));
        const flutter = turbulence(random, stage.seconds, 0.12);
        const gustAt = (t) =>
            Math.exp(gustiness * (weather(t - pan * CROSSING_SEC) + 0.55 * local(t) + 0.25 * swing(t)));
        const hz = ((STROUHAL * metresPerSec * 1000) / thicknessMm) * random.logBetween(0.7, 1.4);
        const gainAt = (t) => gustAt(t) ** 2 * Math.exp(0.42 * flutter(t));
        stage.add(rush(random, stage.seconds, { q: 1.3, hzAt: (t) => hz * gustAt(t), gainAt }), 0, 1, pan);

        for (const brush of scatter(random, stage.seconds, (t) => 0.8 * gustAt(t) ** 3)) {
            for (let left = random.integer(2, 12); left > 0; left--) {
                const gain = 20 * rustle * gainAt(brush) * random.logBetween(0.15, 1);
                stage.add(random.pick(twigs), brush + random.normal(0, 0.12), gain, pan);
            }
        }
    }
}
