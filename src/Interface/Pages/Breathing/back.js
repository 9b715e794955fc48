import { useEffect } from 'react';

import { usePractice } from 'Interface/Widgets';
import { useServices } from 'Managers/Services';
import { breathAt, CYCLE_MS } from 'Rules/Breathing';

export function useBreathing(cycles, onEnd) {
    const { haptics } = useServices().device;
    const lengthMs = cycles * CYCLE_MS;
    const practice = usePractice({ type: 'box', lengthMs, onEnd });
    const breath = breathAt(Math.min(practice.elapsedMs, lengthMs - 1));

    useEffect(() => {
        haptics.breath(breath.phase);
    }, [haptics, breath.phase]);

    return { ...practice, ...breath };
}
