import { HOUR } from 'Constants/Time';
import { answerScenario } from 'Data/User/Attempts';
import { completeLesson } from 'Data/User/Course';
import { saveEntry } from 'Data/User/Journal';
import { logPractice } from 'Data/User/Practices';
import { createProfile } from 'Data/User/Profile';
import { celebrate, selectNewRanks } from 'Data/User/RankUp';
import { Database } from 'Managers/Database';
import { DATABASES } from 'Managers/Migrations';
import { createStore } from 'Managers/Store';
import { dayOf, momentOn, shiftDay } from 'Utils/Day';

/** Histories that end yesterday: so many of each record, spread over so many days. */
export const SAMPLES = {
    'A new profile': { days: 0 },
    '95 XP': { days: 5, attempts: 1, practices: 15 },
    'Two weeks': { days: 14, attempts: 11, lessons: 9, practices: 12, entries: 4 },
    'Ten years': { days: 3650, attempts: 4000, lessons: 365, practices: 10000, entries: 5000 }
};

const NOTES = [
    [
        'The late train',
        'Forty minutes on the platform. The delay was not mine to fix, so I rang my sister and we talked until it came.'
    ],
    [
        'After the review',
        'Two of the three criticisms were fair. I wanted to argue about the third and noticed that it was to avoid the other two.'
    ],
    [
        'An ordinary evening',
        'Soup, rain, an early night. A year ago I would have called this nothing, and tonight it was plenty.'
    ],
    [
        'What I put off',
        'The letter took ten minutes to write and three weeks to dread. I will try to remember that ratio.'
    ]
];

/** Lives through a history with the app's own thunks, so that a sample can hold nothing that use could not. */
export async function writeSample(device, scenarios, sample) {
    const { days, ...counts } = SAMPLES[sample] ?? sample;
    const firstDay = shiftDay(dayOf(device.now()), -days);
    let moment = momentOn(firstDay).getTime();

    const records = {
        attempts(index) {
            const scenario = scenarios[index % scenarios.length];
            return answerScenario(
                scenario,
                scenario.options.find(({ kind }) => kind === (index % 4 === 3 ? 'emotion' : 'reason'))
            );
        },
        lessons: (index) => completeLesson(index + 1),
        practices: (index) => logPractice({ id: `sample-${index}`, type: 'box', startedAt: moment, durationSec: 128 }),
        entries(index) {
            const [title, body] = NOTES[index % NOTES.length];
            return saveEntry({
                id: `sample-${index}`,
                title,
                body: `${body}\n\n`.repeat(1 + (index % 9)).trim(),
                mood: 1 + ((index + 2) % 5),
                prompt: null
            });
        }
    };

    async function live(db) {
        const { dispatch, getState } = await createStore({ db, device: { ...device, now: () => moment } });
        await dispatch(createProfile({ displayName: null, birthDate: '1990-04-26' }));
        for (const [kind, count] of Object.entries(counts)) {
            for (let index = 0; index < count; index++) {
                moment =
                    momentOn(shiftDay(firstDay, Math.ceil(((index + 1) * days) / count) - 1)).getTime() +
                    (index % HOUR);
                await dispatch(records[kind](index));
            }
        }
        const ranks = selectNewRanks(getState());
        await (ranks.length > 0 && dispatch(celebrate(ranks)));
    }

    // Thousands of small transactions become one for each database.
    const within = (run) => ({ read: run, write: run, transaction: (work) => work(run) });
    const [progress, own] = await Promise.all(
        Object.values(DATABASES).map((file) => Database.open(device.sqlite, file))
    );
    await progress.transaction((one) =>
        own.transaction((other) => live({ progress: within(one), private: within(other) }))
    );
    await Promise.all([progress.close(), own.close()]);
}
