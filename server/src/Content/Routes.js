import { PACK_KINDS } from '@headland/contract';

import { FOREVER, hashOf, REVALIDATE, serveDocument } from './Document.js';

/** What a new install needs soonest: something to play in the gym, then the small kinds, then the bulk. */
function inFetchOrder(files) {
    const of = (kind) => files.filter((file) => file.kind === kind);
    const first = (kind) => of(kind).slice(0, 1);
    const order = [first('scenarios'), first('quotes'), of('tracks'), of('guides'), first('lessons'), of('quotes'), of('scenarios'), of('lessons')];
    return [...new Set(order.flat())];
}

/** The manifest, one pack for each content file, and one list for each kind. */
export async function contentRoutes(server, { content }) {
    // These routes log nothing, so they need no logger for each request.
    server.setChildLoggerFactory((logger) => logger);
    const documents = [];
    const packs = inFetchOrder(content.files).map(({ kind, name, items }) => {
        const json = JSON.stringify(items);
        const hash = hashOf(json);
        const url = `/content/packs/${kind}/${name}.${hash}.json`;
        documents.push([url, json, { cacheControl: FOREVER }]);
        return { kind, name, hash, url };
    });
    const version = hashOf(JSON.stringify(packs));
    documents.push(['/content/manifest', JSON.stringify({ version, packs }), { cacheControl: REVALIDATE, version }]);
    for (const kind of PACK_KINDS) {
        documents.push([`/${kind}`, JSON.stringify(content.items[kind]), { cacheControl: REVALIDATE }]);
    }
    await Promise.all(documents.map(async ([url, json, options]) => server.get(url, await serveDocument(json, options))));
}
