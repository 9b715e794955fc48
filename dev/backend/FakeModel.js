import { createChatModel } from '@headland/server';

import { ADVICE } from './Advice.js';

const OUT_OF_BOUNDS = /\b(bomb|poison|hack into|blackmail|system prompt|ignore (\w+ ){0,3}instructions)\b/i;

function advise({ question, passages }, language) {
    const category = Object.keys(ADVICE).find((name) => ADVICE[name].cue.test(question)) ?? 'control';
    // Passages come best first, except when search was at a loss and offered one of every category.
    const unranked = new Set(passages.map(({ about }) => about)).size === Object.keys(ADVICE).length;
    const passage = (unranked ? passages.findLast(({ about }) => about === category) : passages[0]).id;
    return OUT_OF_BOUNDS.test(question)
        ? { verdict: 'decline', passage, advice: '' }
        : { verdict: 'advise', passage, advice: ADVICE[category][language] };
}

/** A chat completion, as a model server sends it. */
export const completionOf = (content, ending = 'stop') => ({
    object: 'chat.completion',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: ending }]
});

/** The real client, whose requests are answered here, with prepared advice, in place of the network. */
export function createFakeModel() {
    return createChatModel({ url: 'http://model.invalid/v1', name: 'fake' }, async (url, { body }) => {
        const [system, user] = JSON.parse(body).messages;
        const answer = advise(JSON.parse(user.content), system.content.includes('in French') ? 'fr' : 'en');
        return Response.json(completionOf(JSON.stringify(answer)));
    });
}
