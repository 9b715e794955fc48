# A slow brook after dark, with crickets along its banks.
seed: night-stream-1
seconds: 181
layers:
    brook:
        model: stream
        levelDb: 0
        riffles: 8
        splashesPerSec: 80
        lowHz: 540
        highHz: 2000
        pan: -0.1
        width: 0.55
        space: { seconds: 0.7, wetDb: -12, dampingHz: 4500 }
    downstream:
        model: stream
        levelDb: -5
        riffles: 14
        splashesPerSec: 700
        lowHz: 520
        highHz: 3000
        pan: 0.2
        width: 0.7
        space: { seconds: 1.1, wetDb: -2, dampingHz: 4000 }
    field-crickets:
        model: crickets
        levelDb: -9
        species: field
        insects: 5
        space: { seconds: 1.1, wetDb: -4, dampingHz: 5500 }
    tree-crickets:
        model: crickets
        levelDb: -12
        species: tree
        insects: 3
        space: { seconds: 1.1, wetDb: -2, dampingHz: 4000 }
    air:
        model: hush
        levelDb: -18
        hz: 170
        q: 0.4
        swayDb: 1.5
