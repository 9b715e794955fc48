import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import YAML from 'yaml';

import { ContentError, loadContent } from '../index.js';
import { quote, run, scenario, writeContent } from './Support.js';

const FILE = 'scenarios/02.yaml';
const [reason, emotion] = scenario('any').options;
const aliases = Array.from({ length: 9 }, (_, n) => `- &a${n + 1} [${Array(9).fill(`*a${n}`)}]`).join('\n');

const FAULTS = [
    ['a missing field', [scenario('x', { title: undefined })], /^item x: title: is missing$/],
    ['a blank field', [scenario('x', { title: null })], /^item x: title: is empty$/],
    ['an unknown field', [scenario('x', { titel: 'A' })], /^item x: titel: is not a known field$/],
    ['a nested field', [scenario('x', { options: [{ ...reason, xp: 31 }, emotion] })], /^item x: options\.0\.xp: /],
    ['a lone option', [scenario('x', { options: [reason] })], /^item x: options: needs a reason and an emotion/],
    ['an unknown quote', [scenario('x', { quoteId: 'none' })], /^item x: quoteId: there is no quote none$/],
    ['a repeated id', [scenario('first')], /^item first: id: is already used in 01\.yaml$/],
    ['an item with no id', [scenario(undefined)], /^item number 1: id: is missing$/],
    ['too many items', Array.from({ length: 31 }, (_, n) => scenario(`s${n}`)), /^holds 31 items/],
    ['broken YAML', '- id: a\n  id: b\n', /line 2/],
    ['an empty file', '', /^must be a list/],
    ['a huge file', '#'.repeat(2 ** 20 + 1), /^is larger than 1 MB$/],
    ['an alias bomb', `- &a0 x\n${aliases}`, /alias/],
    ['a Latin-1 file', Buffer.from(YAML.stringify([scenario('x')]), 'latin1'), /utf-8/i]
];

for (const [name, written, expected] of FAULTS) {
    test(`names the place and cause of ${name}`, (t) => {
        assert.throws(
            () => loadContent(writeContent(t, { [FILE]: written })),
            (error) => {
                assert.ok(error instanceof ContentError && error.message.startsWith(`${FILE}: `));
                assert.match(error.message.slice(FILE.length + 2), expected);
                return true;
            }
        );
    });
}

test('reports media that differs from its index, a damaged index and a stray file together', (t) => {
    const root = writeContent(t, {
        'media/audio/rain.aac': 'cut',
        'media/lessons/index.json': '{',
        'quotes/New.yml': [quote('x')]
    });
    assert.throws(
        () => loadContent(root),
        /media\/lessons\/index\.json: is damaged.*\nquotes\/New\.yml: .*\ntracks\/01\.yaml: item nature: audioPath/
    );
});

test('reads a file with a BOM, CRLF, no-break spaces and decomposed accents as it reads a plain one', (t) => {
    const items = [scenario('x', { situation: 'The café is shut.\nIt rains.' })];
    const saved = `\uFEFF${YAML.stringify(items).normalize('NFD').replaceAll('\n', '\r\n').replaceAll(' ', '\u00a0')}`;
    assert.deepEqual(loadContent(writeContent(t, { [FILE]: saved })).items.scenarios.slice(1), items);
});

test('gives a lesson a video only if there is one', (t) => {
    assert.deepEqual(
        loadContent(writeContent(t)).items.lessons.map(({ videoBytes }) => videoBytes),
        [5000, undefined]
    );
});

test('the content check passes the shipped content', async (t) => {
    const check = run(t, ['scripts/check-content.mjs']);
    assert.deepEqual([await check.finished, check.output], [0, 'No faults.\n']);
});

test('the content check reports only the files it is given', async (t) => {
    const root = writeContent(t, { 'scenarios/102.yaml': [scenario('x', { title: ' ' })] });
    for (const [file, code, output] of [
        ['scenarios/102.yaml', 1, /^scenarios\/102\.yaml: item x: title: is empty\n$/],
        ['scenarios/02.yaml', 0, /No faults/],
        ['scenarios/03.yaml', 1, /no such file/],
        ['media/audio/index.json', 1, /must be in one of the folders/]
    ]) {
        const check = run(t, ['scripts/check-content.mjs', path.join(root, file)]);
        assert.equal(await check.finished, code, file);
        assert.match(check.output, output);
    }
});
