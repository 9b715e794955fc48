import { MINUTE } from 'Constants/Time';
import { createWorld } from '../../../dev/Testing/World';

test.each(['cancelled', 'confirmed'])(
    'leaving the app during a prompt that ends %s locks the journal',
    async (answer) => {
        const world = await createWorld();
        const { journalLock, phone, device } = world;
        journalLock.enter();
        await world.finish(journalLock.setEnabled(true));
        expect(world.state.journal.unlocked).toBe(true);

        device.biometrics.confirm = async () => {
            await Promise.resolve();
            phone.system.set({ phase: 'background' });
            return answer;
        };
        await journalLock.allows();
        await world.advance(MINUTE);
        phone.system.set({ phase: 'active' });
        expect(world.state.journal.unlocked).toBe(false);
    }
);
