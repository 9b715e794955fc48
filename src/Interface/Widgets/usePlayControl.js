import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isRunning, selectStatusOf } from 'Data/Live/Player';
import { useServices } from 'Managers/Services';

const ICONS = { play: 'play', pause: 'pause', retry: 'refresh' };

/** An item's status in the player (null if it is not there), and the props of the button that plays or pauses it. */
export function usePlayControl(item) {
    const { t } = useTranslation();
    const { playback } = useServices();
    const status = useSelector((state) => selectStatusOf(state, item));
    const start = status === 'failed' ? 'retry' : 'play';
    const action = isRunning(status) ? 'pause' : start;

    return {
        status,
        button: {
            icon: ICONS[action],
            label: t(`player.${action}`, { title: item.title }),
            onPress: () => playback.toggle(item)
        }
    };
}
