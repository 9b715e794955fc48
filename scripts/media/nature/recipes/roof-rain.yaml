# Rain on a sheet roof, heard from the bed under it, with a gutter running to one side.
seed: roof-rain-1
seconds: 181
layers:
    overhead:
        model: rain
        levelDb: 0
        surface: roof
        dropsPerSec: 110
        depth: 3
        gustiness: 0.4
        filters:
            - { type: lowshelf, hz: 250, gainDb: -4 }
        space: { seconds: 0.4, wetDb: -8, dampingHz: 4500 }
    whole-roof:
        model: rain
        levelDb: -3
        surface: roof
        dropsPerSec: 700
        depth: 1.5
        gustiness: 0.4
        filters:
            - { type: lowshelf, hz: 300, gainDb: -5 }
            - { type: highshelf, hz: 3000, gainDb: -4 }
        space: { seconds: 0.4, wetDb: -2, dampingHz: 4000 }
    outside:
        model: rain
        levelDb: -7
        surface: leaves
        dropsPerSec: 2500
        depth: 3
        gustiness: 0.3
    gutter:
        model: stream
        levelDb: -14
        riffles: 3
        splashesPerSec: 30
        lowHz: 600
        highHz: 1500
        pan: 0.55
        width: 0.1
        filters:
            - { type: peak, hz: 850, q: 4, gainDb: 6 }
        space: { seconds: 0.3, wetDb: -4, dampingHz: 3500 }
    eaves:
        model: drips
        levelDb: -15
        spots: 6
        everySec: 1.2
        wetness: 0.6
        space: { seconds: 0.4, wetDb: -6, dampingHz: 4000 }
    rafters:
        model: hush
        levelDb: -22
        hz: 100
        q: 0.8
        swayDb: 2
