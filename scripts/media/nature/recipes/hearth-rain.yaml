# A fire in a small room, with rain on the roof and beyond the window.
seed: hearth-rain-1
seconds: 181
layers:
    flames:
        model: flames
        levelDb: 0
        widthMetres: 0.45
        hiss: 0.25
        filters:
            - { type: peak, hz: 700, q: 0.6, gainDb: -4 }
        space: { seconds: 0.4, wetDb: -8, dampingHz: 3000 }
    ticks:
        model: crackle
        levelDb: -5
        size: ticks
        burstsPerSec: 50
        space: { seconds: 0.4, wetDb: -10, dampingHz: 7000 }
    snaps:
        model: crackle
        levelDb: -6
        size: snaps
        burstsPerSec: 6
        space: { seconds: 0.4, wetDb: -8, dampingHz: 5000 }
    pops:
        model: crackle
        levelDb: -11
        size: pops
        burstsPerSec: 3
        space: { seconds: 0.4, wetDb: -8, dampingHz: 3500 }
    garden:
        model: rain
        levelDb: -3
        surface: leaves
        dropsPerSec: 2200
        depth: 4
        gustiness: 0.4
        filters:
            - { type: highshelf, hz: 2800, gainDb: -6 }
        space: { seconds: 0.5, wetDb: 0, dampingHz: 4000 }
    roof:
        model: rain
        levelDb: -6
        surface: roof
        dropsPerSec: 250
        depth: 2.5
        gustiness: 0.5
        filters:
            - { type: lowpass, hz: 1800 }
        space: { seconds: 0.4, wetDb: -4, dampingHz: 3000 }
    sill:
        model: drips
        levelDb: -16
        spots: 4
        everySec: 1.5
        wetness: 0.5
        filters:
            - { type: lowpass, hz: 2800 }
        space: { seconds: 0.4, wetDb: -4, dampingHz: 3000 }
