import { createHash } from 'node:crypto';
import { AREAS } from '@headland/contract';

/** In tests, a second of sound is this many bytes. */
export const BYTES_PER_SEC = 10;

export const sha256 = (data) => createHash('sha256').update(data).digest('hex');

const range = (count) => Array.from({ length: count }, (_, index) => index + 1);

const scenario = (number) => ({
    id: `s${number}`,
    version: 1,
    title: `Title ${number}`,
    tags: [AREAS[number % AREAS.length]],
    situation: `Situation ${number}`,
    quoteId: 'q1',
    tryToday: `Exercise ${number}`,
    options: [
        { id: 'a', kind: 'reason', motive: 'justice', xp: 20, text: `Speak ${number}`, outcome: `Heard ${number}` },
        { id: 'b', kind: 'emotion', motive: 'fear', xp: 0, text: `Hide ${number}`, outcome: `Unseen ${number}` }
    ]
});

/** A small catalogue: `packs[kind][name]` and the bytes of its `media` by path. */
export function createCatalogue({ scenarios = 4 } = {}) {
    const media = new Map();
    const file = (name, path, size, fill = path) => {
        media.set(path, Uint8Array.from(Buffer.alloc(size, fill)));
        return { [`${name}Path`]: path, [`${name}Bytes`]: size, [`${name}Sha256`]: sha256(media.get(path)) };
    };
    const sound = (room, durationSec) => (id) => ({
        id,
        room,
        title: id,
        description: `About ${id}`,
        durationSec,
        ...file('audio', `/media/${room}/${id}.${room === 'nature' ? 'aac' : 'm4a'}`, durationSec * BYTES_PER_SEC),
        ...file('cover', `/media/covers/${id}.jpg`, 50)
    });
    const lesson = (day) => ({
        day,
        module: 'Module',
        title: `Teaching ${day}`,
        quoteId: 'q1',
        idea: 'Idea',
        body: `Body ${day}`
    });
    const all = range(scenarios).map(scenario);

    return {
        media,
        file,
        story: {
            id: 'story',
            title: 'Story',
            summary: 'Summary',
            reframe: 'Reframe',
            category: 'science',
            source: 'Source',
            archive: false,
            ...file('image', '/media/herald/space.jpg', 50)
        },
        packs: {
            scenarios: { '01': all.slice(0, 2), '02': all.slice(2) },
            quotes: {
                '01': [
                    { id: 'q1', text: 'Words', author: 'Seneca', source: 'Letters 1.1', category: 'time', keywords: [] }
                ]
            },
            tracks: {
                lofi: ['porch', 'letters', 'lamp', 'harbour'].map(sound('lofi', 150)),
                nature: ['rain', 'waves', 'fire'].map(sound('nature', 180))
            },
            guides: { nsdr: [sound('nsdr', 600)('rest')] },
            lessons: {
                '01': [{ ...lesson(1), durationSec: 40, ...file('video', '/media/lessons/001.mp4', 400) }, lesson(2)]
            }
        }
    };
}
