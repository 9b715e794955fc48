# A settled wood fire in the open, an arm's length or two away.
seed: campfire-1
seconds: 181
layers:
    flames:
        model: flames
        levelDb: -2
        widthMetres: 0.6
        hiss: 0.55
        filters:
            - { type: peak, hz: 700, q: 0.6, gainDb: -5 }
    ticks:
        model: crackle
        levelDb: -2.5
        size: ticks
        burstsPerSec: 110
        filters:
            - { type: lowpass, hz: 13000 }
        space: { seconds: 0.3, wetDb: -14, dampingHz: 9000 }
    snaps:
        model: crackle
        levelDb: -7
        size: snaps
        burstsPerSec: 6
        filters:
            - { type: lowpass, hz: 12000 }
        space: { seconds: 0.7, wetDb: -13, dampingHz: 6000 }
    pops:
        model: crackle
        levelDb: -14
        size: pops
        burstsPerSec: 2.5
        space: { seconds: 0.7, wetDb: -12, dampingHz: 4000 }
    embers:
        model: hush
        levelDb: -15
        hz: 4000
        q: 0.3
        swayDb: 2
