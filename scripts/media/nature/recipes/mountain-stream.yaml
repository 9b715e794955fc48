# Quick, shallow water over stones, with a small fall upstream.
seed: mountain-stream-1
seconds: 181
layers:
    riffles:
        model: stream
        levelDb: 0
        riffles: 12
        splashesPerSec: 110
        lowHz: 800
        highHz: 3000
        pan: 0
        width: 0.5
        space: { seconds: 0.5, wetDb: -16, dampingHz: 6000 }
    hollows:
        model: stream
        levelDb: -11
        riffles: 4
        splashesPerSec: 18
        lowHz: 330
        highHz: 650
        pan: 0
        width: 0.5
        space: { seconds: 0.4, wetDb: -10, dampingHz: 3000 }
    upstream:
        model: stream
        levelDb: -5
        riffles: 20
        splashesPerSec: 1300
        lowHz: 600
        highHz: 4500
        pan: -0.1
        width: 0.7
        space: { seconds: 0.9, wetDb: -7, dampingHz: 6000 }
    fall:
        model: hush
        levelDb: -12
        hz: 700
        q: 0.25
        swayDb: 0.5
    air:
        model: hush
        levelDb: -25
        hz: 90
        q: 0.7
        swayDb: 1
