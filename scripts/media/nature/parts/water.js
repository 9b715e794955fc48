import { RATE, toSamples } from '../../lib/sound.js';
import { impacts, withUnitEnergy } from './impacts.js';

const [LOWEST_HZ, HIGHEST_HZ] = [160, 13000];
const SIZES = 3000;
const SPRAY = { hz: [1500, 9000], q: [0.4, 1], decayMs: [1, 9] };

// A trapped bubble rings at a pitch set by its size (3 kHz for a radius of 1 mm), and loses energy to heat and
// radiation. Neighbours damp it further, and its pitch climbs as it nears the surface.
function ring(random, hz) {
    const damping = (0.043 * hz + 0.0014 * hz ** 1.5) * random.logBetween(0.9, 2.4) + 15;
    const climb = damping * 0.12 * random.next() ** 2;
    const grain = new Float32Array(toSamples(5.5 / damping)).map((_, i) => {
        const time = i / RATE;
        const level = (1 - Math.exp(-2 * hz * time)) * Math.exp(-damping * time);
        return level * Math.sin(2 * Math.PI * hz * time * (1 + (climb * time) / 2));
    });
    return withUnitEnergy(grain);
}

/** The sounds of moving water on a stage: single bubbles, and splashes that trap a cluster of them. */
export function createWater(stage, random) {
    const span = Math.log(HIGHEST_HZ / LOWEST_HZ);
    const rings = Array.from({ length: SIZES }, (_, i) => ring(random, LOWEST_HZ * Math.exp((span * i) / SIZES)));
    const sprays = impacts(random, 500, SPRAY);

    /** Larger bubbles are lower and stronger. One too large to hold together, or too small to hear, is left out. */
    function bubble(hz, time, gain, pan) {
        if (hz >= LOWEST_HZ && hz < HIGHEST_HZ) {
            const size = Math.floor((SIZES * Math.log(hz / LOWEST_HZ)) / span);
            stage.add(rings[size], time, gain * (1000 / hz) ** 0.4, pan);
        }
    }

    /** A slap of spray, one main bubble near `hz`, and the smaller ones that break off it. */
    function splash(hz, time, gain, pan) {
        stage.add(random.pick(sprays), time, gain * random.between(0.2, 0.8), pan);
        bubble(hz, time + random.between(0.002, 0.015), gain, pan);
        for (let left = random.integer(2, 9); left > 0; left--) {
            const at = time + random.exponential(0.03);
            bubble(hz * random.logBetween(1.1, 7), at, gain * random.next() ** 2, pan + random.normal(0, 0.08));
        }
    }

    return { bubble, splash };
}
