import { parseFeed } from 'feedsmith';
import { compile } from 'html-to-text';

import { readBody } from '../Body.js';
import { oneLine } from '../Text.js';

const FEED_MAX_BYTES = 5 * 1024 * 1024;
const FEED_MAX_ITEMS = 500;
const FEED_TIMEOUT_MS = 30000;
const MAX_REDIRECTS = 3;
const MAX_CHARS = { markup: 20000, source: 80, title: 200, text: 3000, url: 2000 };
const TRACKING = /^(utm_|at_|fbclid$|gclid$)/;

const stripMarkup = compile({
    wordwrap: false,
    limits: { maxDepth: 50 },
    selectors: [
        ...['img', 'figure', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
        ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote'].map((selector) => ({ selector, format: 'block' })),
        { selector: 'a', format: 'inline' }
    ]
});

/** RSS gives a string, and Atom `{ value }`. Either may hold HTML. */
function plain(field, maxChars) {
    const markup = typeof field === 'string' ? field : (field?.value ?? '');
    return oneLine(stripMarkup(markup.slice(0, MAX_CHARS.markup)).slice(0, maxChars));
}

function linkOf({ link, links, guid }) {
    const permalink = guid?.isPermaLink !== false && URL.canParse(guid?.value) ? guid.value : undefined;
    return link ?? links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href ?? permalink;
}

/** A web address without its tracking, so that one article has one link. Null for any other kind of address. */
function webAddress(link, base) {
    const url = link && URL.parse(link, base);
    if (!/^https?:$/.test(url?.protocol) || url.username || url.password) {
        return null;
    }
    [...url.searchParams.keys()].filter((key) => TRACKING.test(key)).forEach((key) => url.searchParams.delete(key));
    return url.href.length <= MAX_CHARS.url ? url.href : null;
}

/**
 * The items of an RSS or Atom feed that have a title, some text and a link. `time` is NaN for an undated item.
 * @returns {{ source: string, title: string, text: string, url: string, time: number }[]}
 */
export function itemsOfFeed(bytes, address, contentType) {
    const declared =
        /charset="?([\w-]+)/i.exec(contentType) ?? /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(bytes.subarray(0, 100));
    const { format, feed } = parseFeed(new TextDecoder(declared?.[1], { fatal: true }).decode(bytes), {
        maxItems: FEED_MAX_ITEMS
    });
    if (format === 'json') {
        throw new Error('it is a JSON feed, not RSS or Atom');
    }
    const source = plain(feed.title, MAX_CHARS.source) || new URL(address).hostname;
    const base = new URL(feed.xml?.base ?? '', address).href;

    return (feed.items ?? feed.entries ?? [])
        .map((item) => ({
            source,
            title: plain(item.title, MAX_CHARS.title),
            text: [item.description ?? item.summary, item.content?.encoded ?? item.content]
                .map((field) => plain(field, MAX_CHARS.text))
                .sort((a, b) => b.length - a.length)[0],
            url: webAddress(linkOf(item), base),
            time: Date.parse(item.pubDate ?? item.published ?? item.updated ?? item.dc?.dates?.[0])
        }))
        .filter(({ title, text, url }) => title && text && url);
}

/** Follows redirects only within the feed's own host, so a feed cannot point the job at the operator's network. */
async function download(url, signal, redirectsLeft) {
    const accept = 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5';
    const response = await fetch(url, {
        headers: { accept, 'user-agent': 'Headland-Herald' },
        redirect: 'manual',
        signal
    });
    if (response.ok) {
        return response;
    }
    await response.body?.cancel();
    const location = response.headers.get('location');
    if (!location || redirectsLeft === 0) {
        throw new Error(`it answered ${response.status}`);
    }
    const next = new URL(location, url);
    if (next.host !== url.host) {
        throw new Error(`it has moved to ${next.href}; list that address if you trust it`);
    }
    return download(next, signal, redirectsLeft - 1);
}

/** Fetches a feed's items. Rejects with the cause if it is dead, huge or malformed. */
export async function readFeed(address) {
    const response = await download(new URL(address), AbortSignal.timeout(FEED_TIMEOUT_MS), MAX_REDIRECTS);
    const items = itemsOfFeed(
        await readBody(response, FEED_MAX_BYTES),
        response.url,
        response.headers.get('content-type')
    );
    if (items.length === 0) {
        throw new Error('it has no item with a title, a text and a link');
    }
    return items;
}
