import * as v from 'valibot';

/** A question as it is counted, stored and sent: composed accents, plain line ends, no outer space. */
export const tidyQuestion = (text) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

/** The length of a question in Unicode code points, the same on the phone and on the server. */
export const questionLength = (text) => Array.from(tidyQuestion(text)).length;

/** What `POST /mentor` answers. `crisis` asks the app to show its crisis notice. */
export const ReplySchema = v.object({ reply: v.string(), flagged: v.boolean(), crisis: v.optional(v.boolean()) });
