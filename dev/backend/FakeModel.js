import { createChatModel } from '@headland/server';

import { ADVICE } from './Advice.js';

const OUT_OF_BOUNDS = /\b(bomb|poison|hack into|blackmail|system prompt|ignore (\w+ ){0,3}instructions)\b/i;

function advise({ question, passages }, language) {
    const cued = Object.keys(ADVICE).filter((category) => ADVICE[category].cue.test(question));
    const [fitting] = [...cued, 'control'].flatMap((category) => passages.filter(({ about }) => about === category));
    const passage = (fitting ?? passages[0]).id;
    return OUT_OF_BOUNDS.test(question)
        ? { verdict: 'decline', passage, advice: '' }
        : { verdict: 'advise', passage, advice: ADVICE[cued[0] ?? 'control'][language] };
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
