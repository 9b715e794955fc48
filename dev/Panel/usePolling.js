import { useEffect, useState } from 'react';

/** Redraws a few times a second, since stand-ins are plain objects that announce nothing. Returns "redraw now". */
export function usePolling() {
    const [, setTick] = useState();
    useEffect(() => {
        const ticker = setInterval(() => setTick({}), 250);
        return () => clearInterval(ticker);
    }, []);
    return () => setTick({});
}
