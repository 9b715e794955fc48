/** A smooth curve through `valueAt(0)`, `valueAt(1)` and so on, read at any position between them. */
export function spline(valueAt, position) {
    const i = Math.floor(position);
    const x = position - i;
    const a = valueAt(i - 1);
    const b = valueAt(i);
    const c = valueAt(i + 1);
    const d = valueAt(i + 2);
    return b + 0.5 * x * (c - a + x * (2 * a - 5 * b + 4 * c - d + x * (3 * (b - c) + d - a)));
}

/** A random curve, within about -1 to 1, that takes a new turn every `turnSec` and repeats after `loopSec`. */
export function wander(random, loopSec, turnSec) {
    const count = Math.max(2, Math.round(loopSec / turnSec));
    const knots = new Float64Array(count).map(() => random.between(-1, 1));
    const knotAt = (i) => knots[((i % count) + count) % count];
    return (time) => spline(knotAt, (time / loopSec) * count);
}

/** Like `wander`, with smaller and quicker eddies on top of the large ones. */
export function turbulence(random, loopSec, turnSec) {
    const [large, medium, small] = [1, 2.7, 7].map((ratio) => wander(random, loopSec, turnSec / ratio));
    return (time) => 0.75 * large(time) + 0.4 * medium(time) + 0.2 * small(time);
}

/** Climbs smoothly from 0 to 1 as `x` does, and is level outside that span. */
export const ease = (x) => Math.sin((Math.PI / 2) * Math.max(0, Math.min(1, x))) ** 2;

/** Climbs to 1 in `riseSec`, rounds off, then dies away by a factor of e every `fallSec`. */
export const swell = (time, riseSec, fallSec) =>
    time < riseSec ? ease(time / riseSec) : 1 / Math.cosh((time - riseSec) / fallSec);
