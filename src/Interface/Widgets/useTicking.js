import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectInForeground } from 'Data/Live/Session';
import { useServices } from 'Managers/Services';

/** A value worked out from the clock. The component draws again only when it changes, and never in the background. */
export function useTicking(valueAt, everyMs = 500) {
    const { now } = useServices().device;
    const visible = useSelector(selectInForeground);
    const [, redraw] = useState();
    const value = valueAt(now());

    useEffect(() => {
        const ticker = visible && setInterval(() => valueAt(now()) !== value && redraw({}), everyMs);
        return () => clearInterval(ticker);
    });
    return value;
}
