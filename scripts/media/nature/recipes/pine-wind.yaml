# Slow gusts that cross a stand of pines.
seed: pine-wind-1
seconds: 181
layers:
    needles:
        model: wind
        levelDb: -2.5
        trees: 7
        metresPerSec: 4.8
        thicknessMm: 1.45
        gustiness: 0.38
        rustle: 1.1
        filters:
            - { type: highshelf, hz: 2500, gainDb: -13 }
            - { type: lowpass, hz: 6000 }
        space: { seconds: 1.4, wetDb: -11, dampingHz: 3500 }
    twigs:
        model: wind
        levelDb: -1
        trees: 4
        metresPerSec: 4.8
        thicknessMm: 5.5
        gustiness: 0.25
        rustle: 0
        filters:
            - { type: lowpass, hz: 1200 }
    air:
        model: hush
        levelDb: 0
        hz: 70
        q: 0.9
        swayDb: 3
        filters:
            - { type: lowpass, hz: 400 }
