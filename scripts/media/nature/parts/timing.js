const STEP_SEC = 0.005;

/** Yields the times of independent events within `seconds`, at a rate a second that may change as time passes. */
export function* scatter(random, seconds, rateAt) {
    let wait = random.exponential();
    for (let time = 0; time < seconds; time += STEP_SEC) {
        for (wait -= rateAt(time) * STEP_SEC; wait < 0; wait += random.exponential()) {
            yield time + random.between(0, STEP_SEC);
        }
    }
}

/** Times about `everySec` apart, each gap off by up to the share `looseness`, that go exactly once round a loop. */
export function recur(random, loopSec, everySec, looseness) {
    const count = Math.max(1, Math.round(loopSec / everySec));
    const gaps = Array.from({ length: count }, () => 1 + random.between(-looseness, looseness));
    const scale = loopSec / gaps.reduce((total, gap) => total + gap);
    let time = random.between(0, loopSec);
    return gaps.map((gap) => (time += gap * scale) % loopSec);
}
