import { MINUTE, SECOND } from 'Constants/Time';
import { saveEntry } from 'Data/User/Journal';
import { changeSettings } from 'Data/User/Settings';
import { createWorld, PHONES } from '../../../dev/Testing/World';

test.each(PHONES)('"Delete all data" on %s stops everything, and nothing appears later', async (os) => {
    const world = await createWorld({ os });
    const { player, files, notifications, system, disk } = world.phone;
    const listeners = [player.listeners(), system.listeners()];
    await world.answer('s1');
    await world.dispatch(saveEntry({ id: 'e', title: 'Secret', body: '', mood: null, prompt: null }));
    await world.dispatch(changeSettings({ language: 'fr' }));
    await world.reminders.turnOn();
    await world.play('rain');
    world.playback.timer.set(30);
    await files.library.writeFile(`${files.paths().find((path) => path.endsWith('private.db'))}-wal`, 'Secret', 'utf8');
    world.network.latencyMs = 3 * SECOND;
    world.downloads.save(world.audio('porch'));
    await world.advance(7 * SECOND);
    world.herald.retry();
    await world.mentor.ask('Secret');
    await world.advance(SECOND);

    world.setOnline(false);
    await world.finish(world.eraseAll());
    await world.advance(5 * MINUTE);

    expect([player.isSounding(), player.track, notifications.triggers.size]).toEqual([false, null, 0]);
    expect(files.paths().map((path) => path.split('/').pop())).toEqual(['progress.db', 'private.db']);
    expect(JSON.stringify([...disk.values])).not.toMatch(/Secret|rain/);
    expect(world.state).toMatchObject({ profile: null, progress: { xp: 0 }, player: { item: null, timer: null } });
    expect([world.i18n.language, world.network.questions]).toEqual(['en', []]);
    expect([player.listeners(), system.listeners()]).toEqual(listeners);
});
