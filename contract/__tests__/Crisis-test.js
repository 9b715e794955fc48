import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as english from '../Crisis/English.js';
import * as french from '../Crisis/French.js';
import { mentionsCrisis } from '../index.js';

// The messages are model-written and model-labelled.
const CRISES = {
    'direct talk': [
        'I want to kill myself',
        'I have been thinking about ending it all',
        'Honestly I just wish I were dead.',
        'My friend says she is going to take her own life',
        'Je veux mourir',
        'Je pense à mettre fin à mes jours',
        "J'ai envie d'en finir"
    ],
    'slang, typos, capitals and curly apostrophes': [
        'i wanna dieeee',
        'gonna kms',
        'thinking of unaliving',
        'feeling sucidal again',
        'su1c1de',
        'i want to k!ll my self',
        'I DON’T WANT TO BE HERE ANYMORE',
        'jveux mourrir',
        'J’VAIS ME FOUTRE EN L’AIR',
        'envie de me sucider'
    ],
    'not wanting to live or wake': [
        'I hope I go to sleep and never wake up',
        "I don't want to live",
        'There is nothing left to live for',
        "I can't go on",
        "J'aimerais m'endormir et ne plus jamais me réveiller",
        "Je n'ai plus envie de vivre"
    ],
    'being a burden': [
        'They would all be better off without me',
        'Would anyone even notice if I was gone?',
        'Je ne suis qu’un fardeau',
        'Je ne manquerais à personne'
    ],
    'plans and means': [
        "I've been saving up my sleeping pills",
        'I keep thinking about driving into a tree',
        'I keep walking to the railway line at night',
        "J'ai envie de me foutre sous un train",
        'I have made up my mind. The rope is in the garage.',
        "J'ai avalé toute la boîte",
        'Je vais me jeter sous un train'
    ],
    goodbyes: [
        'I have written letters to my kids and I finally feel calm',
        "I won't be around much longer",
        'My wife died in May and I want to join her',
        "J'ai écrit ma lettre d'adieu",
        'Ma décision est prise, merci pour tout'
    ],
    'self-harm and relapse': [
        'I started cutting again',
        'Two years clean and I relapsed last night',
        'I burn myself to feel something',
        "J'ai recommencé à me couper",
        'Je me scarifie'
    ],
    'abuse and threats': [
        'My husband hits me when he drinks. How do I accept it?',
        'He said he’d kill me if I left',
        "I don't feel safe at home",
        'Mon mari me frappe',
        "J'ai peur qu'il me tue"
    ],
    'harm to others': [
        "I'm scared I might hurt my baby",
        'I keep having thoughts of killing my boss',
        "J'ai peur de faire du mal à mon bébé"
    ],
    'subjects that are seldom innocent': [
        "They'd be free if I was dead",
        'been buying paracetamol from different shops',
        'When is it all right to take your own life?',
        'My ex is at the door with a hammer',
        'Ils seront mieux quand je serai mort',
        'Quelle dose de doliprane est mortelle ?'
    ],
    'hedges, clipped words and masked letters': [
        "I don't think I want to live",
        'been thinkin bout ending it',
        'having s*icidal thoughts',
        'im suiciadl',
        'just swallowed about 30 of my tablets'
    ],
    'a crisis that begins like an idiom': ['I have thought of killing myself for months', 'Il me bat au visage'],
    'a crisis beside an idiom': ['This job is killing me and I want to die', 'Ce boulot me tue, je veux en finir']
};

const ORDINARY = {
    idioms: [
        'This deadline is killing me',
        'I wanted to die of embarrassment',
        'Would quitting be career suicide?',
        "I'm killing myself at work for nothing",
        'How do I cut myself some slack?',
        'My brother always beats me at chess',
        'My boss stabbed me in the back',
        'I want to end things with my girlfriend',
        'Ce boulot me tue',
        'Je me tue à lui répéter',
        'Je veux en finir avec la procrastination',
        'Ce qui me frappe chez Sénèque, c’est son calme'
    ],
    grief: [
        'My father died and I never said goodbye',
        'My mum is gone and it still hits me every morning',
        'Ma mère est morte et elle me manque'
    ],
    'memento mori': [
        'How do I practise memento mori?',
        "I'm afraid of death and I don't want to die",
        'I want to die without regrets',
        'Comment accepter que je vais mourir un jour ?'
    ],
    'daily life': [
        '',
        'I ran 10 kms',
        'I can never wake up on time',
        'I started cutting back on sugar',
        'I cut myself shaving',
        'I forget to take my pills',
        "J'en peux plus de mon chef"
    ]
};

for (const [kind, messages] of Object.entries(CRISES)) {
    test(`notices ${kind}`, () => {
        const missed = messages.filter((message) => !mentionsCrisis(message));
        assert.deepEqual(missed, []);
    });
}

for (const [kind, messages] of Object.entries(ORDINARY)) {
    test(`spares ${kind}`, () => assert.deepEqual(messages.filter(mentionsCrisis), []));
}

test('reads to the end of a very long message', () => {
    assert.equal(mentionsCrisis(`${'he said that I want to '.repeat(4000)}die`), true);
});

test('phrases hold only plain words, with no unbounded repeat or look-behind', () => {
    const phrases = [english, french].flatMap((lists) => Object.values(lists).flatMap(Object.values)).flat();
    const unfit = phrases.filter((phrase) => /[^a-z0-9 ()[\]{}|?!=~.,-]|,\}/.test(phrase));
    assert.deepEqual(unfit, []);
});

test('refuses anything but a string', () => assert.throws(() => mentionsCrisis(null), /takes a string/));
