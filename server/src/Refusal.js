import * as v from 'valibot';

/** A request that is turned down, with a message fit for the client. */
export class Refusal extends Error {
    constructor(statusCode, message, { retryAfterSec, cause } = {}) {
        super(message, { cause });
        this.statusCode = statusCode;
        this.retryAfterSec = retryAfterSec;
    }
}

/** The checked form of a client's input, or a 400 that gives the cause. */
export function checked(schema, input) {
    const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
    if (!success) {
        throw new Refusal(400, issues[0].message);
    }
    return output;
}

/** One line for a log or a terminal. Network errors keep their reason in `cause` or `code`. */
export function reasonOf(error) {
    return [error.message || error.code, error.cause && reasonOf(error.cause)].filter(Boolean).join(': ');
}

/** Answers every error as `{ error }`. A client's fault is not logged, since its message may quote the request. */
export function answerError(error, request, reply) {
    const expected = error instanceof Refusal || (error.statusCode >= 400 && error.statusCode < 500);
    const status = expected ? error.statusCode : 500;
    if (status >= 500) {
        request.log.error({ route: request.routeOptions.url }, expected ? reasonOf(error) : error.stack);
    }
    if (error.retryAfterSec) {
        reply.header('retry-after', error.retryAfterSec);
    }
    reply
        .code(status)
        .headers({ ...error.headers, 'cache-control': 'no-store' })
        .send({ error: expected ? error.message : 'The server failed' });
}
