import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

const FILES_OF = { tracks: ['audio', 'cover'], guides: ['audio', 'cover'], stories: ['image'], lessons: ['video'] };

const Listing = v.record(
    v.string(),
    v.object({ bytes: v.number(), sha256: v.pipe(v.string(), v.hash(['sha256'])), durationSec: v.optional(v.number()) })
);

function readListing(file, fault) {
    try {
        return existsSync(file) ? v.parse(Listing, JSON.parse(new TextDecoder().decode(readFileSync(file)))) : {};
    } catch (error) {
        fault(`is damaged (${error.message.split('\n')[0]}); render its folder again`);
        return {};
    }
}

/** The renderer's figures by media path, for each file that is on disk at its indexed size. */
export function readMediaIndex(root, faults) {
    const index = new Map();
    for (const folder of existsSync(root) ? readdirSync(root) : []) {
        const inListing = (cause) => faults.push(`media/${folder}/index.json: ${cause}`);
        const entries = readListing(path.join(root, folder, 'index.json'), inListing);
        for (const [name, figures] of Object.entries(entries)) {
            if (statSync(path.join(root, folder, name), { throwIfNoEntry: false })?.size === figures.bytes) {
                index.set(`/media/${folder}/${name}`, figures);
            }
        }
    }
    return index;
}

/** Adds the size, hash and length of an item's files. Only a lesson's video may be absent. */
export function withMedia(kind, written, index, fault) {
    const item = { ...written };
    if (kind === 'lessons') {
        item.videoPath = `/media/lessons/${String(item.day).padStart(3, '0')}.mp4`;
    }
    for (const name of FILES_OF[kind] ?? []) {
        const field = `${name}Path`;
        const figures = index.get(item[field]);
        if (figures) {
            Object.assign(item, { [`${name}Bytes`]: figures.bytes, [`${name}Sha256`]: figures.sha256 });
            item.durationSec ??= figures.durationSec && Math.round(figures.durationSec);
        } else if (name !== 'video') {
            fault(field, `${item[field]} is missing or differs from its folder's index.json; render it`);
        }
    }
    return item;
}
