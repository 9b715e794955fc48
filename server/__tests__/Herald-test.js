import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { ServedSchemas } from '@headland/contract';
import * as v from 'valibot';

import { createChatModel } from '../index.js';
import { publishEdition } from '../src/Herald/Edition.js';
import { itemsOfFeed } from '../src/Herald/Feed.js';
import { backend, editing, listen, modelServer, rss, telling } from './Support.js';

const FEED = readFileSync(new URL('fixtures/feed.xml', import.meta.url), 'utf8');
const itemsIn = (xml, encoding) => itemsOfFeed(Buffer.from(xml, encoding), 'https://news.example/feed');
const herald = async (server, date) =>
    v.parse(ServedSchemas.stories, (await server.inject(`/herald?date=${date}`)).json());

/** Runs the daily job on feeds given as XML or as handlers. */
async function publish(t, feeds, { answer = editing(), date = '2027-01-07', told = [] } = {}) {
    const site = await listen(t, (request, response) => {
        const feed = feeds[request.url.slice(1)] ?? rss('moved');
        return typeof feed === 'string' ? response.end(feed) : feed(response);
    });
    const result = { edition: [], warnings: [] };
    result.outcome = await publishEdition({
        date,
        feeds: Object.keys(feeds).map((name) => `${site}/${name}`),
        model: createChatModel(await modelServer(t, answer)),
        stories: {
            edition: async () => [],
            told: async () => new Set(told),
            publish: async (day, stories) => result.edition.push(...stories)
        },
        themes: ['space'],
        warn: (message) => result.warnings.push(message.replace(site, ''))
    });
    return { ...result, titles: result.edition.map(({ title }) => title) };
}

test('serves an edition with our own art, even if its theme was withdrawn', async (t) => {
    const edition = ['space', 'gone'].map((theme) => ({
        ...telling(theme),
        theme,
        url: `https://news.example/${theme}`
    }));
    const stories = await herald(backend(t, { stories: { edition: async () => edition } }), '2027-01-07');
    assert.deepEqual(
        stories.map(({ id, archive, url, imagePath }) => [id, archive, url, imagePath]),
        [
            ['2027-01-07-1', false, 'https://news.example/space', '/media/herald/space.jpg'],
            ['2027-01-07-2', false, 'https://news.example/gone', '/media/herald/forest.jpg']
        ]
    );
});

test('fills each day without an edition with its own turn of the archive', async (t) => {
    const [first, second] = [await herald(backend(t), '2027-01-07'), await herald(backend(t), '2027-01-08')];
    assert.ok(first.every(({ archive, year, date }) => archive && year > 1900 && date === '2027-01-07'));
    assert.equal(new Set([...first, ...second].map(({ title }) => title)).size, 6);
    assert.deepEqual(await herald(backend(t), '2027-01-07'), first);
});

test('reads RSS as plain text, however it was saved', () => {
    assert.deepEqual(
        itemsIn(FEED).map(({ title, text, url }) => [title, text, url]),
        [
            [
                'Café volunteers plant 1,200 trees',
                'Neighbours & friends planted 1,200 trees.',
                'https://news.example/trees?id=7'
            ],
            ['A comet is found', 'A small telescope found a comet.', 'https://news.example/comet']
        ]
    );
    assert.deepEqual(itemsIn(`\uFEFF${FEED.replaceAll('\n', '\r\n')}`), itemsIn(FEED));
    assert.deepEqual(itemsIn(FEED.replace('UTF-8', 'ISO-8859-1'), 'latin1'), itemsIn(FEED));
});

test('reads Atom, resolves its links, and drops an item whose link is not a web address', () => {
    const entry = (href) =>
        `<entry><title>A</title><link rel="self" href="/self"/><link href="${href}"/><summary>B</summary><updated>1970-01-01T00:00:01Z</updated></entry>`;
    assert.deepEqual(
        itemsIn(`<feed xmlns="http://www.w3.org/2005/Atom">${entry('/a')}${entry('data:text/html,x')}</feed>`),
        [{ source: 'news.example', title: 'A', text: 'B', url: 'https://news.example/a', time: 1000 }]
    );
});

test('tells three new items, each once, from the feeds in turn', async (t) => {
    const { titles } = await publish(
        t,
        { one: rss('old', 'a', 'b', 'c', 'd'), two: rss('a', 'z') },
        { told: ['https://news.example/old'] }
    );
    assert.deepEqual(titles, ['a', 'b', 'z']);
});

test('names and skips a dead, huge or malformed feed, and one that points elsewhere', async (t) => {
    const visit = t.mock.fn((request, response) => response.end(rss('elsewhere')));
    const elsewhere = await listen(t, visit);
    const bad = {
        dead: (response) => response.destroy(),
        gone: (response) => response.writeHead(404).end(),
        huge: (response) =>
            response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(rss('big') + ' '.repeat(6e6))),
        page: '<html>Hello</html>',
        cut: rss('cut').slice(0, -40),
        deep: `<rss><channel>${'<a>'.repeat(50000)}`,
        loop: (response) => response.writeHead(302, { location: '/loop' }).end(),
        away: (response) => response.writeHead(302, { location: elsewhere }).end()
    };
    const { titles, warnings } = await publish(t, {
        ...bad,
        good: (response) => response.writeHead(301, { location: '/new' }).end()
    });
    assert.deepEqual(
        warnings.map((warning) => /^Skipped the feed \/(\w+): ./.exec(warning)[1]),
        Object.keys(bad)
    );
    assert.deepEqual([titles, visit.mock.callCount()], [['moved'], 0]);
    await assert.rejects(publish(t, { page: bad.page }), /No feed could be read/);
});

test('drops a retelling with a figure that the item lacks, and takes no link from the model', async (t) => {
    const answer = editing(() => ({ summary: 'There were 1200.', url: 'https://invented.example' }));
    const { edition, warnings } = await publish(t, { feed: FEED }, { answer });
    assert.deepEqual(
        edition.map(({ url }) => url),
        ['https://news.example/trees?id=7']
    );
    assert.match(warnings[0], /comet: the model's summary has 1200/);
});

test('publishes nothing when the news is stale or the model picks none', async (t) => {
    for (const options of [{ date: '2027-02-01' }, { answer: () => ({ picks: [] }) }]) {
        const { edition, outcome } = await publish(t, { feed: FEED }, options);
        assert.deepEqual(edition, []);
        assert.match(outcome, /shows the archive/);
    }
});
