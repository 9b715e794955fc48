import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { ManifestSchema, PACK_KINDS, ServedSchemas } from '@headland/contract';
import * as v from 'valibot';

import { loadContent } from '../index.js';
import { backend, MEDIA_BYTES, scenario, writeContent } from './Support.js';

const manifestOf = async (server) => v.parse(ManifestSchema, (await server.inject('/content/manifest')).json());

test('the shipped packs fit the contract, add up to the lists, and start with something to play', async (t) => {
    const server = backend(t, { content: loadContent() });
    const { packs } = await manifestOf(server);
    assert.deepEqual([packs[0].kind, packs[1].kind], ['scenarios', 'quotes']);
    for (const kind of PACK_KINDS) {
        const answers = await Promise.all(
            packs.filter((pack) => pack.kind === kind).map(({ url }) => server.inject(url))
        );
        const items = answers.flatMap((answer) => answer.json());
        v.parse(ServedSchemas[kind], items);
        assert.deepEqual((await server.inject(`/${kind}`)).json(), items);
        assert.ok(answers.every(({ headers }) => headers['cache-control'].includes('immutable')));
    }
});

test('answers 304 only to the version that the app holds', async (t) => {
    const server = backend(t);
    const ask = (tag) => server.inject({ url: '/content/manifest', headers: { 'if-none-match': `W/"${tag}"` } });
    const { version } = await manifestOf(server);
    const same = await ask(version);
    assert.deepEqual([same.statusCode, same.body, same.headers.etag], [304, '', `W/"${version}"`]);
    assert.equal((await ask('0'.repeat(16))).statusCode, 200);
});

test('compresses as the client allows, the first time and after', async (t) => {
    const server = backend(t);
    const plain = (await server.inject('/scenarios')).body;
    for (const [accepted, encoding, decode] of [
        ['gzip, deflate, br', 'br', brotliDecompressSync],
        ['gzip', 'gzip', gunzipSync],
        ['br;q=0, gzip', 'gzip', gunzipSync],
        ['zstd', undefined, String]
    ]) {
        const { headers, rawPayload } = await server.inject({
            url: '/scenarios',
            headers: { 'accept-encoding': accepted }
        });
        assert.deepEqual([headers['content-encoding'], headers.vary], [encoding, 'accept-encoding']);
        assert.equal(String(decode(rawPayload)), plain);
    }
});

test('an edit to one item changes one pack and the version', async (t) => {
    const edited = writeContent(t, { 'scenarios/02.yaml': [scenario('second', { title: 'New' }), scenario('third')] });
    const before = await manifestOf(backend(t));
    const after = await manifestOf(backend(t, { content: loadContent(edited) }));
    const changed = after.packs.filter((pack, index) => pack.url !== before.packs[index].url);
    assert.deepEqual(
        changed.map(({ kind, name }) => [kind, name]),
        [['scenarios', '02']]
    );
    assert.notEqual(after.version, before.version);
    assert.deepEqual(await manifestOf(backend(t)), before);
});

for (const [file, type] of Object.entries({
    'audio/rain.aac': 'audio/aac',
    'audio/rest.m4a': 'audio/mp4',
    'lessons/001.mp4': 'video/mp4',
    'herald/space.jpg': 'image/jpeg'
})) {
    test(`serves ${file} as ${type}, whole and in ranges`, async (t) => {
        const server = backend(t);
        const get = (range) => server.inject({ url: `/media/${file}?v=1`, headers: range ? { range } : {} });
        const [whole, part, tail, beyond] = await Promise.all(
            [null, 'bytes=10-19', 'bytes=-5', 'bytes=5000-'].map(get)
        );
        assert.deepEqual(
            [whole.headers['content-type'], whole.headers['accept-ranges'], whole.rawPayload],
            [type, 'bytes', MEDIA_BYTES]
        );
        assert.deepEqual(
            [part.statusCode, part.headers['content-type'], part.headers['content-range']],
            [206, type, 'bytes 10-19/5000']
        );
        assert.deepEqual([part.rawPayload, tail.rawPayload], [MEDIA_BYTES.subarray(10, 20), MEDIA_BYTES.subarray(-5)]);
        assert.deepEqual([beyond.statusCode, beyond.headers['content-range']], [416, 'bytes */5000']);
    });
}

test('lets media be cached for good only under its true hash', async (t) => {
    const server = backend(t);
    const [{ audioPath, audioSha256 }] = (await server.inject('/tracks')).json();
    const caching = async (hash) => (await server.inject(`${audioPath}?v=${hash}`)).headers['cache-control'];
    assert.match(await caching(audioSha256.slice(0, 16)), /immutable/);
    assert.equal(await caching('0'.repeat(16)), 'no-cache');
});
