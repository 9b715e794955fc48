# Even rain on a garden, heard from under a porch.
seed: steady-rain-1
seconds: 181
layers:
    leaves:
        model: rain
        levelDb: 0
        surface: leaves
        dropsPerSec: 1300
        depth: 8
        gustiness: 0.3
        space: { seconds: 0.6, wetDb: -9, dampingHz: 6000 }
    path:
        model: rain
        levelDb: -8
        surface: stone
        dropsPerSec: 1100
        depth: 8
        gustiness: 0.4
        space: { seconds: 0.5, wetDb: -10, dampingHz: 8000 }
    lawn:
        model: rain
        levelDb: -4
        surface: earth
        dropsPerSec: 900
        depth: 6
        gustiness: 0.2
    drips:
        model: drips
        levelDb: -13
        spots: 9
        everySec: 1.6
        wetness: 0.4
        space: { seconds: 0.6, wetDb: -9, dampingHz: 5000 }
    far-rain:
        model: hush
        levelDb: -4
        hz: 1100
        q: 0.4
        swayDb: 2
    air:
        model: hush
        levelDb: -12
        hz: 115
        q: 0.6
        swayDb: 1.5
