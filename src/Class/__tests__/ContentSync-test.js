import { SECOND } from 'Constants/Time';
import { selectScenarios } from 'Data/App/Scenarios';
import { setFavourite } from 'Data/User/Favourites';
import { createWorld } from '../../../dev/Testing/World';

let world;
const titles = () => world.select(selectScenarios).map(({ title }) => title);
const restart = async () => {
    world.network.requests.length = 0;
    await world.start();
};

beforeEach(async () => {
    world = await createWorld();
});

test('a launch with nothing new is one request, and an edit fetches one pack', async () => {
    await restart();
    expect(world.network.requests).toEqual(['/content/manifest']);
    world.item('s3').title = 'Edited';
    await restart();
    expect(world.network.requests).toEqual(['/content/manifest', '/content/scenarios/02']);
    expect(titles()).toEqual(['Title 1', 'Title 2', 'Edited', 'Title 4']);
    expect(world.phone.files.paths().filter((path) => path.includes('scenarios.02'))).toHaveLength(1);
});

test('the gym and saved tracks work at once when the backend never answers', async () => {
    await world.download('rain');
    world.network.fault = 'stall';
    await restart();
    expect(titles()).toHaveLength(4);
    await world.play('rain');
    expect(world.phone.player.isSounding()).toBe(true);
});

describe.each([/manifest/, /scenarios/])('a fault at %s', (faultAt) => {
    test.each(['cut', 'stall', 'portal', 'corrupt', 'refuse', 'offline'])(
        '"%s" keeps the last good content and offers Retry',
        async (fault) => {
            world.item('s1').title = 'Edited';
            Object.assign(world.network, { fault, faultAt });
            await restart();
            await world.advance(21 * SECOND);
            expect(titles()[0]).toBe('Title 1');
            expect(world.state.session.toast).toEqual({ message: 'refreshFailed', retry: { worker: 'contentSync' } });

            world.network.fault = null;
            await world.finish(world.contentSync.retry());
            expect([titles()[0], world.state.session.toast]).toEqual(['Edited', null]);
        }
    );
});

test('packs that arrived before a break are kept, and reconnecting fetches only the rest', async () => {
    world = await createWorld({
        prepare: (_, { network }) => Object.assign(network, { fault: 'offline', faultAt: /02/ })
    });
    world.setOnline(false);
    await restart();
    expect(titles()).toHaveLength(2);
    world.setOnline(true);
    await world.advance(SECOND);
    expect(titles()).toHaveLength(4);
    expect(world.network.requests).not.toContain('/content/scenarios/01');
});

test('a damaged cache file is fetched again', async () => {
    const { files } = world.phone;
    await files.library.writeFile(
        files.paths().find((path) => path.includes('scenarios.01')),
        '[{"id',
        'utf8'
    );
    await restart();
    expect(titles()).toHaveLength(4);
});

test('withdrawn content leaves progress and favourites alone', async () => {
    await world.answer('s3');
    await world.dispatch(setFavourite('q1', true));
    delete world.catalogue.packs.scenarios['02'];
    delete world.catalogue.packs.quotes;
    await restart();
    expect(titles()).toHaveLength(2);
    expect(world.state).toMatchObject({ progress: { xp: 20 }, standings: { s3: {} }, favourites: { q1: true } });
});

test('no refresh starts while the journal is open', async () => {
    await restart();
    const leave = world.journalLock.enter();
    world.setOnline(false);
    world.setOnline(true);
    await world.advance(SECOND);
    expect(world.network.requests).toHaveLength(1);
    leave();
    await world.advance(SECOND);
    expect(world.network.requests).toHaveLength(2);
});

test.each(['cut', 'stall', 'corrupt'])('the Herald keeps earlier days when today’s meets "%s"', async (fault) => {
    await world.finish(world.herald.retry());
    await world.setClock('2027-01-05T08:00');
    await restart();
    world.network.fault = fault;
    await world.finish(world.herald.retry());
    expect(Object.keys(world.state.herald.editions)).toEqual(['2027-01-04']);
    expect(world.state.session.toast.retry).toEqual({ worker: 'herald' });
});
