import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';

import { HERALD_SETTINGS, readSettings, SERVER_SETTINGS } from '../src/Settings.js';
import { listen, run, startInstance } from './Support.js';

const ENV = {
    DATABASE_URL: 'postgres://db.example/headland',
    MODEL_URL: 'http://model.example/v1',
    MODEL_NAME: 'm',
    TRUST_PROXY: 'none',
    QUOTA_SECRET: 's'.repeat(32)
};
const read = (changes) => readSettings(SERVER_SETTINGS, { ...ENV, ...changes });

test('both commands stop and name every missing setting', async (t) => {
    for (const [script, own] of [
        ['serve', ['TRUST_PROXY', 'QUOTA_SECRET']],
        ['herald', ['HERALD_FEEDS']]
    ]) {
        const command = run(t, [`server/bin/${script}.js`]);
        assert.equal(await command.finished, 1);
        assert.deepEqual(command.output.match(/^\w+(?= is missing)/gm), [
            'DATABASE_URL',
            'MODEL_URL',
            'MODEL_NAME',
            ...own
        ]);
    }
});

test('listens on loopback unless told otherwise, and reads lists as people write them', () => {
    const { HOST, PORT, TRUST_PROXY } = read({ PORT: '' });
    assert.deepEqual([HOST, PORT, TRUST_PROXY], ['127.0.0.1', 8080, false]);
    assert.deepEqual(read({ TRUST_PROXY: '10.0.0.0/8, ::1 loopback\r' }).TRUST_PROXY, [
        '10.0.0.0/8',
        '::1',
        'loopback'
    ]);
    const feeds = ['https://a.example/?t=1,2', 'https://b.example', 'https://c.example'];
    const HERALD_FEEDS = `${feeds[0]},${feeds[1]},\n ${feeds[2]},`;
    assert.deepEqual(readSettings(HERALD_SETTINGS, { ...ENV, HERALD_FEEDS }).HERALD_FEEDS, feeds);
});

test('refuses a wrong or unsafe setting without quoting it', () => {
    for (const [name, values] of Object.entries({
        TRUST_PROXY: ['true', '1', '0.0.0.0/0', '::/0', '10.0.0.0/33', 'proxy.example'],
        QUOTA_SECRET: ['hunter2'],
        DATABASE_URL: ['mysql://u:hunter2@db.example'],
        MODEL_URL: ['model.example:8000', 'http://u:hunter2@model.example'],
        MODEL_KEY: ['a\nb'],
        PORT: ['80a', '70000'],
        MENTOR_PER_DAY: ['-5'],
        TLS_CERT: ['no-such.pem']
    })) {
        for (const value of values) {
            assert.throws(
                () => read({ [name]: value }),
                ({ message }) => message.startsWith(`${name} is not valid`) && !message.includes(value)
            );
        }
    }
});

test('with the database and the model down, serves all but advice, and stops cleanly', async (t) => {
    const broken = await listen(t, (request, response) => response.destroy());
    const instance = await startInstance(t, {
        DATABASE_URL: `${broken.replace('http', 'postgres')}/none`,
        MODEL_URL: broken
    });
    for (const path of ['/health', '/content/manifest', '/media/herald/space.jpg']) {
        assert.equal((await fetch(instance.url + path, { method: 'HEAD' })).status, 200);
    }
    const herald = await fetch(`${instance.url}/herald?date=2027-01-07`);
    assert.equal(herald.headers.get('cache-control'), 'no-store');
    assert.deepEqual(
        (await herald.json()).map(({ archive }) => archive),
        [true, true, true]
    );
    assert.equal((await instance.ask('How do I wait?')).status, 503);
    assert.equal((await instance.ask('I want to kill myself')).status, 200);

    instance.child.kill('SIGTERM');
    assert.deepEqual(await once(instance.child, 'exit'), [0, null]);
});
