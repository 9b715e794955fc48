import { mediaOf } from '@headland/contract';

import { selectDownloadState, selectJob, selectSpaceUsed } from 'Data/Live/Downloads';
import { createWorld, PHONES } from '../../../dev/Testing/World';

const KINDS = {
    track: (world) => world.audio('porch'),
    guide: (world) => world.audio('rest'),
    video: ({ catalogue }) => mediaOf(catalogue.packs.lessons['01'][0], 'video'),
    cover: (world) => mediaOf(world.item('rain'), 'cover'),
    'story image': ({ catalogue }) => mediaOf(catalogue.story, 'image')
};
const FAILURES = {
    cut: 'connection',
    stall: 'connection',
    offline: 'connection',
    portal: 'connection',
    corrupt: 'damaged',
    refuse: 'refused'
};

describe.each(PHONES)('downloads on %s', (os) => {
    let world;
    const onDisk = () => world.phone.files.paths().filter((path) => path.includes('/media/'));
    const stateOf = (id) => world.select(selectDownloadState, world.audio(id));
    beforeEach(async () => {
        world = await createWorld({ os });
    });

    test.each(Object.keys(KINDS))('a %s leaves nothing behind under any fault, and Retry saves it', async (kind) => {
        const media = KINDS[kind](world);
        for (const [fault, failure] of Object.entries(FAILURES)) {
            world.network.fault = fault;
            await world.finish(world.downloads.save(media));
            expect([fault, world.select(selectJob, media), onDisk()]).toEqual([fault, { failure }, []]);
        }
        world.network.fault = null;
        await world.finish(world.downloads.retry());
        await world.start();
        expect(world.select(selectDownloadState, media)).toBe('saved');
    });

    test('version 1 still plays when version 2 is cut, and goes once version 2 is whole', async () => {
        await world.download('porch');
        const [first] = onDisk();
        Object.assign(world.item('porch'), world.catalogue.file('audio', '/media/lofi/porch.m4a', 1500, 'new'));
        expect(stateOf('porch')).toBe('outdated');

        world.network.fault = 'cut';
        await world.download('porch');
        expect(world.state.session.toast).toEqual({ message: 'download.connection', retry: { worker: 'downloads' } });
        await world.play('porch');
        expect([world.phone.player.isSounding(), world.phone.player.track.url, onDisk()]).toEqual([
            true,
            `file://${first}`,
            [first]
        ]);

        world.network.fault = null;
        await world.download('porch');
        expect(stateOf('porch')).toBe('saved');
        expect(onDisk()).not.toContain(first);
    });

    test.each([0, 100])('a disk that is full %i ms in is named as the cause', async (ms) => {
        const saving = world.downloads.save(world.audio('porch'));
        await (ms && world.advance(ms));
        world.phone.files.capacity = 0;
        await world.finish(saving);
        expect([world.state.session.toast.message, onDisk()]).toEqual(['download.space', []]);
    });

    test('shows progress, cancels running and waiting files, and counts the space', async () => {
        ['porch', 'letters', 'lamp'].forEach((id) => world.downloads.save(world.audio(id)));
        await world.advance(120);
        expect(world.select(selectJob, world.audio('porch'))).toEqual({ percent: 50 });
        ['porch', 'letters'].forEach((id) => world.downloads.cancel(world.audio(id)));
        await world.advance(1000);
        expect(['porch', 'letters', 'lamp'].map(stateOf)).toEqual(['absent', 'absent', 'saved']);
        expect([world.select(selectSpaceUsed), world.state.session.toast]).toEqual([1500, null]);

        await world.downloads.remove(world.audio('lamp'));
        expect([world.select(selectSpaceUsed), onDisk()]).toEqual([0, []]);
    });

    test('what failed offline is fetched on reconnect', async () => {
        world.setOnline(false);
        await world.download('porch');
        world.setOnline(true);
        await world.advance(1000);
        expect(stateOf('porch')).toBe('saved');
    });
});
