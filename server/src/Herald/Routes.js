import * as v from 'valibot';

import { checked, reasonOf } from '../Refusal.js';
import { artByTheme } from './Art.js';
import { CalendarDate, DAY_MS, STORIES_A_DAY } from './Day.js';

const Query = v.object({ date: CalendarDate }, 'date is missing; ask for /herald?date=YYYY-MM-DD');

/** The archive taken in turn, so that every instance gives a date the same stories. */
function fromArchive(archive, date) {
    const first = (Date.parse(date) / DAY_MS) * STORIES_A_DAY;
    return Array.from({ length: Math.min(STORIES_A_DAY, archive.length) }, (_, offset) => {
        const story = archive[(first + offset) % archive.length];
        return { ...story, id: `${date}-${story.id}`, date, archive: true };
    });
}

/** `GET /herald?date=`: that day's edition, or stories from the archive if it has none. */
export async function heraldRoutes(server, { content, stories }) {
    const art = artByTheme(content.media);
    // A stored edition can outlive the picture that it names.
    const [spareArt] = art.values();

    server.get('/herald', async (request, reply) => {
        const { date } = checked(Query, request.query);
        const edition = await stories.edition(date).catch((error) => {
            request.log.error(`The Herald's editions cannot be read: ${reasonOf(error)}`);
            return null;
        });
        reply.header('cache-control', edition ? 'public, max-age=300' : 'no-store');
        if (!edition?.length) {
            return fromArchive(content.items.stories, date);
        }
        return edition.map(({ theme, ...story }, index) => ({
            id: `${date}-${index + 1}`,
            date,
            archive: false,
            ...story,
            ...(art.get(theme) ?? spareArt)
        }));
    });
}
