import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';

import { completionOf } from '../../dev/backend/FakeModel.js';
import { createChatModel } from '../index.js';
import { modelServer } from './Support.js';

const TASK = { name: 'test', instructions: 'Agree.', data: {}, schema: v.object({ ok: v.boolean() }), maxTokens: 9 };

async function answerTo(t, body) {
    const server = await modelServer(t, (data, { response }) => response.end(JSON.stringify(body)));
    return createChatModel(server).ask(TASK);
}

test('sends the name, a token limit, the schema, and a key only if there is one', async (t) => {
    const server = await modelServer(t, () => ({ ok: true }));
    await createChatModel({ ...server, key: 'k' }).ask(TASK);
    await createChatModel(server).ask(TASK);
    const { model, max_tokens: maxTokens, response_format: format } = server.calls[0].body;
    assert.deepEqual([model, maxTokens, format.json_schema.schema.required], ['test-model', 9, ['ok']]);
    assert.deepEqual(
        server.calls.map(({ request }) => request.headers.authorization),
        ['Bearer k', undefined]
    );
});

test('takes the address in each form that operators write', async (t) => {
    const { url, calls } = await modelServer(t, () => ({ ok: true }));
    for (const path of ['', '/', '/v1', '/v1/', '/v1/chat/completions']) {
        await createChatModel({ url: url + path }).ask(TASK);
        assert.equal(calls.at(-1).request.url, '/v1/chat/completions');
    }
});

test('asks again without the thinking switch if the server rejects it', async (t) => {
    const server = await modelServer(t, (data, { body, response }) =>
        body.reasoning_effort ? response.writeHead(400).end() : { ok: true }
    );
    assert.deepEqual([await createChatModel(server).ask(TASK), server.calls.length], [{ ok: true }, 2]);
});

test('follows no redirect', async (t) => {
    const server = await modelServer(t, (data, { response }) => response.writeHead(307, { location: '/other' }).end());
    await assert.rejects(createChatModel(server).ask(TASK), /did not answer/);
    assert.equal(server.calls.length, 1);
});

test('finds the object behind reasoning and a code fence', async (t) => {
    assert.deepEqual(await answerTo(t, completionOf('<think>{hm}</think>\n```json\n{"ok":true}\n```')), { ok: true });
});

test('resolves with null for a refusal', async (t) => {
    assert.equal(await answerTo(t, completionOf('', 'content_filter')), null);
    assert.equal(await answerTo(t, { choices: [{ message: { content: null, refusal: 'No.' } }] }), null);
});

test('says why an answer is of no use', async (t) => {
    await assert.rejects(answerTo(t, completionOf(null)), /is empty/);
    await assert.rejects(answerTo(t, completionOf('', 'length')), /ran out of tokens/);
    await assert.rejects(answerTo(t, completionOf('{"ok":1}')), /not in the form/);
    await assert.rejects(answerTo(t, { choices: [] }), /not a chat completion/);
    await assert.rejects(answerTo(t, completionOf('x'.repeat(300000))), /larger than 256 KB/);
});
