// Writes res/licences.json, which the Credits screen shows. Run it after changing the app's dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const at = (file) => fileURLToPath(new URL(`../${file}`, import.meta.url));
const read = (file) => readFileSync(at(file), 'utf8').replace(/\r/g, '');

const ENTITIES = { copy: '©', ndash: '–', mdash: '—' };
const TITLE = /^(The )?MIT License( \(MIT\))?$/;
// Apache's appendix has a "Copyright [yyyy]" line that names nobody.
const COPYRIGHT = /^Copyright (?!\[yyyy|Holder)/;
// The text decides, because a package.json can name another licence than the file beside it.
const KINDS = {
    'OFL-1.1': /SIL Open Font License, Version 1\.1/,
    'Apache-2.0': /Apache License,? Version 2\.0/,
    MIT: /Permission is hereby granted, free of charge/,
    ISC: /Permission to use, copy, modify, and\/or distribute/
};

/** The lines of a licence, without their Markdown. */
function linesOf(text) {
    return text
        .replace(/&(copy|ndash|mdash);/g, (entity, name) => ENTITIES[name])
        .replace(/\n\s+—/g, ' —')
        .replace(/^#+ | \\$|_/gm, '')
        .split('\n')
        .map((line) => line.trim());
}

/** Parts a licence into who holds the copyright and the terms, which many libraries then share. */
function readLicence(name, file) {
    const lines = linesOf(read(file)).filter((line) => !TITLE.test(line));
    const notice = [...new Set(lines.filter((line) => COPYRIGHT.test(line)))].join('\n');
    const text = lines
        .filter((line) => !COPYRIGHT.test(line) && !/^-+$/.test(line))
        .join('\n')
        .trim()
        .split(/\n{2,}/)
        .map((paragraph) => paragraph.replace(/\s+/g, ' '))
        .join('\n\n');
    const licence = Object.keys(KINDS).find((kind) => KINDS[kind].test(text));
    if (!licence) {
        throw new Error(`${file} is none of ${Object.keys(KINDS).join(', ')}. Read it, then add it to KINDS.`);
    }
    return { name, licence, notice, text };
}

function packageLicence(name) {
    const file = readdirSync(at(`node_modules/${name}`)).find((entry) => /^licen[cs]e/i.test(entry));
    if (!file) {
        throw new Error(`${name} has no licence file.`);
    }
    return readLicence(name, `node_modules/${name}/${file}`);
}

const packages = Object.keys(JSON.parse(read('package.json')).dependencies)
    .filter((name) => !name.startsWith('@headland/'))
    .map(packageLicence);

// The icon font's package holds only the licence of its JavaScript.
const apache = packages.find(({ text }) => text.startsWith('Apache License Version 2.0'));
const fonts = [
    readLicence('Hind Vadodara', 'res/fonts/HindVadodara-LICENSE.txt'),
    readLicence('Spectral', 'res/fonts/Spectral-LICENSE.txt'),
    { ...apache, name: 'Material Design Icons', notice: 'By Pictogrammers (https://pictogrammers.com)' }
];

const all = [...fonts, ...packages];
const terms = [...new Set(all.map(({ text }) => text))];
const libraries = all.map(({ text, ...library }) => ({ ...library, terms: terms.indexOf(text) }));

writeFileSync(at('res/licences.json'), `${JSON.stringify({ libraries, terms }, null, 4)}\n`);
console.log(`Listed ${libraries.length} libraries and fonts under ${terms.length} licence texts.`);
