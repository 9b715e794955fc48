import { SECOND } from 'Constants/Time';
import { listExchanges } from 'Data/User/Mentor';
import { createWorld } from '../../../dev/Testing/World';

let world;
const history = async () => (await listExchanges(world.db, 10)).reverse();
const ask = async (text, waitMs = SECOND) => {
    const saved = await world.mentor.ask(text);
    await world.advance(waitMs);
    return saved;
};

beforeEach(async () => {
    world = await createWorld();
});

test('questions asked offline survive a restart, and go in order, once', async () => {
    world.setOnline(false);
    await ask('First');
    await ask('Second');
    await world.start();
    expect(await history()).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);

    world.setOnline(true);
    ['background', 'active'].forEach((phase) => world.phone.system.set({ phase }));
    await world.advance(SECOND);
    expect(world.network.questions).toEqual(['First', 'Second']);
    expect(await history()).toMatchObject([{ reply: 'Advice 1' }, { reply: 'Advice 2' }]);
});

test('an unreachable backend leaves a question pending until the return to the app', async () => {
    world.network.fault = 'offline';
    await ask('Why?');
    expect(await history()).toMatchObject([{ status: 'pending' }]);
    world.network.fault = null;
    ['background', 'active'].forEach((phase) => world.phone.system.set({ phase }));
    await world.advance(SECOND);
    expect(await history()).toMatchObject([{ status: 'sent' }]);
});

test('20 s without an answer is a failure, which can be retried', async () => {
    world.network.fault = 'stall';
    await ask('Why?', 19 * SECOND);
    expect(await history()).toMatchObject([{ status: 'pending' }]);
    await world.advance(2 * SECOND);
    expect(await history()).toMatchObject([{ status: 'failed' }]);
    world.network.fault = null;
    await world.finish(world.mentor.resend(1));
    expect(await history()).toMatchObject([{ reply: 'Advice 1' }]);
});

test.each([{ fault: 'refuse' }, { flagged: true }])(
    '%j is stored with no reply, for the fixed line',
    async (change) => {
        Object.assign(world.network, change);
        await ask('Why?');
        expect(await history()).toMatchObject([{ status: 'sent', reply: null }]);
    }
);

test('a crisis that only the backend sees brings the notice too', async () => {
    await ask('How do I rest?');
    world.network.crisis = true;
    await ask('How do I rest?');
    expect(await history()).toMatchObject([{ crisis: 0 }, { crisis: 1 }]);
});

test('Clear drops pending questions and late replies', async () => {
    world.network.latencyMs = 5 * SECOND;
    await ask('First');
    await ask('Second');
    await world.mentor.clear();
    await ask('Third', 20 * SECOND);
    expect(world.network.questions).toEqual(['Third']);
    expect(await history()).toMatchObject([{ question: 'Third', reply: 'Advice 1' }]);
});

test('the limit counts characters as people do', async () => {
    expect(await ask(` ${'🌊'.repeat(500)}${'e\u0301'.repeat(500)}\r\n`)).toBe(true);
    expect(await ask('a'.repeat(1001))).toBe(false);
    expect(await ask(' \n ')).toBe(false);
    expect(await history()).toHaveLength(1);
});
