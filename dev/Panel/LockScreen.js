import { timeOf } from 'Utils/Day';
import { Capability } from '../StandIns/PlayerNames';
import { usePolling } from './usePolling';

const BUTTONS = {
    Previous: Capability.SkipToPrevious,
    Play: Capability.Play,
    Pause: Capability.Pause,
    Next: Capability.SkipToNext,
    Stop: Capability.Stop
};

/** A lock screen that knows only what the app gave the player. */
export function LockScreen({ preview }) {
    usePolling();
    const { player, system, libraries } = preview.phone;
    if (!system.state.locked) {
        return null;
    }
    const { track, options, playWhenReady, engine } = player;
    const offers = (capability) => options.capabilities.includes(capability);
    const openApp = () => {
        preview.setLocked(false);
        system.set({ link: 'trackplayer://notification.click' });
    };

    return (
        <section className='lock' aria-label='Lock screen'>
            <time>{timeOf(libraries.now())}</time>
            {track && (
                <div className='now-playing'>
                    <button className='summary' onClick={openApp}>
                        <libraries.Image
                            source={{ uri: track.artwork }}
                            style={{ width: 56, height: 56, borderRadius: 8 }}
                        />
                        <span>
                            <b>{track.title}</b>
                            <br />
                            {track.artist}
                        </span>
                    </button>
                    {offers(Capability.SeekTo) && (
                        <input
                            type='range'
                            aria-label='Seek'
                            max={track.duration}
                            value={engine.position()}
                            onChange={({ target }) => player.press('Seek', { position: target.valueAsNumber })}
                        />
                    )}
                    <div className='row'>
                        {Object.keys(BUTTONS)
                            .filter((name) => offers(BUTTONS[name]) && name !== (playWhenReady ? 'Play' : 'Pause'))
                            .map((name) => (
                                <button key={name} onClick={() => player.press(name)}>
                                    {name}
                                </button>
                            ))}
                    </div>
                </div>
            )}
            <button onClick={() => preview.setLocked(false)}>Unlock the phone</button>
        </section>
    );
}
