# Ocean swell on rock, heard from the path above. Water drains from the ledges between waves.
seed: headland-waves-1
seconds: 181
layers:
    breakers:
        model: surf
        levelDb: 0
        everySec: 9.5
        scale: 1.25
        detail: 1.05
        filters:
            - { type: highshelf, hz: 6000, gainDb: -3 }
        space: { seconds: 1.4, wetDb: -13, dampingHz: 4000 }
    far-surf:
        model: surf
        levelDb: -7
        everySec: 4
        scale: 1.7
        detail: 0
        filters:
            - { type: highshelf, hz: 2000, gainDb: -7 }
    ledges:
        model: stream
        levelDb: -17
        riffles: 6
        splashesPerSec: 70
        lowHz: 400
        highHz: 2200
        pan: 0
        width: 0.7
        space: { seconds: 0.8, wetDb: -6, dampingHz: 5000 }
    open-sea:
        model: hush
        levelDb: -17
        hz: 95
        q: 0.6
        swayDb: 2
    chop:
        model: surf
        levelDb: -11
        everySec: 3.7
        scale: 0.55
        detail: 1.3
        space: { seconds: 1, wetDb: -11, dampingHz: 4000 }
