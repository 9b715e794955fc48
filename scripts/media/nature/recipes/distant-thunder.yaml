# A storm several kilometres off, and soft rain, heard from indoors.
seed: distant-thunder-1
seconds: 181
layers:
    thunder:
        model: thunder
        levelDb: 0
        everySec: 21
        riseSec: 4
        filters:
            - { type: lowpass, hz: 1100 }
        space: { seconds: 3, wetDb: -5, dampingHz: 800 }
    rain:
        model: rain
        levelDb: -9
        surface: earth
        dropsPerSec: 700
        depth: 6
        gustiness: 0.3
        filters:
            - { type: highshelf, hz: 2400, gainDb: -11 }
            - { type: lowpass, hz: 6500 }
        space: { seconds: 0.6, wetDb: -8, dampingHz: 3500 }
    leaves:
        model: rain
        levelDb: -17
        surface: leaves
        dropsPerSec: 600
        depth: 7
        gustiness: 0.4
        filters:
            - { type: highshelf, hz: 3000, gainDb: -9 }
            - { type: lowpass, hz: 5500 }
        space: { seconds: 0.6, wetDb: -10, dampingHz: 4000 }
    drips:
        model: drips
        levelDb: -23
        spots: 6
        everySec: 2
        wetness: 0.4
        filters:
            - { type: lowpass, hz: 3000 }
        space: { seconds: 0.6, wetDb: -8, dampingHz: 3500 }
    air:
        model: hush
        levelDb: -10
        hz: 190
        q: 0.6
        swayDb: 2.5
        filters:
            - { type: lowpass, hz: 1500 }
