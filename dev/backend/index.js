import { createServer, loadContent } from '@headland/server';

import { createFakeModel } from './FakeModel.js';
import { fixtureStories } from './Stories.js';
import { addSwitches } from './Switches.js';

/** The real routes with a fake model, fixture stories, no quota, and switches for faults. It is not listening yet. */
export function createStandInBackend(contentFolder) {
    const server = createServer({
        content: loadContent(contentFolder, ({ message }) => console.warn(`Left out of the preview:\n${message}`)),
        model: createFakeModel(),
        stories: fixtureStories,
        quota: null,
        forceCloseConnections: true
    });
    addSwitches(server);
    return server;
}
