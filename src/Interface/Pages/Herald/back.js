import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectHerald } from 'Data/App/Herald';
import { selectOnline, selectToday } from 'Data/Live/Session';
import { useServices } from 'Managers/Services';

/** Stories from today back, each marked if it opens its day. It asks again at midnight and on reconnect. */
export function useHerald() {
    const { herald } = useServices();
    const { editions, sync } = useSelector(selectHerald);
    const today = useSelector(selectToday);
    const online = useSelector(selectOnline);

    useEffect(() => {
        herald.retry();
    }, [herald, today, online]);

    const rows = useMemo(
        () =>
            Object.keys(editions)
                .filter((day) => day <= today)
                .sort()
                .reverse()
                .flatMap((day) =>
                    editions[day].map((story, index) => ({
                        key: `${day} ${story.id}`,
                        story,
                        opens: index === 0 && day
                    }))
                ),
        [editions, today]
    );

    return { rows, today, busy: sync === 'running', retry: () => herald.retry() };
}
