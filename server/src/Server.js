import Fastify from 'fastify';

import { contentRoutes } from './Content/Routes.js';

/** Builds the backend around content that `loadContent` has checked. */
export function createServer({ content, ...options }) {
    const server = Fastify(options);
    server.register(contentRoutes, { content });
    return server;
}
