import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { temporaryFolder } from '../../lib/__tests__/support.js';
import { decode, ffmpeg } from '../../lib/ffmpeg.js';
import { RATE } from '../../lib/sound.js';
import { drawCard, onFrame, TEXT_AREA } from '../card.js';
import { cardsOf, readCourse } from '../course.js';
import { jobs } from '../index.js';
import { BEATS_PER_SEC, beatsOf } from '../timing.js';

const QUOTES = [{ id: 'even', text: 'Do not become like them.', author: 'Marcus Aurelius', source: 'Meditations 6.6' }];
const BODY = 'Some teaching.\n\n**Today:** Wait *one* minute.\n';
const LESSON = { day: 9, module: 'Anger', title: 'Getting even', quoteId: 'even', idea: 'Stay yourself.', body: BODY };

test('a lesson becomes its title, quote, idea and exercise, without Markdown', () => {
    const texts = cardsOf(LESSON, QUOTES).map(({ text }) => text);
    assert.deepEqual(texts, ['Getting even', 'Do not become like them.', 'Stay yourself.', 'Wait one minute.']);
});

test('a lesson without its quote or exercise is named', () => {
    assert.throws(() => cardsOf(LESSON, []), /Lesson 9 cites the quote "even"/);
    assert.throws(() => cardsOf({ ...LESSON, body: 'Only teaching.' }, QUOTES), /Lesson 9 must end with/);
});

test('every lesson of the course is timed at 30 to 45 seconds', () => {
    const seconds = readCourse().map(({ cards }) => beatsOf(cards).length / BEATS_PER_SEC);
    assert.equal(seconds.filter((length) => length >= 30 && length <= 45).length, 365);
});

test('long text wraps inside the text area, and too much is refused', () => {
    const card = (count) => ({ kind: 'quote', label: 'Seneca', text: 'Wind & <waves> '.repeat(count) });
    const { x, y, width, height } = onFrame(drawCard(card(10))).getBBox();

    assert.ok(x + width <= TEXT_AREA.right && y + height <= TEXT_AREA.bottom && height > 250);
    assert.throws(() => drawCard(card(40)), /The quote is too long/);
});

test('a video decodes as H.264 and AAC, lasts as long as it says and starts fast', async (t) => {
    const file = path.join(temporaryFolder(t), '001.mp4');
    const { durationSec } = await jobs()[0].render({ file });
    const { stderr } = await ffmpeg(['-xerror', '-i', file, '-f', 'null', '-']);
    const [samples] = await decode(file, 1);
    const bytes = readFileSync(file);

    assert.match(stderr, /Video: h264 .*960x540[^]*Audio: aac \(LC\)/);
    assert.ok(Math.abs(samples.length / RATE - durationSec) < 0.1);
    assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
});
