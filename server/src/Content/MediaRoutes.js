import fastifyStatic from '@fastify/static';

import { FOREVER, REVALIDATE } from './Document.js';

/** The indexed files of content/media, with byte ranges. */
export async function mediaRoutes(server, { content }) {
    server.addHook('onSend', (request, reply, payload, done) => {
        // The library still gives AAC its unregistered type.
        if (reply.getHeader('content-type') === 'audio/x-aac') {
            reply.type('audio/aac');
        }
        // During a rollout an old instance may be asked for a new version, which no cache must keep.
        if (reply.statusCode < 400) {
            const version = content.media.get(`/media/${request.params['*']}`)?.sha256.slice(0, 16);
            reply.header('cache-control', version && request.query.v === version ? FOREVER : REVALIDATE);
        }
        done();
    });
    server.register(fastifyStatic, {
        root: content.mediaRoot,
        prefix: '/media/',
        index: false,
        allowedPath: (file) => content.media.has(`/media${file}`)
    });
}
