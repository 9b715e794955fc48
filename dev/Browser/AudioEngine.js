import { addressOf } from './FileAddress';

/** Real sound for the stand-in player, from an `<audio>` element. */
export function createAudioEngine(on, files) {
    const audio = document.body.appendChild(new Audio());
    let running = false;
    let loading = null;
    let startAt = 0;

    // A play() that a later command interrupts rejects; real failures come as the error event.
    const apply = () => (running && !loading && !audio.ended ? audio.play().catch(() => {}) : audio.pause());
    for (const event of ['playing', 'waiting']) {
        audio.addEventListener(event, () => !audio.paused && on[event]());
    }
    audio.addEventListener('ended', on.ended);
    audio.addEventListener('error', on.error);

    return {
        async load(url) {
            const request = (loading = url && addressOf(url, files));
            startAt = 0;
            URL.revokeObjectURL(audio.src);
            audio.removeAttribute('src');
            audio.load();
            const address = await request;
            if (address && loading === request) {
                loading = null;
                audio.src = address;
                audio.currentTime = startAt;
                apply();
            }
        },
        run(shouldRun) {
            running = shouldRun;
            apply();
        },
        seek(seconds) {
            audio.currentTime = startAt = seconds;
        },
        position: () => audio.currentTime,
        duration: () => audio.duration || 0,
        get volume() {
            return audio.volume;
        },
        set volume(level) {
            audio.volume = level;
        },
        set loop(loop) {
            audio.loop = loop;
        }
    };
}
