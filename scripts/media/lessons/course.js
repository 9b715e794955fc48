import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

import { ROOT } from '../lib/paths.js';

const TODAY = '**Today:**';

function readAll(kind) {
    const folder = path.join(ROOT, 'content', kind);
    return readdirSync(folder)
        .filter((name) => name.endsWith('.yaml'))
        .flatMap((name) => parse(readFileSync(path.join(folder, name), 'utf8')));
}

/** What a lesson's video shows, in order: `{ kind, label, text }` for its title, quote, idea and exercise. */
export function cardsOf({ day, module, title, quoteId, idea, body }, quotes) {
    const quote = quotes.find(({ id }) => id === quoteId);
    const exercise = body.trim().split('\n\n').at(-1);
    if (!quote) {
        throw new Error(`Lesson ${day} cites the quote "${quoteId}", which was not found.`);
    }
    if (!exercise.startsWith(TODAY)) {
        throw new Error(`Lesson ${day} must end with a paragraph that starts with "${TODAY}".`);
    }
    return [
        { kind: 'title', label: `Day ${day} · ${module}`, text: title },
        { kind: 'quote', label: `${quote.author} · ${quote.source}`, text: quote.text },
        { kind: 'idea', label: 'The idea', text: idea },
        { kind: 'exercise', label: 'Today', text: exercise.slice(TODAY.length).replaceAll('*', '').trim() }
    ];
}

/** Every lesson in content/ by day, as `{ day, moduleIndex, cards }`. */
export function readCourse() {
    const quotes = readAll('quotes');
    const lessons = readAll('lessons').sort((a, b) => a.day - b.day);
    const modules = [...new Set(lessons.map((lesson) => lesson.module))];
    return lessons.map((lesson) => ({
        day: lesson.day,
        moduleIndex: modules.indexOf(lesson.module),
        cards: cardsOf(lesson, quotes)
    }));
}
