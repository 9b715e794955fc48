# Crickets in a warm meadow, with a little air moving in the hedge.
seed: summer-night-1
seconds: 181
layers:
    near-crickets:
        model: crickets
        levelDb: 0
        species: field
        insects: 3
        space: { seconds: 0.7, wetDb: -10, dampingHz: 6000 }
    far-crickets:
        model: crickets
        levelDb: -6
        species: field
        insects: 40
        space: { seconds: 1.4, wetDb: 6, dampingHz: 5000 }
    tree-crickets:
        model: crickets
        levelDb: -9
        species: tree
        insects: 4
        space: { seconds: 1.1, wetDb: -3, dampingHz: 4000 }
    ground-crickets:
        model: crickets
        levelDb: -19
        species: ground
        insects: 6
        space: { seconds: 0.8, wetDb: 0, dampingHz: 8000 }
    hedge:
        model: wind
        levelDb: -15
        trees: 4
        metresPerSec: 3
        thicknessMm: 1.3
        gustiness: 0.15
        rustle: 0.8
    air:
        model: hush
        levelDb: -9
        hz: 120
        q: 0.8
        swayDb: 1.5
