import { toSamples } from '../../lib/sound.js';
import { swell, turbulence } from '../parts/curves.js';
import { number } from '../parts/settings.js';
import { recur } from '../parts/timing.js';

const SOUND_METRES_PER_SEC = 343;
const BRANCHES = 2;
const BRANCH_METRES = 20000;
const BEND_METRES = 450;
const SEGMENT_METRES = 2;

export const settings = {
    everySec: number(10, 120),
    /** How long a peal takes to build. Far thunder has lost its crack on the way. */
    riseSec: number(1, 6)
};

// The pressure wave of one short piece of the channel: a jump up, a steady fall, and a jump back.
function nWave(seconds) {
    const length = toSamples(seconds);
    return new Float32Array(length).map((_, i) => 1 - (2 * i) / (length - 1));
}

/**
 * Lightning inside far clouds. A crooked channel, kilometres long, sounds all at once, and its pieces are heard in
 * order of distance. Where it runs across the line of sight many arrive together, which makes the rolls.
 */
export function play({ stage, random }, { everySec, riseSec }) {
    const waves = Array.from({ length: 200 }, () => nWave(random.logBetween(0.0012, 0.011)));
    for (const flash of recur(random, stage.seconds, everySec, 0.55)) {
        const [size, bearing, fallSec] = [random.between(0.55, 1), random.between(-0.4, 0.4), random.between(3, 4.6)];
        for (let branch = 0; branch < BRANCHES; branch++) {
            const heading = turbulence(random, BRANCH_METRES, BEND_METRES);
            for (let along = 0, delay = 0, pan = bearing; along < BRANCH_METRES;) {
                const metres = random.exponential(SEGMENT_METRES);
                const angle = 1.45 * Math.tanh(2.2 * heading(along));
                along += metres;
                delay += (metres * Math.cos(angle)) / SOUND_METRES_PER_SEC;
                pan += (metres * Math.sin(angle)) / 6000;
                const gain = (size * swell(delay, riseSec, fallSec) * random.next()) / (0.5 + Math.cos(angle));
                stage.add(
                    random.pick(waves),
                    flash + delay + random.normal(0, 0.01),
                    gain,
                    pan + random.normal(0, 0.3)
                );
            }
        }
    }
}
