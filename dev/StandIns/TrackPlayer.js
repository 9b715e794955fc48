import { createEmitter } from './Emitter';
import * as names from './PlayerNames';

const { Event, RepeatMode, State } = names;

const IOS_REPEAT_GAP_MS = 32;
const ANDROID_RESET_MS = 300;

/**
 * react-native-track-player as either phone runs it. The sound comes from `createEngine(on)`, which returns
 * `{ load(url), run(boolean), seek(seconds), position(), duration(), volume, loop }` and calls `on.playing`,
 * `on.waiting`, `on.ended` and `on.error`.
 */
export function createTrackPlayer({ os, system, createEngine }) {
    const events = createEmitter();
    const player = {
        isSetUp: false,
        options: {},
        track: null,
        state: State.None,
        playWhenReady: false,
        repeat: false,
        inCall: false,
        stallNextRepeat: false,
        repeats: 0
    };
    const last = { position: 0, loaded: null };
    let ticker = null;

    // Events cross the bridge, so they arrive after the command that caused them has returned.
    const emit = (event, payload) => setTimeout(() => events.emit(event, payload));
    const setState = (state) => state !== player.state && emit(Event.PlaybackState, { state: (player.state = state) });
    const tick = () => {
        const position = engine.position();
        if (os === 'android' && player.repeat && position < last.position) {
            player.track = last.loaded;
        }
        last.position = position;
        events.emit(Event.PlaybackProgressUpdated, { position, duration: engine.duration() });
    };
    const hush = (state) => {
        clearInterval(ticker);
        ticker = null;
        return state && setState(state);
    };
    const apply = () => {
        const shouldRun = Boolean(player.track) && player.playWhenReady && !player.inCall;
        engine.run(shouldRun);
        return shouldRun || hush();
    };
    const setPlayWhenReady = (playWhenReady, state) => {
        if (playWhenReady !== player.playWhenReady) {
            player.playWhenReady = playWhenReady;
            emit(Event.PlaybackPlayWhenReadyChanged, { playWhenReady });
            if (state) {
                setState(state);
            }
        }
        apply();
    };
    const pause = () => setPlayWhenReady(false, State.Paused);

    function repeatAsIos() {
        const { track, stallNextRepeat } = player;
        Object.assign(player, { repeats: player.repeats + 1, stallNextRepeat: false });
        pause();
        setTimeout(() => {
            if (!stallNextRepeat && player.track?.url === track.url) {
                engine.seek(0);
                setPlayWhenReady(true, State.Buffering);
            }
        }, IOS_REPEAT_GAP_MS);
    }

    const engine = createEngine({
        playing() {
            setState(State.Playing);
            ticker ??= setInterval(tick, player.options.progressUpdateEventInterval * 1000);
        },
        waiting: () => hush(State.Buffering),
        ended: () => (player.repeat && os === 'ios' ? repeatAsIos() : hush(State.Ended)),
        error: () => hush(State.Error)
    });

    const commands = {
        updateOptions: (options) => (player.options = options),
        load(track) {
            if (track.artwork === '' && os === 'android') {
                throw new Error('The artwork address is empty');
            }
            player.track = track;
            Object.assign(last, { position: 0, loaded: track });
            hush(State.Loading);
            engine.load(track.url);
            apply();
        },
        play: () => setPlayWhenReady(true),
        pause,
        seekTo: (position) => engine.seek(position),
        setVolume: (level) => (engine.volume = level),
        setRepeatMode(mode) {
            player.repeat = mode === RepeatMode.Track;
            engine.loop = player.repeat && os === 'android';
        },
        updateMetadataForTrack(index, metadata) {
            player.track = { url: player.track.url, ...metadata };
        },
        async reset() {
            setPlayWhenReady(false);
            setState(State.Stopped);
            await (os === 'android' && new Promise((resolve) => setTimeout(resolve, ANDROID_RESET_MS)));
            player.track = null;
            engine.load(null);
            hush(State.None);
        },
        getProgress: () => ({ position: engine.position(), duration: engine.duration() }),
        getPlaybackState: () => ({ state: player.state }),
        getPlayWhenReady: () => player.playWhenReady
    };
    const refuse = (code) => Promise.reject(Object.assign(new Error(code), { code }));
    const afterSetUp = ([name, command]) => [
        name,
        async (...args) => (player.isSetUp ? command(...args) : refuse('player_not_initialized'))
    ];

    const TrackPlayer = {
        ...Object.fromEntries(Object.entries(commands).map(afterSetUp)),
        addEventListener: events.on,
        async setupPlayer() {
            if (player.isSetUp) {
                return refuse('player_already_initialized');
            }
            player.isSetUp = os === 'ios' || system.state.phase !== 'background';
            return player.isSetUp || refuse('android_cannot_setup_player_in_background');
        }
    };

    return Object.assign(player, {
        library: { ...names, default: TrackPlayer },
        engine,
        tick,
        listeners: events.count,
        isSounding: () => ticker !== null,
        /** A button of the lock screen or a headset: 'Play', 'Pause', 'Stop', 'Next', 'Previous' or 'Seek'. */
        press: (button, payload) => events.emit(Event[`Remote${button}`], payload),
        // iOS reports neither this nor a call as a change of state.
        unplug: () => setPlayWhenReady(false, os === 'android' && State.Paused),
        /** Android holds the sound back for a call and says nothing at all. */
        setCall(inCall, { mayResume = true } = {}) {
            player.inCall = inCall;
            if (os === 'ios') {
                setPlayWhenReady(player.playWhenReady && !inCall);
                emit(Event.RemoteDuck, inCall || mayResume ? { paused: inCall } : { paused: true, permanent: true });
            } else {
                (mayResume ? apply : pause)();
            }
        }
    });
}
