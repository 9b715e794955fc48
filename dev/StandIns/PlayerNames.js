const kebab = (name) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();
const names = (list) => Object.fromEntries(list.split(' ').map((name) => [name, kebab(name)]));

export const AppKilledPlaybackBehavior = names('ContinuePlayback');
export const Capability = names('Play Pause Stop SeekTo SkipToNext SkipToPrevious');
export const RepeatMode = names('Off Track');
export const State = names('None Loading Buffering Ready Playing Paused Stopped Ended Error');
export const Event = {
    ...names('PlaybackState PlaybackPlayWhenReadyChanged PlaybackProgressUpdated'),
    ...names('RemotePlay RemotePause RemoteStop RemoteNext RemotePrevious RemoteSeek RemoteDuck')
};
