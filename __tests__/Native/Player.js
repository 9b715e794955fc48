const CAPABILITIES = {
    PLAY: { ios: 'play', android: 0 },
    PAUSE: { ios: 'pause', android: 3 },
    STOP: { ios: 'stop', android: 4 },
    SEEK_TO: { ios: 'seek', android: 5 },
    SKIP_TO_NEXT: { ios: 'next', android: 7 },
    SKIP_TO_PREVIOUS: { ios: 'previous', android: 8 }
};

/** The track player's native module. `held` is what it has been told. Like the real one, it refuses until set up. */
export function createPlayerModule(os, emit) {
    const held = { setup: null, options: null, track: null, repeat: 0, volume: 1, playing: false };
    const state = () => ({ state: held.playing ? 'playing' : 'paused' });
    const setPlaying = (playing) => {
        held.playing = playing;
        emit('playback-play-when-ready-changed', { playWhenReady: playing });
        emit('playback-state', state());
    };
    const commands = {
        updateOptions: (options) => (held.options = options),
        setRepeatMode: (repeat) => (held.repeat = repeat),
        setVolume: (volume) => (held.volume = volume),
        load: (track) => (held.track = { ...track, repeatAtLoad: held.repeat }),
        updateMetadataForTrack: (index, metadata) => Object.assign(held.track, metadata),
        seekTo: (position) => (held.position = position),
        play: () => setPlaying(true),
        pause: () => setPlaying(false),
        reset: () => (held.track = null),
        getPlaybackState: state,
        getPlayWhenReady: () => held.playing,
        getProgress: () => ({ position: 20, duration: 180, buffered: 180 })
    };
    const onceSetUp =
        (command) =>
        async (...args) => {
            if (!held.setup) {
                throw new Error('The player is not initialized.');
            }
            return command(...args);
        };

    return {
        held,
        REPEAT_OFF: 0,
        REPEAT_TRACK: 1,
        ...Object.fromEntries(Object.entries(CAPABILITIES).map(([name, value]) => [`CAPABILITY_${name}`, value[os]])),
        ...Object.fromEntries(Object.entries(commands).map(([name, command]) => [name, onceSetUp(command)])),
        setupPlayer: async (setup) => (held.setup = setup),
        addListener() {},
        removeListeners() {}
    };
}
