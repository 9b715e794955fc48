/** The native player, holding one track at a time. Callers run its commands one after another. */
export function createPlayer(library, os) {
    const { default: TrackPlayer, AppKilledPlaybackBehavior, Capability, Event, RepeatMode, State } = library;
    let ready = null;
    let offered = null;

    // A second call rejects, and so does one from the background on Android.
    const setUp = () =>
        (ready ??= TrackPlayer.setupPlayer({ autoHandleInterruptions: os === 'android' }).catch((error) => {
            if (error.code !== 'player_already_initialized') {
                ready = null;
                throw error;
            }
        }));

    async function offer({ canSkip, canSeek }) {
        const skips = canSkip ? [Capability.SkipToPrevious, Capability.SkipToNext] : [];
        const compactCapabilities = [Capability.Play, Capability.Pause, ...skips];
        const capabilities = [...compactCapabilities, Capability.Stop, ...(canSeek ? [Capability.SeekTo] : [])];
        if (offered === capabilities.join()) {
            return;
        }
        // Each call replaces every option.
        await TrackPlayer.updateOptions({
            capabilities,
            compactCapabilities,
            icon: { uri: 'ic_notification' },
            progressUpdateEventInterval: 1,
            android: {
                appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
                stopForegroundGracePeriod: 300
            }
        });
        offered = capabilities.join();
    }

    const setLoop = (loop) => TrackPlayer.setRepeatMode(loop ? RepeatMode.Track : RepeatMode.Off);
    const endings = { [State.Ended]: 'ended', [State.Error]: 'error' };

    return {
        async load({ url, metadata, controls, loop, position }) {
            await setUp();
            await offer(controls);
            await setLoop(loop);
            await TrackPlayer.load({ url, ...metadata });
            // Even to 0, or iOS applies a seek left over from a track that never loaded.
            await TrackPlayer.seekTo(position);
        },
        setLoop,
        play: () => TrackPlayer.play(),
        pause: () => TrackPlayer.pause(),
        seek: (position) => TrackPlayer.seekTo(position),
        setVolume: (level) => TrackPlayer.setVolume(level),
        describe: (metadata) => TrackPlayer.updateMetadataForTrack(0, metadata),
        unload: () => TrackPlayer.reset(),
        progress: () => TrackPlayer.getProgress(),

        /**
         * What the player is doing now. iOS still says Playing after headphones are unplugged; only
         * playWhenReady tells.
         * @returns {Promise<'playing' | 'buffering' | 'paused' | 'ended' | 'error'>}
         */
        async status() {
            const [{ state }, wanted] = await Promise.all([
                TrackPlayer.getPlaybackState(),
                TrackPlayer.getPlayWhenReady()
            ]);
            const running = state === State.Playing ? 'playing' : 'buffering';
            return endings[state] ?? (wanted ? running : 'paused');
        },

        /** Sends the player's events and the lock screen's buttons to `on`. Returns how to stop. */
        subscribe(on) {
            const handlers = {
                [Event.PlaybackState]: ({ state }) => on.change(endings[state]),
                [Event.PlaybackPlayWhenReadyChanged]: () => on.change(),
                [Event.PlaybackProgressUpdated]: ({ position }) => on.progress(position),
                [Event.RemotePlay]: () => on.play(),
                [Event.RemotePause]: () => on.pause(),
                [Event.RemoteStop]: () => on.stop(),
                [Event.RemoteNext]: () => on.next(),
                [Event.RemotePrevious]: () => on.previous(),
                [Event.RemoteSeek]: ({ position }) => on.seek(position),
                [Event.RemoteDuck]: ({ paused, permanent }) => (paused ? on.interrupt(!permanent) : on.release())
            };
            const subscriptions = Object.entries(handlers).map(([event, handler]) =>
                TrackPlayer.addEventListener(event, handler)
            );
            return () => subscriptions.forEach((subscription) => subscription.remove());
        }
    };
}
