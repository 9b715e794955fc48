const SOURCE = 'Sample edition, not news';

/** Long-known facts, so that nothing here can be mistaken for a report of the day. */
const SAMPLE_EDITION = [
    {
        title: 'Mirrors on the Moon still answer',
        summary:
            'Apollo crews left reflectors on the Moon, and observatories still bounce laser light off them. Only a few photons return from each burst, yet decades of patient timing show the Moon drifting away by nearly four centimetres a year.',
        reframe:
            'No single night’s measurement shows anything. The truth appears to those who keep turning up. Judge your own practice by the years, and simply do today’s.',
        category: 'science',
        theme: 'space'
    },
    {
        title: 'A mountain keeps the world’s spare seeds',
        summary:
            'Inside a frozen mountain on Svalbard, gene banks from around the world store copies of their crop seeds. Boxes from countries at odds with each other stand in the same cold rooms, and only the depositor may take them out.',
        reframe:
            'To picture a loss calmly, and prepare for it, is the opposite of worry. Choose one thing you fear losing and do the practical part today.',
        category: 'positive',
        theme: 'harvest'
    },
    {
        title: 'The small bird that sees two summers',
        summary:
            'The Arctic tern weighs about as much as a small apple, and flies from the far north to Antarctic waters and back each year. Tracked birds take long, curving routes that follow the prevailing winds.',
        reframe:
            'The tern does not choose the wind, only its course through it. The longer way that works with the facts may get you there with more strength left.',
        category: 'science',
        theme: 'wildlife'
    }
].map((story) => ({ ...story, source: SOURCE }));

const isToday = (date) => new Date(`${date}T12:00`).toDateString() === new Date().toDateString();

/** A story store in which this machine's today has the sample edition, so other days come from the archive. */
export const fixtureStories = { edition: async (date) => (isToday(date) ? SAMPLE_EDITION : []) };
