import { BYTES_PER_SEC } from './Catalogue';

/** Sound on Jest's clock, for the stand-in player. A stream asks the network each time it starts or goes round. */
export function createEngine({ catalogue, network }, on, files) {
    const state = { url: null, length: 0, at: 0, since: null, running: false, loads: 0 };
    let endTimer;

    const position = () => state.at + (state.since === null ? 0 : (performance.now() - state.since) / 1000);
    const halt = (at = position()) => {
        clearTimeout(endTimer);
        Object.assign(state, { at, since: null });
    };
    const go = () => {
        if (state.running && state.since === null && state.at < state.length) {
            state.since = performance.now();
            endTimer = setTimeout(end, (state.length - state.at) * 1000);
            on.playing();
        }
    };
    const fail = (fault) => {
        halt();
        state.length = 0;
        return fault === 'stall' ? on.waiting() : on.error();
    };
    const request = () => (state.url.startsWith('file://') ? null : network.note(new URL(state.url).pathname));

    function end() {
        halt(engine.loop ? 0 : state.length);
        const fault = engine.loop && request();
        return fault ? fail(fault) : (engine.loop ? go : on.ended)();
    }

    const engine = {
        volume: 1,
        loop: false,
        position,
        duration: () => state.length,
        async load(url) {
            halt(0);
            const load = Object.assign(state, { url, length: 0, loads: state.loads + 1 }).loads;
            if (url) {
                const fault = request();
                const bytes = await files.bytesAt(url).catch(() => catalogue.media.get(new URL(url).pathname));
                await new Promise((resolve) => setTimeout(resolve, 30));
                if (load === state.loads) {
                    state.length = bytes?.length / BYTES_PER_SEC;
                    return fault || !bytes ? fail(fault) : go();
                }
            }
        },
        run(running) {
            state.running = running;
            return running ? go() : halt();
        },
        seek(seconds) {
            halt(seconds);
            go();
        },
        /** Breaks a stream that is playing, as 'stall' or any other fault. */
        breakStream: (fault) => state.length > 0 && !state.url.startsWith('file://') && fail(fault)
    };
    return engine;
}
