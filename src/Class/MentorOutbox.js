import { QUESTION_MAX_CHARS, questionLength } from '@headland/contract';
import { Mutex } from 'async-mutex';

import { selectInForeground, selectOnline, sessionChanged } from 'Data/Live/Session';
import { addQuestion, clearHistory, firstPending, settleQuestion } from 'Data/User/Mentor';
import { Worker } from './Worker';

const OUTCOMES = {
    timeout: { status: 'failed' },
    invalid: { status: 'failed' },
    refused: { status: 'sent', reply: null }
};

/** Sends saved questions to the mentor, in order and one at a time. */
export class MentorOutbox extends Worker {
    queue = new Mutex();
    request = null;

    start() {
        this.when(selectOnline, () => this.flush());
        this.when(selectInForeground, () => this.flush());
        this.onStop(() => this.request?.abort());
        this.flush();
    }

    /** Saves a question and sends it when it can. Resolves with whether it was saved. */
    async ask(text) {
        const length = questionLength(text);
        const saved =
            length > 0 && length <= QUESTION_MAX_CHARS && (await this.dispatch(addQuestion(text, this.device.now())));
        this.flush();
        return Boolean(saved);
    }

    async resend(id) {
        await this.dispatch(settleQuestion(id, { status: 'pending' }));
        return this.flush();
    }

    async clear() {
        if (await this.dispatch(clearHistory())) {
            this.request?.abort();
        }
    }

    flush() {
        // If the history cannot be read, its questions stay pending and the screen says so.
        return this.track(this.queue.runExclusive(() => this.sendPending().catch(() => {})));
    }

    async sendPending() {
        while (this.select(selectOnline)) {
            const exchange = await firstPending(this.db);
            const outcome = exchange && !this.signal.aborted && (await this.send(exchange));
            const settled = outcome && (await this.dispatch(settleQuestion(exchange.id, outcome)));
            this.dispatch(sessionChanged({ asking: null }));
            if (!settled) {
                return;
            }
        }
    }

    /** Resolves with nothing if the backend could not be reached, which leaves the question pending. */
    async send({ id, question }) {
        this.request = new AbortController();
        this.dispatch(sessionChanged({ asking: id }));
        try {
            const { reply, flagged, crisis } = await this.device.backend.ask(
                question,
                this.i18n.language,
                this.request.signal
            );
            return { status: 'sent', reply: (!flagged && reply) || null, crisis };
        } catch (error) {
            return OUTCOMES[error.reason];
        }
    }
}
