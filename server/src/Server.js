import { REQUEST_TIMEOUT_MS } from '@headland/contract';
import Fastify, { LogController } from 'fastify';

import { mediaRoutes } from './Content/MediaRoutes.js';
import { contentRoutes } from './Content/Routes.js';
import { heraldRoutes } from './Herald/Routes.js';
import { mentorRoutes } from './Mentor/Routes.js';
import { answerError, Refusal } from './Refusal.js';

/** The longest question takes 12 KB when each character is written as two JSON escapes. */
const BODY_MAX_BYTES = 16 * 1024;

/**
 * Builds the backend. Further options go to Fastify.
 * @param {object} parts
 * @param {object} parts.content What `loadContent` returns.
 * @param {import('./Model/ChatModel.js').Model} parts.model
 * @param {{ edition: (date: string) => Promise<object[]> }} parts.stories
 * @param {{ spend: (address: string) => Promise<void> } | null} parts.quota Null lets every question through.
 */
export function createServer({ content, model, stories, quota, ...options }) {
    const server = Fastify({
        bodyLimit: BODY_MAX_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        // Fastify's request lines hold the client's address.
        logController: new LogController({ disableRequestLogging: true }),
        frameworkErrors: answerError,
        ...options
    });
    server.server.headersTimeout = REQUEST_TIMEOUT_MS;
    server.removeContentTypeParser('text/plain');
    server.setErrorHandler(answerError);
    server.setNotFoundHandler(() => {
        throw new Refusal(404, 'There is nothing at this address');
    });

    server.get('/health', (request, reply) => reply.header('cache-control', 'no-store').send({ status: 'ok' }));
    server.register(contentRoutes, { content });
    server.register(mediaRoutes, { content });
    server.register(heraldRoutes, { content, stories });
    server.register(mentorRoutes, { content, model, quota });
    return server;
}
