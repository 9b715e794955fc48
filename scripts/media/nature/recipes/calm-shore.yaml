# Small waves that fold over on fine shingle, a few steps away.
seed: calm-shore-1
seconds: 181
layers:
    wavelets:
        model: surf
        levelDb: 0
        everySec: 6
        scale: 0.9
        detail: 1.3
        filters:
            - { type: lowshelf, hz: 300, gainDb: -3 }
            - { type: highshelf, hz: 5000, gainDb: -3 }
        space: { seconds: 0.5, wetDb: -14, dampingHz: 5000 }
    lapping:
        model: stream
        levelDb: -13
        riffles: 5
        splashesPerSec: 24
        lowHz: 300
        highHz: 1000
        pan: 0
        width: 0.7
        space: { seconds: 0.5, wetDb: -8, dampingHz: 4000 }
    far-surf:
        model: surf
        levelDb: -6
        everySec: 3.5
        scale: 1.6
        detail: 0
        filters:
            - { type: highshelf, hz: 1500, gainDb: -8 }
    open-sea:
        model: hush
        levelDb: -17
        hz: 100
        q: 0.6
        swayDb: 2
