import { updateProfile } from 'Data/User/Profile';
import { changeSettings } from 'Data/User/Settings';
import { createWorld } from '../../../dev/Testing/World';

let world;
const triggers = () => [...world.phone.notifications.triggers.values()];
const times = () =>
    triggers()
        .map(({ trigger }) => new Date(trigger.timestamp).toISOString().slice(0, 16))
        .sort();

async function remindAt(reminderTime, at) {
    world = await createWorld({ at });
    await world.dispatch(updateProfile({ reminderTime }));
    await world.advance();
}

test('a reminder keeps its local time when the clocks change', async () => {
    global.setTimeZone('Europe/London');
    await remindAt('09:00', '2027-10-29T12:00');
    expect(times().slice(0, 2)).toEqual(['2027-10-30T08:00', '2027-10-31T09:00']);
});

test('a phone that was off at the time has tomorrow’s reminder once, at the same time', async () => {
    await remindAt('18:00', '2027-01-04T17:30');
    world.phone.system.set({ phase: 'background' });
    await world.setClock('2027-01-04T19:00');
    world.phone.system.set({ phase: 'active' });
    await world.advance();
    expect(times().slice(0, 2)).toEqual(['2027-01-05T18:00', '2027-01-06T18:00']);
});

test('finishing a scenario cancels today’s reminder and keeps tomorrow’s', async () => {
    await remindAt('20:00', '2027-01-04T08:00');
    expect(times()[0]).toBe('2027-01-04T20:00');
    await world.answer('s1');
    await world.advance();
    expect(times()[0]).toBe('2027-01-05T20:00');
});

test('reminders follow the language, go when turned off, and return at the same time', async () => {
    await remindAt('20:00');
    await world.finish(world.dispatch(changeSettings({ language: 'fr' })));
    expect(triggers()[0].notification.title).toBe('La situation du jour vous attend');
    await world.finish(world.reminders.turnOff());
    expect(times()).toEqual([]);
    await world.finish(world.reminders.turnOn());
    expect(times()[0]).toBe('2027-01-04T20:00');
});
