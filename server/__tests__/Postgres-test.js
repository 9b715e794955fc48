import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import pg from 'pg';

import { openDatabase } from '../src/Database/Database.js';
import { createQuota } from '../src/Database/Quota.js';
import { createStoryStore } from '../src/Database/StoryStore.js';
import { advising, editing, listen, modelServer, rss, run, startInstance, telling } from './Support.js';

const { CI, DATABASE_URL } = process.env;
const LIMITS = { secret: 'one', perMinute: 100, perDay: 1, totalPerDay: 100 };
const story = (title) => ({ ...telling(title), theme: 'space', url: `https://news.example/${title}` });

async function query(connectionString, sql) {
    const client = new pg.Client({ connectionString });
    await client.connect();
    return (await client.query(sql).finally(() => client.end())).rows;
}

/** A test with an empty database of its own. DATABASE_URL serves only to create and drop that one. */
function onPostgres(title, body) {
    test(`PostgreSQL: ${title}`, { skip: !DATABASE_URL && !CI && 'DATABASE_URL is not set' }, async (t) => {
        assert.ok(DATABASE_URL, 'DATABASE_URL must be set in CI');
        const name = `headland_test_${randomBytes(8).toString('hex')}`;
        const url = DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
        await query(DATABASE_URL, `CREATE DATABASE ${name}`);
        const database = openDatabase(url, () => {});
        try {
            assert.deepEqual(await query(url, 'SELECT current_database() AS name'), [{ name }]);
            await body(t, { url, name, database });
        } finally {
            await database.close();
            await query(DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`);
        }
    });
}

onPostgres('two instances that start together share one quota and one edition', async (t, { url }) => {
    const model = await modelServer(t, (data) => (data.passages ? advising() : editing())(data));
    const HERALD_FEEDS = await listen(t, (request, response) => response.end(rss('a', 'b', 'c', 'd')));
    const env = { DATABASE_URL: url, MODEL_URL: model.url, MODEL_NAME: 'm', MENTOR_PER_DAY: '5', HERALD_FEEDS };
    const instances = await Promise.all([startInstance(t, env), startInstance(t, env)]);

    const answers = await Promise.all(
        Array.from({ length: 12 }, (_, n) => instances[n % 2].ask('zebra', `198.51.100.${n}, 192.0.2.1`))
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [...Array(5).fill(200), ...Array(7).fill(429)]);
    assert.ok(answers.every(({ ok, headers }) => ok || headers.get('retry-after') > 60));
    assert.equal(model.calls.length, 5);
    assert.equal((await instances[0].ask('I want to kill myself')).status, 200);
    assert.equal((await instances[1].ask('zebra', '192.0.2.2')).status, 200);
    const kept = JSON.stringify([await query(url, 'TABLE mentor_quotas'), instances.map(({ output }) => output)]);
    assert.doesNotMatch(kept, /zebra|192\.0\.2/);

    const herald = (date) => run(t, ['server/bin/herald.js', date], env).finished;
    assert.deepEqual(await Promise.all([herald('2027-01-07'), herald('2027-01-07')]), [0, 0]);
    assert.deepEqual(await Promise.all([herald('2027-01-07'), herald('2027-01-08')]), [0, 0]);
    for (const instance of instances) {
        const titles = async (date) =>
            (await (await fetch(`${instance.url}/herald?date=${date}`)).json()).map(({ title }) => title);
        assert.deepEqual([await titles('2027-01-07'), await titles('2027-01-08')], [['a', 'b', 'c'], ['d']]);
    }
});

onPostgres('with no proxy trusted, a forwarded address earns no new quota', async (t, { url }) => {
    const model = await modelServer(t, advising());
    const { ask } = await startInstance(t, {
        DATABASE_URL: url,
        MODEL_URL: model.url,
        TRUST_PROXY: 'none',
        MENTOR_PER_MINUTE: '1'
    });
    assert.deepEqual([(await ask('Why?', '192.0.2.1')).status, (await ask('Why?', '192.0.2.2')).status], [200, 429]);
});

onPostgres('an instance recovers from an outage at its start, and from a later one', async (t, { url, name }) => {
    const allow = (allowed) => query(DATABASE_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allowed}`);
    await allow(false);
    const { ask } = await startInstance(t, { DATABASE_URL: url, MODEL_URL: (await modelServer(t, advising())).url });
    for (let outage = 0; outage < 2; outage++) {
        await allow(false);
        await query(
            DATABASE_URL,
            `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`
        );
        assert.equal((await ask('Why?')).status, 503);
        await allow(true);
        assert.equal((await ask('Why?')).status, 200);
    }
});

onPostgres('a question under way is answered before the instance stops', async (t, { url }) => {
    const model = await modelServer(t, async (data) => {
        instance.child.kill('SIGTERM');
        await once(instance.child.stdout, 'data');
        return advising()(data);
    });
    const instance = await startInstance(t, { DATABASE_URL: url, MODEL_URL: model.url });
    assert.match((await (await instance.ask('Why?')).json()).reply, /^Breathe/);
    assert.equal(await instance.finished, 0);
});

onPostgres('a client is one IPv4 address or one IPv6 network, under a keyed hash', async (t, { database }) => {
    const { spend } = createQuota(database, LIMITS);
    for (const [first, ...same] of [
        ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.1:5000'],
        ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', '[2001:db8:0:1::3]:443'],
        ['2001:db8:0:2::1']
    ]) {
        await spend(first);
        for (const address of same) {
            await assert.rejects(spend(address), { statusCode: 429 });
        }
    }
    await createQuota(database, { ...LIMITS, secret: 'two' }).spend('192.0.2.1');
});

onPostgres('the daily total binds everyone, spares refused questions, and starts afresh', async (t, { database }) => {
    const { spend } = createQuota(database, { ...LIMITS, totalPerDay: 2 });
    await spend('192.0.2.1');
    await assert.rejects(spend('192.0.2.1'), /this address/);
    await spend('192.0.2.2');
    await assert.rejects(spend('192.0.2.3'), /all it can/);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 25 * 60 * 60 * 1000 });
    await spend('192.0.2.1');
});

onPostgres('an edition is stored once, whole or not at all, with its text as text', async (t, { database }) => {
    const { publish, edition } = createStoryStore(database);
    const stories = [story('\'); DROP TABLE herald_stories; -- $1 \\ " é'), story('b')];
    assert.deepEqual((await Promise.all([1, 2, 3].map(() => publish('2027-01-07', stories)))).sort(), [
        false,
        false,
        true
    ]);
    assert.deepEqual(await edition('2027-01-07'), stories);

    await assert.rejects(publish('2027-01-08', [story('c'), story('b')]), /unique/);
    assert.deepEqual(await edition('2027-01-08'), []);
    assert.equal(await publish('2027-01-08', [story('c')]), true);
});
