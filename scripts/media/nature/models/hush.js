import { fromDb } from '../../lib/sound.js';
import { number } from '../parts/settings.js';
import { rush } from '../parts/rush.js';
import { across } from '../parts/stage.js';

const CROSSING_SEC = 1.5;

export const settings = { hz: number(30, 10000), q: number(0.1, 4), swayDb: number(0, 12) };

/** The far background, where events have merged. It sways with the weather, which crosses from left to right. */
export function play({ stage, random, weather }, { hz, q, swayDb }) {
    for (const pan of across(4, 0.85)) {
        const gainAt = (time) => fromDb(swayDb * weather(time - pan * CROSSING_SEC));
        const hzAt = (time) => hz * gainAt(time) ** 0.3;
        stage.add(rush(random, stage.seconds, { q, hzAt, gainAt }), 0, 1, pan);
    }
}
