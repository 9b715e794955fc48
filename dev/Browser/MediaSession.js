import { addressOf } from './FileAddress';

const BUTTONS = {
    play: 'Play',
    pause: 'Pause',
    stop: 'Stop',
    nexttrack: 'Next',
    previoustrack: 'Previous',
    seekto: 'Seek'
};

/** Shows the stand-in player in the browser's own media controls, and sends their buttons back to it. */
export function connectMediaSession({ player, files }) {
    const { mediaSession } = navigator;
    for (const [action, button] of Object.entries(BUTTONS)) {
        mediaSession.setActionHandler(action, (details) => player.press(button, { position: details?.seekTime }));
    }

    let shown = null;
    const show = async () => {
        const { track } = player;
        mediaSession.playbackState = (track && (player.playWhenReady ? 'playing' : 'paused')) ?? 'none';
        if (track !== shown) {
            shown = track;
            const artwork = track ? [{ src: await addressOf(track.artwork, files) }] : [];
            mediaSession.metadata = shown && new MediaMetadata({ title: shown.title, artist: shown.artist, artwork });
        }
    };
    const { default: TrackPlayer, Event } = player.library;
    [Event.PlaybackState, Event.PlaybackPlayWhenReadyChanged, Event.PlaybackProgressUpdated].forEach((event) =>
        TrackPlayer.addEventListener(event, show)
    );
}
