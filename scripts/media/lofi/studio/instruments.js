/**
 * Presets of the soundfont. `velocity` is that of an ordinary note, `topHz` is where its treble is rolled off, and
 * `tremolo` is how far it sways between the speakers.
 */
export const INSTRUMENTS = {
    piano: { program: 0, velocity: 66, topHz: 4200 },
    'soft-piano': { bank: 8, program: 0, velocity: 64, topHz: 3800 },
    'tine-piano': { program: 4, velocity: 74, topHz: 4500, tremolo: 0.25 },
    'chorus-piano': { bank: 8, program: 4, velocity: 72, topHz: 4200, tremolo: 0.15 },
    'glass-piano': { program: 5, velocity: 60, topHz: 2400 },
    celesta: { program: 8, velocity: 72, topHz: 5000 },
    vibraphone: { program: 11, velocity: 76, topHz: 5000, tremolo: 0.3 },
    marimba: { program: 12, velocity: 78, topHz: 5000 },
    kalimba: { program: 108, velocity: 74, topHz: 4200 },
    harp: { program: 46, velocity: 76, topHz: 5000 },
    'nylon-guitar': { program: 24, velocity: 68, topHz: 2200 },
    'jazz-guitar': { program: 26, velocity: 66, topHz: 1400 },
    flute: { program: 73, velocity: 60, topHz: 2800 },
    clarinet: { program: 71, velocity: 56, topHz: 2000 },
    strings: { program: 49, velocity: 58, topHz: 1700 },
    'upright-bass': { program: 32, velocity: 88, topHz: 1400 },
    'finger-bass': { program: 33, velocity: 78, topHz: 900 },
    'fretless-bass': { program: 35, velocity: 78, topHz: 1000 }
};

// A drum is a single hit from the sample pack, or a note of one of the soundfont's kits. It dies away in `seconds`,
// and may be layered `under` another hit.
const SIDE_STICK = { program: 32, pitch: 37, seconds: 0.25 };
const CLOSED_HAT = { sample: 'drum_cymbal_closed', speed: 0.8, seconds: 0.2 };
const SOFT_KICK = { sample: 'drum_bass_soft', seconds: 0.35 };
const ROUND_KICK = { sample: 'bd_fat', seconds: 0.3 };
const DARK_HAT = { sample: 'hat_zild', speed: 0.85, seconds: 0.18 };
const ride = { sample: 'ride_via', seconds: 2 };

export const KITS = {
    dusty: {
        kick: ROUND_KICK,
        snare: { sample: 'drum_snare_soft', speed: 0.9, seconds: 0.24, under: SIDE_STICK },
        hat: CLOSED_HAT,
        ride
    },
    deep: {
        kick: { sample: 'drum_heavy_kick', speed: 0.92, seconds: 0.3 },
        snare: { sample: 'drum_snare_hard', speed: 0.84, seconds: 0.2, under: SIDE_STICK },
        hat: DARK_HAT,
        ride
    },
    rim: { kick: SOFT_KICK, snare: SIDE_STICK, hat: DARK_HAT, ride },
    snap: { kick: ROUND_KICK, snare: { sample: 'perc_snap2', speed: 0.9, seconds: 0.25 }, hat: CLOSED_HAT, ride },
    shaker: { kick: SOFT_KICK, snare: SIDE_STICK, hat: { program: 0, pitch: 70, speed: 0.85, seconds: 0.2 }, ride },
    brushes: {
        kick: { sample: 'bd_jazz', speed: 1.1, seconds: 0.32 },
        snare: { program: 40, pitch: 39, seconds: 0.28 },
        hat: CLOSED_HAT,
        ride
    }
};
