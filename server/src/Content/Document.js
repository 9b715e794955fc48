import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import Negotiator from 'negotiator';

export const REVALIDATE = 'no-cache';
export const FOREVER = 'public, max-age=31536000, immutable';

const ENCODERS = {
    br: promisify(brotliCompress),
    gzip: (json) => promisify(gzip)(json, { level: 9 }),
    identity: async (json) => Buffer.from(json)
};
const ENCODINGS = Object.keys(ENCODERS);

/** What the phones and browsers send, answered without parsing. */
const USUAL_ENCODINGS = new Map([
    ['gzip', 'gzip'],
    ['gzip, deflate, br', 'br'],
    ['gzip, deflate, br, zstd', 'br']
]);

const encodingFor = (request) =>
    USUAL_ENCODINGS.get(request.headers['accept-encoding']) ??
    new Negotiator(request).encoding(ENCODINGS, { preferred: ENCODINGS }) ??
    'identity';

export const hashOf = (text) => createHash('sha256').update(text).digest('hex').slice(0, 16);

/** A route handler for JSON that never changes while the server runs: compressed on first use, with an ETag. */
export function serveDocument(json, { cacheControl, version = hashOf(json) }) {
    const bodies = {};
    const tag = `"${version}"`;
    const headers = { etag: `W/${tag}`, 'cache-control': cacheControl, vary: 'accept-encoding' };

    return (request, reply) => {
        reply.headers(headers);
        if (request.headers['if-none-match']?.includes(tag)) {
            reply.code(304).send();
            return;
        }
        const encoding = encodingFor(request);
        if (encoding !== 'identity') {
            reply.header('content-encoding', encoding);
        }
        reply.type('application/json; charset=utf-8');
        bodies[encoding] ??= ENCODERS[encoding](json).then((body) => (bodies[encoding] = body));
        return bodies[encoding];
    };
}
