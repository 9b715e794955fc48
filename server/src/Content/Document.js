import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import Negotiator from 'negotiator';

const ENCODINGS = ['br', 'gzip', 'identity'];

export const hashOf = (text) => createHash('sha256').update(text).digest('hex').slice(0, 16);

/** A route handler for JSON that never changes while the server runs: compressed once, with an ETag. */
export async function serveDocument(json, { cacheControl, version = hashOf(json) }) {
    const identity = Buffer.from(json);
    const [br, gzipped] = await Promise.all([promisify(brotliCompress)(identity), promisify(gzip)(identity, { level: 9 })]);
    const bodies = { br, gzip: gzipped, identity };
    const tag = `"${version}"`;
    const headers = { etag: `W/${tag}`, 'cache-control': cacheControl, vary: 'accept-encoding' };

    return (request, reply) => {
        reply.headers(headers);
        if (request.headers['if-none-match']?.includes(tag)) {
            reply.code(304).send();
            return;
        }
        const encoding = new Negotiator(request).encoding(ENCODINGS, { preferred: ENCODINGS }) ?? 'identity';
        if (encoding !== 'identity') {
            reply.header('content-encoding', encoding);
        }
        reply.type('application/json; charset=utf-8').send(bodies[encoding]);
    };
}
