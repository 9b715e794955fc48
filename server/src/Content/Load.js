import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { keyOf, WrittenSchemas } from '@headland/contract';

import { readContentFile } from './File.js';
import { readMediaIndex, withMedia } from './Media.js';

const CONTENT_FOLDER = fileURLToPath(new URL('../../../content', import.meta.url));
const FILE_NAME = /^([a-z0-9][a-z0-9-]*)\.yaml$/;

/** Everything that is wrong with the content, a line each: file, item, field and cause. */
export class ContentError extends Error {
    constructor(faults) {
        super(faults.join('\n'));
        this.faults = faults;
    }
}

function refuse(error) {
    throw error;
}

function readKind(kind, { root, media, quoteIds, faults }) {
    const folder = path.join(root, kind);
    const names = existsSync(folder) ? readdirSync(folder).filter((name) => !name.startsWith('.')) : [];
    const firstSeenIn = new Map();

    return names.sort().flatMap((fileName) => {
        const inFile = (...where) => faults.push([`${kind}/${fileName}`, ...where].join(': '));
        const name = FILE_NAME.exec(fileName)?.[1];
        if (!name) {
            inFile('a file name takes small letters, digits and hyphens, and ends in .yaml');
            return [];
        }
        const items = readContentFile(path.join(folder, fileName), kind, inFile).flatMap((item) => {
            const faultsBefore = faults.length;
            const key = keyOf(item);
            const inItem = (...where) => inFile(`item ${key}`, ...where);
            if (firstSeenIn.has(key)) {
                inItem(item.id ? 'id' : 'day', `is already used in ${firstSeenIn.get(key)}`);
            } else {
                firstSeenIn.set(key, fileName);
            }
            if (item.quoteId && !quoteIds.has(item.quoteId)) {
                inItem('quoteId', `there is no quote ${item.quoteId}`);
            }
            const served = withMedia(kind, item, media, inItem);
            return faults.length === faultsBefore ? [served] : [];
        });
        return items.length > 0 ? [{ kind, name, items }] : [];
    });
}

/**
 * Reads and checks a content folder.
 * @param {(error: ContentError) => void} [onFaults] Throws by default. If it returns, faulty items are left out.
 * @returns {{ files: { kind: string, name: string, items: object[] }[], items: Record<string, object[]>,
 *     media: Map<string, { bytes: number, sha256: string }>, mediaRoot: string }}
 * @throws {ContentError}
 */
export function loadContent(root = CONTENT_FOLDER, onFaults = refuse) {
    const mediaRoot = path.resolve(root, 'media');
    const faults = [];
    const context = { root, media: readMediaIndex(mediaRoot, faults), faults };
    const quoteFiles = readKind('quotes', context);
    context.quoteIds = new Set(quoteFiles.flatMap((file) => file.items.map(keyOf)));

    const kinds = Object.keys(WrittenSchemas);
    const files = kinds.flatMap((kind) => (kind === 'quotes' ? quoteFiles : readKind(kind, context)));
    if (files.length === 0) {
        faults.push(`${root}: holds no content`);
    }
    if (faults.length > 0) {
        onFaults(new ContentError(faults));
    }
    const itemsOf = (kind) => files.filter((file) => file.kind === kind).flatMap((file) => file.items);
    const items = Object.fromEntries(kinds.map((kind) => [kind, itemsOf(kind)]));
    return { files, items, media: context.media, mediaRoot };
}
