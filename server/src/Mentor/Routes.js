import {
    mentionsCrisis,
    QUESTION_MAX_CHARS,
    questionLength,
    REQUEST_TIMEOUT_MS,
    tidyQuestion
} from '@headland/contract';
import Negotiator from 'negotiator';
import * as v from 'valibot';

import { checked, Refusal } from '../Refusal.js';
import { createMentor, crisisReply } from './Mentor.js';
import { LANGUAGE_NAMES } from './Words.js';

/** Leaves the answer time to cross a slow link before the app gives up. */
const MENTOR_DEADLINE_MS = REQUEST_TIMEOUT_MS - 3000;

const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const Question = v.object(
    {
        text: v.pipe(
            v.string('text must be a string'),
            v.check((text) => questionLength(text) > 0, 'text is empty'),
            v.check(
                (text) => questionLength(text) <= QUESTION_MAX_CHARS,
                `text is longer than ${QUESTION_MAX_CHARS} characters`
            ),
            v.transform((text) => tidyQuestion(text).toWellFormed())
        )
    },
    'The body must be a JSON object with a text field'
);

/** Runs `work(signal)`, and aborts and rejects at the deadline or when the app hangs up. */
function whileAwaited(reply, work) {
    const controller = new AbortController();
    return new Promise((resolve, reject) => {
        const stop = (reason) => {
            reject(reason);
            controller.abort(reason);
        };
        const timer = setTimeout(() => stop(new Error('the deadline passed')), MENTOR_DEADLINE_MS);
        reply.raw.once('close', () => {
            clearTimeout(timer);
            stop(new Refusal(408, 'The client hung up'));
        });
        work(controller.signal).then(resolve, reject);
    });
}

/** `POST /mentor`. The question goes to the model and nowhere else. */
export async function mentorRoutes(server, { content, model, quota }) {
    const answer = createMentor(content.items, model);

    server.post('/mentor', async (request, reply) => {
        const { text } = checked(Question, request.body);
        const language = new Negotiator(request).language(LANGUAGES) ?? LANGUAGES[0];
        reply.header('cache-control', 'no-store');
        if (mentionsCrisis(text)) {
            return crisisReply(language);
        }
        try {
            return await whileAwaited(reply, async (signal) => {
                if (quota !== null) {
                    await quota.spend(request.ip);
                }
                return answer(text, language, signal);
            });
        } catch (cause) {
            throw cause instanceof Refusal
                ? cause
                : new Refusal(503, 'The mentor cannot answer now', { retryAfterSec: 30, cause });
        }
    });
}
