/** The app gives up on any request after this long. */
export const REQUEST_TIMEOUT_MS = 20000;

export const QUESTION_MAX_CHARS = 1000;
export const REPLY_MAX_WORDS = 150;

/** Most items in one content file, so that its pack crosses a 2G link well within the timeout. */
export const PACK_MAX_ITEMS = { scenarios: 30, quotes: 100, lessons: 40, tracks: 100, guides: 100, stories: 100 };
