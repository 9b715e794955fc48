import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { PACK_KINDS } from '@headland/contract';
import fc from 'fast-check';

import { backend } from './Support.js';

const JSON_TYPE = { 'content-type': 'application/json' };
const post = (server, payload, headers = JSON_TYPE) =>
    server.inject({ method: 'POST', url: '/mentor', headers, payload });

/** Sends over a socket with the path as written, which `inject` would tidy. */
async function statusFrom(server, path, { body, ...options } = {}) {
    const request = http.request({
        host: '127.0.0.1',
        port: server.server.address().port,
        path,
        agent: false,
        ...options
    });
    const [response] = await once(request.end(body), 'response');
    return response.resume().statusCode;
}

test('every route refuses malformed and oversized requests, and goes on serving', async (t) => {
    const server = backend(t);
    await server.listen({ host: '127.0.0.1', port: 0 });
    const [pack] = (await server.inject('/content/manifest')).json().packs;
    const lists = PACK_KINDS.map((kind) => `/${kind}`);
    const long = 'x'.repeat(20000);
    const junk = Object.fromEntries(
        ['range', 'if-none-match', 'accept-encoding', 'if-modified-since'].map((name) => [name, ';;q=,"*=-'])
    );

    for (const route of [
        '/health',
        '/content/manifest',
        pack.url,
        ...lists,
        '/herald?date=2027-01-07',
        '/media/audio/rain.aac',
        '/mentor'
    ]) {
        const mentor = route === '/mentor';
        const statuses = [
            await statusFrom(server, route, { headers: { cookie: long } }),
            await statusFrom(server, `${route}?${long}`),
            await statusFrom(server, `${route}%E0%A4%A`),
            await statusFrom(server, route, { headers: { 'content-length': 'many' } }),
            await statusFrom(server, route, { method: 'POST', headers: JSON_TYPE, body: `"${long}"` }),
            await statusFrom(server, route, { method: 'POST', headers: JSON_TYPE, body: '{"text":' }),
            await statusFrom(server, route, { method: 'DELETE' }),
            await statusFrom(server, route, { headers: junk })
        ];
        assert.deepEqual([route, ...statuses], [route, 431, 431, 400, 400, 413, 400, 404, mentor ? 404 : 200]);
    }
});

test('serves nothing but indexed files under /media', async (t) => {
    const server = backend(t);
    await server.listen({ host: '127.0.0.1', port: 0 });
    for (const path of [
        '../quotes/01.yaml',
        '%2e%2e/quotes/01.yaml',
        '..%2fquotes%2f01.yaml',
        'audio/index.json',
        'audio',
        'audio/',
        '',
        'audio/rain.aac%00',
        'x'.repeat(5000)
    ]) {
        assert.ok([400, 403, 404].includes(await statusFrom(server, `/media/${path}`)), path);
    }
});

test('says what is wrong with a question', async (t) => {
    const server = backend(t);
    for (const [payload, cause] of [
        ['', /empty/],
        ['{"text":"a"', /not valid JSON/],
        ['null', /JSON object with a text/],
        ['{}', /JSON object with a text/],
        ['{"text":7}', /must be a string/],
        ['{"text":" \\n "}', /is empty/],
        [`{"text":"${'a'.repeat(1001)}"}`, /longer than 1000/],
        [`{"text":${'['.repeat(8000)}${']'.repeat(8000)}}`, /must be a string/],
        ['{"text":"a","__proto__":{"x":1}}', /not valid JSON/]
    ]) {
        const answer = await post(server, payload);
        assert.equal(answer.statusCode, 400);
        assert.match(answer.json().error, cause);
    }
    assert.equal((await post(server, 'Hello', { 'content-type': 'text/plain' })).statusCode, 415);
});

test('says what is wrong with a date', async (t) => {
    const server = backend(t);
    const dates = [
        '',
        '2027-02-30',
        '2027-13-01',
        '2027-1-7',
        '07/01/2027',
        '0000-01-01',
        '2027-01-07T00:00',
        "2027-01-07'--",
        '2027-01-07&date=2027-01-08'
    ];
    for (const url of ['/herald', ...dates.map((date) => `/herald?date=${date}`)]) {
        const answer = await server.inject(url);
        assert.equal(answer.statusCode, 400, url);
        assert.match(answer.json().error, /YYYY-MM-DD/);
    }
});

test('no question or language header makes the mentor fail', async (t) => {
    const server = backend(t);
    const texts = fc.oneof(
        fc.jsonValue(),
        fc.string({ unit: 'binary' }),
        fc.constantFrom('constructor', '__proto__', '\ud800')
    );
    const property = fc.asyncProperty(texts, fc.string(), async (text, language) => {
        const { statusCode } = await post(server, JSON.stringify({ text }), {
            ...JSON_TYPE,
            'accept-language': language
        });
        assert.ok([200, 400].includes(statusCode));
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
});
