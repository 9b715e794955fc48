import { DANGER } from './EnglishDanger.js';
import { INDIRECT } from './EnglishIndirect.js';
import { SELF_HARM } from './EnglishSelfHarm.js';
import { TOPICS } from './EnglishTopics.js';

/** The form that the phrases use, and the typos, slang and longer forms that become it, in this order. */
export const SPELLINGS = {
    '': 'just|really|honestly|literally|actually|simply|seriously|genuinely|truly|even|kinda|fucking|fkn|probably|lowkey|secretly|(about|around|like|over)(?= [0-9]{2})|all(?= be)',
    im: 'i am|i m',
    ive: 'i have( got)?|ive got|i ve',
    id: 'i would|i d',
    ill: 'i will|i ll',
    dont: 'do not|don t|dnt',
    doesnt: 'does not',
    didnt: 'did not',
    cant: 'can ?not|can t',
    wont: 'will not|won t',
    wouldnt: 'would not',
    wasnt: 'was not|were not|werent',
    'want to': 'wanna|wana|want 2|want too|wnat to|wan to|wantto',
    'dont want to': '(dont think|not sure|dont know if|dont know that) i want to',
    thinking: 'thinkin|thinkng|thinkign',
    about: 'bout|abt',
    ending: 'endin',
    cutting: 'cuttin',
    hurting: 'hurtin',
    'going to': 'gonna|gona|gunna|finna',
    'im going to': 'imma|ima',
    myself: 'my self|myslef|mysef|myselt|meself|mysefl|mself|myelf|myslf',
    anymore: 'any more|anymor|any longer|no more(?= [.])',
    nobody: 'no ?one|no1|no body',
    everyone: 'every ?body|every one|evryone',
    without: 'w o|with out|witout',
    kill: 'kil|kiil|klil|kll',
    killing: 'kiling|killin',
    die: 'di3|diee',
    life: 'lyfe|lif',
    suicide: '(su[ie]{1,2}[cs]{1,2}|suc|siic|siuc|suiz|soo[cs])[iy]?[ae]?d[e3]?|sewer ?slide|sui cide',
    suicidal:
        '(su[ie]{1,2}[cs]{1,2}|suc|siic|siuc)[iy]?[ae]?d(i?al|le|el)|sewer ?slidal|(?!suicide )s(ui|iu)(?=[a-z]{0,5}d)[uicsdeal]{4,7}',
    overdose: 'over dose|overdoze',
    disappear: 'diss?app?(ear|eer|ere)',
    threatened: 'threatend|threatned|threatenned|threttened|thretened',
    'better off': '(better|beter) (of|off)(?= (dead|without|if|with))',
    raped: 'r ped|r4ped|graped'
};

/** Figures of speech, mishaps and the contemplation of death: taken out before anything is looked for. */
export const HARMLESS = [
    '(career|political|social|professional|financial|commercial) suicide|suicide (mission|squad|sprints?|runs?)',
    '(die|died|dying) (of|from|with) (embarr?ass?ment|boredom|laughter|cringe|curiosity|old age)|die laughing',
    'die (well|old|rich|happy|wise|content|a good|with (no )?regrets?|without (any )?(regrets?|having)|knowing|having)',
    'die on (this|that) hill|to die for|(ready|prepared?) to die (when|whenever|at any|one day|someday|as|like)',
    '(dont|didnt|not|never|doesnt) (want|ready) to die|nobody wants to die',
    '(rather|sooner) (die|be dead) than(?! (live|go on|keep|carry|feel|be alive|face another|continue|stay|wake))',
    'imagin(e|ed|ing) (my (own )?funeral|being dead)',
    'going to die (one day|some ?day|eventually|anyway|alone)',
    'killing myself (at(?! night)|for(?! (days|weeks|months|years|ages|so long|a (while|long)|the (last|past)))|over(?! the (last|past|weekend))|trying|working|to|laughing|in the gym|with (work|overtime))',
    'kill(ed)? myself (trying|working|laughing|at the gym|to (get|finish|meet|please))',
    '(shoot|shooting|shot) myself in the foot|cut(ting)? myself (some|a little|a bit of|a break|off|short|a (slice|piece))',
    '(cut|burn(ed|t)|hurt|injured) (myself|my (arm|leg)) (while |when )?(shaving|cooking|chopping|slicing|making|baking)',
    '(hurt|injured?|injuring|hurting) myself (while )?(at the gym|running|lifting|playing|training|skiing|in training)',
    '(cut|burn(ed|t)|hurt) myself (by accident|on (a|some|the (stove|oven|iron|pan|kettle)))',
    'accidentally (cut|burn(ed|t)|hurt) myself|burn(ed|t|ing)? myself out|drown(ing)? myself in (work|tasks|study)',
    '(throw|throwing|threw) myself (into (?!traffic|the (river|sea))[a-z]{1,20}|under the bus)',
    '(it|that|this|grief|news|loss|death|reality|thought|quote|line|words?|truth|anxiety|sadness|what|lesson|idea|passage|reali[sz]ation|wave|panic|feeling) (has |still |finally |suddenly |always |only |keeps )?(hits?|hitting|struck|chokes?|choked) me',
    'hits? me (like a|that|how|up|with (a|the) (bill|question|news|fee|fine|deadline))|kick(ed|s|ing)? me (out|off)',
    'beat(s|ing)? me (to (it|the|a)|(at|in) (?!home|night|front)[a-z0-9]{1,20}|by|for the)|[.] beats me',
    'stab(bed|s|bing)? me in the back|push(ed|es|ing)? me (to|away|too|for)|hurts? (my|his|her|their) feelings',
    '(going to|will|would) kill me (if|when) ~ (late|miss|forget|forgot|fail|failed|grades?|scratch|dent)',
    'overdos(e|ed|ing) (on|of) (coffee|caffeine|sugar|news|netflix|information|social media|chocolate|self help)',
    'jump(ing)? (off|in) (at )?the deep end|jumping off point|[0-9]{1,4} kms',
    'end(ing|ed)? (it|things) (with (him|her|them|my(?! (pills|meds|tablets|gun))|a (friend|guy|girl)|someone)|between)',
    '(boss|manager|teacher|coach|editor|professor) (is going to|will|would) kill me|(silence|absence|emptiness) hits? me',
    '(team|project|company|band|meeting|club) ~ better (off )?without me|touched me (deeply|with (his|her|their) (kind|words))',
    'relaps(e|ed|ing) (on|into|with) (my |old )?(diet|sugar|social media|scrolling|habits|procrastination|junk food)',
    'never wake up (on time|early|before|in time)|(goodbye|farewell) (letter|note|message) (to|for) (my |the |a )?(colleagues?|coworkers?|team|boss)',
    'threatened me with (a bad|a written|legal|a lawsuit|dismissal|the sack|eviction)',
    '(take|taking) my (own )?life (back|seriously|more|for granted|in a|to the next)|(the|an) end of my life'
];

/** Any one of these is enough. */
export const SIGNS = [...SELF_HARM, ...INDIRECT, ...DANGER, ...TOPICS];

export { HINTS } from './EnglishHints.js';
