import { Biquad } from '../../lib/filters.js';
import { mixInto, RATE, toSamples } from '../../lib/sound.js';
import { impact, withUnitEnergy } from './impacts.js';

const PANELS = 12;
const STRIKES_PER_PANEL = 50;
const ORDERS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const RING_SEC = 0.09;

// The modes of a thin plate held at its edges. The boards under it damp them within a few hundredths of a second.
function panelModes(random) {
    const [baseHz, aspect] = [random.logBetween(45, 85), random.between(0.45, 0.9)];
    return ORDERS.flatMap((m) =>
        ORDERS.map((n) => {
            const hz = baseHz * (m * m + aspect * n * n);
            const damping = 55 + hz * random.between(0.03, 0.07);
            const ring = new Float32Array(toSamples(RING_SEC)).map(
                (_, i) => Math.exp((-damping * i) / RATE) * Math.sin((2 * Math.PI * hz * i) / RATE)
            );
            return { m, n, ring };
        })
    );
}

// A drop drives each mode as far as that mode moves where it lands, and a softer landing misses the high ones.
function strike(random, modes) {
    const [x, y] = [random.between(0.1, 3), random.between(0.1, 3)];
    const panel = new Float32Array(toSamples(RING_SEC));
    modes.forEach(({ m, n, ring }) => mixInto([panel], [ring], Math.sin(m * x) * Math.sin(n * y)));
    const contact = new Biquad({ type: 'lowpass', hz: random.logBetween(600, 4000), q: 0.5 });
    const splat = impact(random, { hz: random.logBetween(1500, 7000), q: 0.6, decaySec: 0.002 });
    return mixInto([withUnitEnergy(panel.map((sample) => contact.step(sample)))], [splat], 0.6)[0];
}

/** The sounds of single drops at many points of a sheet roof. */
export const roofStrikes = (random) =>
    Array.from({ length: PANELS }, () => panelModes(random)).flatMap((modes) =>
        Array.from({ length: STRIKES_PER_PANEL }, () => strike(random, modes))
    );
