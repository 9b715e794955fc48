# Slow surf, a long way off.
seed: nsdr-sea-1
seconds: 150
layers:
    surf:
        model: surf
        levelDb: 0
        everySec: 10
        scale: 1.6
        detail: 0
        filters:
            - { type: highpass, hz: 120 }
            - { type: lowpass, hz: 1400 }
    air:
        model: hush
        levelDb: -8
        hz: 300
        q: 0.5
        swayDb: 2
