# A spring wood at first light. No bird is close, and the far chorus fills the pauses.
seed: forest-dawn-1
seconds: 181
layers:
    near-birds:
        model: birds
        levelDb: 0
        species: [willowWarbler, blackbird, robin, chaffinch]
        perches: 4
        everySec: 11
        space: { seconds: 1.3, wetDb: -8, dampingHz: 6000 }
    middle-birds:
        model: birds
        levelDb: -4
        species: [blackbird, chiffchaff, robin, blackbird, chaffinch, willowWarbler]
        perches: 6
        everySec: 15
        space: { seconds: 1.7, wetDb: 0, dampingHz: 5500 }
    far-chorus:
        model: birds
        levelDb: -3.5
        species: [robin, blackbird, willowWarbler, chaffinch]
        perches: 32
        everySec: 8
        filters:
            - { type: lowpass, hz: 5500 }
        space: { seconds: 2.4, wetDb: 10, dampingHz: 4500 }
    pigeons:
        model: birds
        levelDb: -25
        species: [woodPigeon]
        perches: 2
        everySec: 60
        space: { seconds: 1.8, wetDb: 0, dampingHz: 2500 }
    canopy:
        model: wind
        levelDb: -19
        trees: 4
        metresPerSec: 8
        thicknessMm: 1
        gustiness: 0.15
        rustle: 0.8
    air:
        model: hush
        levelDb: -15.5
        hz: 85
        q: 0.9
        swayDb: 1.5
        filters:
            - { type: highshelf, hz: 400, gainDb: -4 }
