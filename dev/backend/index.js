import { createServer, loadContent } from '@headland/server';

import { createFakeModel } from './FakeModel.js';
import { fixtureStories } from './Stories.js';
import { addSwitches } from './Switches.js';

/** The real routes with a fake model, fixture stories, no quota, and switches for faults. It is not listening yet. */
export function createStandInBackend(content = loadContent()) {
    const server = createServer({
        content,
        model: createFakeModel(),
        stories: fixtureStories,
        quota: null,
        forceCloseConnections: true
    });
    addSwitches(server);
    return server;
}
