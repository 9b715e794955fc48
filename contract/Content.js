import * as v from 'valibot';

export const AREAS = [
    'work',
    'family',
    'love',
    'friends',
    'money',
    'health',
    'online',
    'strangers',
    'loss',
    'failure',
    'success',
    'habits'
];
export const VIRTUES = ['wisdom', 'justice', 'courage', 'temperance'];
export const PASSIONS = ['anger', 'fear', 'craving', 'pride', 'envy', 'grief'];
export const QUOTE_CATEGORIES = [
    'control',
    'mind',
    'anger',
    'fear',
    'desire',
    'adversity',
    'time',
    'mortality',
    'others',
    'character'
];
export const ROOMS = ['lofi', 'nature'];
export const COURSE_DAYS = 365;

/** The kinds of content that reach the app as packs. */
export const PACK_KINDS = ['scenarios', 'quotes', 'tracks', 'guides', 'lessons'];

const text = v.pipe(v.string(), v.trim(), v.nonEmpty('is empty'));
const slug = v.pipe(v.string(), v.regex(/^[a-z0-9][a-z0-9-]*$/, 'takes only small letters, digits and hyphens'));
const whole = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const hash = v.pipe(v.string(), v.regex(/^[0-9a-f]{16,64}$/));
const mediaPath = v.pipe(v.string(), v.regex(/^\/media(\/[\w-]+)+\.\w+$/, 'must look like /media/folder/name.ext'));
const link = v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/, 'must be a web address'));

const measured = (name) => ({ [`${name}Bytes`]: whole(1, 2 ** 31), [`${name}Sha256`]: hash });

/** What an editor writes for each kind. `object` decides whether an unknown field is refused or dropped. */
function writtenFields(object) {
    const choice = { id: slug, text, outcome: text };
    const option = v.variant('kind', [
        object({ ...choice, kind: v.literal('reason'), motive: v.picklist(VIRTUES), xp: whole(10, 30) }),
        object({ ...choice, kind: v.literal('emotion'), motive: v.picklist(PASSIONS), xp: v.literal(0) })
    ]);
    const distinct = (options, field) => new Set(options.map((one) => one[field])).size;
    const sound = { id: slug, title: text, description: text, audioPath: mediaPath, coverPath: mediaPath };

    return {
        scenarios: {
            id: slug,
            version: whole(1, 1e6),
            title: text,
            tags: v.tupleWithRest([v.picklist(AREAS)], text),
            situation: text,
            quoteId: slug,
            tryToday: text,
            options: v.pipe(
                v.array(option),
                v.maxLength(4, 'takes at most four options'),
                v.check((options) => distinct(options, 'kind') === 2, 'needs a reason and an emotion option'),
                v.check((options) => distinct(options, 'id') === options.length, 'has two options with one id')
            )
        },
        quotes: {
            id: slug,
            text,
            author: text,
            source: text,
            category: v.picklist(QUOTE_CATEGORIES),
            keywords: v.array(text)
        },
        lessons: { day: whole(1, COURSE_DAYS), module: text, title: text, quoteId: slug, idea: text, body: text },
        tracks: { ...sound, room: v.picklist(ROOMS) },
        guides: { ...sound, room: v.literal('nsdr') },
        stories: {
            id: slug,
            title: text,
            summary: text,
            reframe: text,
            category: v.picklist(['positive', 'science']),
            imagePath: mediaPath,
            source: text,
            url: v.optional(link),
            year: v.optional(whole(1, 9999)),
            place: v.optional(text)
        }
    };
}

/** One item of each kind as it stands in content/. */
export const WrittenSchemas = Object.fromEntries(
    Object.entries(writtenFields(v.strictObject)).map(([kind, fields]) => [kind, v.strictObject(fields)])
);

const soundFigures = { durationSec: v.number(), ...measured('audio'), ...measured('cover') };
const addedByServer = {
    tracks: soundFigures,
    guides: soundFigures,
    lessons: v.partial(v.object({ videoPath: mediaPath, durationSec: v.number(), ...measured('video') })).entries,
    stories: { date: v.pipe(v.string(), v.isoDate()), archive: v.boolean(), ...measured('image') }
};

/** A list of each kind as the backend serves it. Fields that a later backend adds are dropped. */
export const ServedSchemas = Object.fromEntries(
    Object.entries(writtenFields(v.object)).map(([kind, fields]) => [
        kind,
        v.array(v.object({ ...fields, ...addedByServer[kind] }))
    ])
);

/** `GET /content/manifest`. Packs are listed in the order in which to fetch them. */
export const ManifestSchema = v.object({
    version: hash,
    packs: v.pipe(
        v.array(v.object({ kind: slug, name: slug, hash, url: v.pipe(v.string(), v.startsWith('/content/')) })),
        v.nonEmpty()
    )
});

/** What identifies an item within its kind. */
export const keyOf = (item) => item.id ?? item.day;

/**
 * One of an item's files ('audio', 'cover', 'video' or 'image'), or null if it has none yet.
 * @returns {{ path: string, bytes: number, sha256: string } | null}
 */
export function mediaOf(item, name) {
    const sha256 = item[`${name}Sha256`];
    return sha256 ? { path: item[`${name}Path`], bytes: item[`${name}Bytes`], sha256 } : null;
}
