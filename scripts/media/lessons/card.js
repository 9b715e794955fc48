import { Resvg } from '@resvg/resvg-js';
import path from 'node:path';

import { svgDocument } from '../art/parts/svg.js';
import { ROOT } from '../lib/paths.js';

/** The video's size in pixels. Drawings on it are 1000 units wide and 562 tall. */
export const FRAME = { width: 960, height: 540 };

/** The open sky, in units: clear of the frame's edges and of the landscape. */
export const TEXT_AREA = { left: 50, right: 950, top: 30, bottom: 440 };

export const FONTS = ['Spectral-Medium', 'Spectral-Italic', 'HindVadodara-Regular', 'HindVadodara-SemiBold'].map(
    (name) => path.join(ROOT, `res/fonts/${name}.ttf`)
);

const MARGIN = 70;
const MEASURE = 860;
const LEADING = 1.27;
const LABEL_SIZE = 36;
const LABEL_HEIGHT = 58;
const INK = '#EEF2F4';
const ACCENT = '#F0C27F';

const SERIF = 'font-family="Spectral" font-weight="500"';
const LABEL_FACE = 'font-family="Hind Vadodara" font-weight="600" letter-spacing="0.6"';
// On a player 340 points wide, 44 units are 15 points.
const READING_SIZES = [56, 52, 48, 44];
const STYLES = {
    title: { face: SERIF, sizes: [92, 76] },
    quote: { face: 'font-family="Spectral" font-style="italic"', sizes: READING_SIZES },
    idea: { face: SERIF, sizes: READING_SIZES },
    exercise: { face: 'font-family="Hind Vadodara"', sizes: READING_SIZES.slice(2) }
};

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const textAt = (y, text, face, size, colour) =>
    `<text x="${MARGIN}" y="${y}" ${face} font-size="${size}" fill="${colour}">${escaped(text)}</text>`;

/** A drawing on the video's frame, with our fonts loaded, ready to measure or render. */
export const onFrame = (drawing) =>
    new Resvg(svgDocument(FRAME.width, FRAME.height, drawing), { font: { fontFiles: FONTS, loadSystemFonts: false } });

const widths = new Map();

function inkWidth(text, face) {
    const markup = textAt(100, text, face, 100, INK);
    if (!widths.has(markup)) {
        widths.set(markup, onFrame(markup).getBBox().width / 100);
    }
    return widths.get(markup);
}

// A word and its space, in ems. Only ink can be measured, so they are set between two bars.
const advance = (word, face) => inkWidth(`|${word} |`, face) - inkWidth('||', face);

function wrap(words, face, ems) {
    const lines = [];
    let room = 0;
    for (const word of words) {
        if (advance(word, face) > room) {
            lines.push([]);
            room = ems;
        }
        lines.at(-1).push(word);
        room -= advance(word, face);
    }
    return lines.map((line) => line.join(' '));
}

// The narrowest wrap that takes no extra line, so that no word is left alone at the end.
function balance(words, face, ems) {
    const lines = wrap(words, face, ems);
    return ems > 1 && wrap(words, face, ems - 0.5).length === lines.length ? balance(words, face, ems - 0.5) : lines;
}

function setAt(size, { label, text }, face) {
    const lines = balance(text.trim().split(/\s+/), face, MEASURE / size);
    const top = (TEXT_AREA.top + TEXT_AREA.bottom - LABEL_HEIGHT - lines.length * size * LEADING) / 2;
    return [
        textAt(top + LABEL_SIZE, label, LABEL_FACE, LABEL_SIZE, ACCENT),
        lines.map((line, i) => textAt(top + LABEL_HEIGHT + size * (1 + i * LEADING), line, face, size, INK))
    ];
}

function fits(drawing) {
    const { x, y, width, height } = onFrame(drawing).getBBox();
    return x >= TEXT_AREA.left && x + width <= TEXT_AREA.right && y >= TEXT_AREA.top && y + height <= TEXT_AREA.bottom;
}

/** Sets a card's label and text, at the largest size whose ink stays inside the text area. */
export function drawCard(card) {
    const { face, sizes } = STYLES[card.kind];
    const drawing = sizes.map((size) => setAt(size, card, face)).find(fits);
    if (!drawing) {
        throw new Error(`The ${card.kind} is too long to be read on a phone. Shorten it.`);
    }
    return drawing;
}
