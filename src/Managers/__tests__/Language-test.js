import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AREAS, PACK_KINDS, PASSIONS, QUOTE_CATEGORIES, VIRTUES } from '@headland/contract';

import en from 'res/langs/en.json';
import fr from 'res/langs/fr.json';

const flatten = (node, prefix = '') =>
    Object.entries(node).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
    );

test('French has every English string, with the same values in it', () => {
    const shape = (language) => flatten(language).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]);
    expect(shape(fr)).toEqual(shape(en));
});

test('every key that the code or the content names has a string', () => {
    const source = path.join(__dirname, '../..');
    const files = readdirSync(source, { recursive: true }).filter((file) => file.endsWith('.js'));
    const code = files.map((file) => readFileSync(path.join(source, file), 'utf8')).join('\n');
    const under = (prefix, names) => names.map((name) => prefix + name);
    const keys = [
        ...code.match(/(?<=\bt\(')[\w.]+/g),
        ...under('toast.', code.match(/(?<=showToast\(')[\w.]+/g)),
        ...under('areas.', AREAS),
        ...under('motives.', [...VIRTUES, ...PASSIONS]),
        ...under('quotes.category.', QUOTE_CATEGORIES),
        ...under('missing.', PACK_KINDS)
    ];
    const known = flatten(en).map(([key]) => key);
    expect(
        keys.filter((key) => !known.some((one) => [key, `${key}_other`].includes(one) || one.startsWith(`${key}.`)))
    ).toEqual([]);
});
