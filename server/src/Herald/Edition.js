import { reasonOf } from '../Refusal.js';
import { DAY_MS, STORIES_A_DAY } from './Day.js';
import { pickItems, retellItem } from './Editor.js';
import { readFeed } from './Feed.js';

const NEWS_MAX_AGE_DAYS = 7;
/** Keeps the prompt within a context of 4,096 tokens. */
const CANDIDATES_MAX = 30;

async function readFeeds(addresses, warn) {
    const feeds = [];
    for (const address of addresses) {
        try {
            feeds.push(await readFeed(address));
        } catch (error) {
            warn(`Skipped the feed ${address}: ${reasonOf(error)}`);
        }
    }
    if (feeds.length === 0) {
        throw new Error('No feed could be read');
    }
    return feeds;
}

/** Recent items that no edition has told, each once, taken from the feeds in turn so that none crowds out the rest. */
async function candidatesIn(feeds, date, stories) {
    const told = await stories.told(feeds.flat().map(({ url }) => url));
    const isStale = ({ time }) => Math.abs(Date.parse(date) - time) > NEWS_MAX_AGE_DAYS * DAY_MS;
    const inTurn = feeds
        .map((items) => items.filter((item) => !isStale(item) && !told.has(item.url)))
        .flatMap((items) => items.sort((a, b) => (b.time || 0) - (a.time || 0)).map((item, turn) => ({ item, turn })))
        .sort((a, b) => a.turn - b.turn);

    const candidates = [];
    for (const { item } of inTurn) {
        const repeated = candidates.some(({ url, title }) => url === item.url || title === item.title);
        if (!repeated && candidates.length < CANDIDATES_MAX) {
            candidates.push(item);
        }
    }
    return candidates;
}

/**
 * Makes and stores a date's edition, unless it has one.
 * @param {(message: string) => void} job.warn Told of each feed and item that is skipped.
 * @returns {Promise<string>} What happened, for the operator.
 */
export async function publishEdition({ date, feeds, model, stories, themes, warn }) {
    const standing = `${date} already has an edition.`;
    if ((await stories.edition(date)).length > 0) {
        return standing;
    }
    const candidates = await candidatesIn(await readFeeds(feeds, warn), date, stories);
    const picks = candidates.length > 0 ? await pickItems(model, candidates) : [];
    if (picks.length === 0) {
        return `Nothing new was fit to tell, so ${date} shows the archive.`;
    }

    const edition = [];
    while (picks.length > 0 && edition.length < STORIES_A_DAY) {
        const item = picks.shift();
        try {
            edition.push(await retellItem(model, item, themes));
        } catch (error) {
            warn(`Skipped the item ${item.url}: ${reasonOf(error)}`);
        }
    }
    if (edition.length === 0) {
        throw new Error('No item could be retold');
    }
    const headlines = edition.map(({ title, url }) => `\n- ${title} (${url})`).join('');
    return (await stories.publish(date, edition)) ? `Published ${date}:${headlines}` : standing;
}
