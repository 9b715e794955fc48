import { readFileSync, statSync } from 'node:fs';
import { keyOf, PACK_MAX_ITEMS, WrittenSchemas } from '@headland/contract';
import * as v from 'valibot';
import YAML from 'yaml';

const FILE_MAX_BYTES = 1024 * 1024;

function parse(file, kind) {
    if (statSync(file).size > FILE_MAX_BYTES) {
        throw new Error('is larger than 1 MB');
    }
    const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
    // Pasted text brings no-break spaces, which an editor cannot see and YAML does not take for spaces.
    const list = YAML.parse(text.normalize('NFC').replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' '));
    if (!Array.isArray(list) || list.length === 0) {
        throw new Error('must be a list with at least one item');
    }
    if (list.length > PACK_MAX_ITEMS[kind]) {
        throw new Error(`holds ${list.length} items; a file takes at most ${PACK_MAX_ITEMS[kind]}`);
    }
    return list;
}

function explain(issue) {
    if (issue.expected === 'never') {
        return 'is not a known field';
    }
    if (issue.input === null) {
        return 'is empty';
    }
    return issue.received === 'undefined' ? 'is missing' : issue.message;
}

/**
 * Reads one content file and returns its sound items.
 * @param {(...where: string[]) => void} fault Told the item, field and cause of everything that is wrong.
 */
export function readContentFile(file, kind, fault) {
    let list;
    try {
        list = parse(file, kind);
    } catch (error) {
        fault(error.message.split(/:?\n/)[0]);
        return [];
    }
    return list.flatMap((item, index) => {
        const { success, output, issues } = v.safeParse(WrittenSchemas[kind], item);
        for (const issue of issues ?? []) {
            fault(`item ${keyOf(item ?? {}) ?? `number ${index + 1}`}`, v.getDotPath(issue) ?? 'all fields', explain(issue));
        }
        return success ? [output] : [];
    });
}
