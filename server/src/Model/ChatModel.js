import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';

import { readBody } from '../Body.js';

/**
 * @typedef {object} Task
 * @property {string} name
 * @property {string} instructions Ours alone. Nobody else's text goes here.
 * @property {object} data Sent as JSON, in a message of its own.
 * @property {object} schema The Valibot schema of the answer.
 * @property {number} maxTokens
 *
 * @typedef {object} Model
 * @property {(task: Task, signal: AbortSignal) => Promise<object | null>} ask Resolves with the checked answer, or
 * null if the model refuses. Its errors never quote the task or the answer.
 */

const ANSWER_MAX_BYTES = 256 * 1024;

/**
 * A model that thinks first spends its tokens on that and answers nothing. Ollama reads the first field; llama.cpp
 * and vLLM read the second. Older vLLM answers 400 to the first, and is then asked without them.
 */
const NO_THINKING = { reasoning_effort: 'none', chat_template_kwargs: { enable_thinking: false } };

const Choice = v.object({
    message: v.object({ content: v.nullish(v.string(), ''), refusal: v.nullish(v.string()) }),
    finish_reason: v.nullish(v.string())
});
const Completion = v.object({ choices: v.tuple([Choice]) });

/** JSON in which no text can spell a chat template's own markers, such as <|im_end|> or [/INST]. */
function asData(data) {
    return JSON.stringify(data)
        .replaceAll('<', '\\u003c')
        .replace(/\[(?=\/?[A-Z])/g, '\\u005b');
}

const requestFor = ({ name, instructions, data, schema, maxTokens }) => ({
    messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: asData(data) }
    ],
    response_format: { type: 'json_schema', json_schema: { name, schema: toJsonSchema(schema) } },
    max_tokens: maxTokens,
    temperature: 0.4,
    stream: false
});

function parse(schema, json, complaint) {
    const { success, output } = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
    if (!success) {
        throw new Error(complaint);
    }
    return output;
}

function answerIn({ message, finish_reason: ending }, schema) {
    if (message.refusal || ending === 'content_filter') {
        return null;
    }
    // Some models put their reasoning, or a code fence, round the object.
    const text = message.content.split('</think>').at(-1).trim();
    const json = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
    const fault = text ? 'is not in the form asked for' : 'is empty';
    return parse(schema, json, `the model's answer ${ending === 'length' ? 'ran out of tokens' : fault}`);
}

/**
 * A model behind the chat-completions protocol that llama.cpp, Ollama and vLLM serve.
 * @param {{ url: string, name: string, key?: string }} settings `url` is what comes before /chat/completions.
 * @returns {Model}
 */
export function createChatModel({ url, name, key }, send = fetch) {
    const endpoint = new URL(url);
    endpoint.pathname = endpoint.pathname
        .replace(/^\/$/, '/v1')
        .replace(/(\/chat\/completions)?\/*$/, '/chat/completions');

    async function post(request, signal) {
        const headers = { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) };
        const body = JSON.stringify({ model: name, ...request });
        const response = await send(endpoint, { method: 'POST', headers, body, redirect: 'error', signal }).catch(
            (cause) => {
                throw new Error('the model did not answer', { cause });
            }
        );
        if (!response.ok) {
            // The body may quote the question, so it is left unread.
            await response.body?.cancel();
        }
        return response;
    }

    return {
        async ask(task, signal) {
            let response = await post({ ...requestFor(task), ...NO_THINKING }, signal);
            if (response.status === 400) {
                response = await post(requestFor(task), signal);
            }
            if (!response.ok) {
                throw new Error(`the model answered ${response.status}`);
            }
            const body = await readBody(response, ANSWER_MAX_BYTES);
            const { choices } = parse(Completion, body.toString(), "the model's answer is not a chat completion");
            return answerIn(choices[0], task.schema);
        }
    };
}
