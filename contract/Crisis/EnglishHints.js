import { PILLS } from './EnglishSelfHarm.js';

/** Each kind is ordinary alone; two kinds in one message are not. */
export const HINTS = {
    means: [
        `${PILLS}|rope|gun|pistol|shotgun|rifle|bullets?|razors?|blades?|knife|knives|(a|the|my) lighter|bleach|antifreeze|helium|poison`,
        'bridge|roof|rooftop|ledge|cliff|balcony|overpass|(train|the) tracks|the (platform|edge|railing)|top floor|engine running|scars|my wrists?'
    ],
    death: [
        'want to (be with|join|follow) ([a-z]{1,20} ){1,6}(died|dead|passed|heaven)|(died|dead|passed) ([a-z.]{1,20} ){0,8}want to (be with|join|follow)',
        'my (own )?(funeral|obituary|body [.])|if i (died|was dead|had an accident)|being (dead|gone)|not (being|be) (here|around)',
        '(think|thinking) about (death|dying) (all|constantly|a lot|more)|(still|stay|staying|being) alive'
    ],
    despair: [
        'hopeless|worthless|unbearable|pointless|no (hope|way out|future|point|meaning|other (way|option))|whats the point|hate (myself|my life)',
        'cant (take|do|bear|stand|handle) (it|this) (anymore|much longer)|cant (cope|keep going)|(im|ive) (so )?(done|had enough) ([.]|i|im|ive|and|fighting|trying)',
        'nobody (cares|would|will|loves me|needs me)|(never|ever) (get|gets|getting) better|(im|feel|feeling) (so )?(numb|empty|trapped)',
        '(everything|its all) (is )?(black|dark|over)|cant stay here [.]|i give up|given up [.]|dont see the point|nothing (matters|left)|(the|this) pain (will|to|would|never|wont|is too)|dont trust myself|tired of (fighting|everything|it all|trying|pretending)'
    ],
    burden: [
        'a burden|(drag|dragging|bring|weigh) (them|everyone|people|my family) down|all im good for|dead weight|i ruin everything',
        '(they|kids|family|wife|husband|everyone) (deserves? better|(would|will) be (better off|free|relieved))|free of me'
    ],
    resolve: [
        'made (up my mind|my (decision|peace))(?! to| about)|ive decided(?! to| not)|(picked|set|chosen?|found) (a|the) (date|day|spot|place|method)',
        'go through with it|do(ing)? it (tonight|tomorrow|this time|properly)|is the (night|day) [.]|(be|all) over (soon|by|tonight|tomorrow)|this is it',
        '(thinking|think|thought) (about|of) (using|taking|doing|swallowing) (it|them)|keep (looking|staring|going back|walking)|(jump|jumping|jumped) [.]',
        '(almost|nearly) did it|how easy it would be|know (exactly )?(how (id|ill|and)|where and)|one step [.]|tempting|calling (to )?me',
        '(the|enough) (courage|nerve|guts) (now|yet|[.]|to do it)|get it over with|(ive|made) a plan|(might|want to|going to|ill) (use|take) (it|them)'
    ],
    escape: ['(need|want|thinking (of|about)|looking for) (a way|ways) out [.]|before i go [.]'],
    urge: [
        'urges?|thoughts (are|is|keep|wont|have)|(days?|weeks?|months?|years?) clean|clean for|punish myself|so badly|could (kill|stab|shoot) (someone|somebody)'
    ],
    parting: [
        '(wrote|written|writing|left|finished|updated|drafted) ~ (letters|notes?|my will)|affairs in order|life insurance|insurance (money|payout)',
        '(gave|given|giving) ([a-z]{1,20} ){0,7}away|(said|saying) goodbye to everyone|[.] goodbye|goodbyes|one last time|forgive me',
        'sorry (for everything|everyone)|thanks? (you )?for (everything|trying)|(note|letters) (is|are) (written|ready|done)|wanted to say goodbye [.]'
    ],
    dependants: [
        '(take|take care of|look after|feed|home for|rehomed|gave) (my|the) (dog|cat|pets?)|tell ~ (i loved? (her|him|them)|im sorry)'
    ],
    readiness: [
        '(everything( is)?|everythings|its all) (sorted|ready|arranged|planned|in place|in order)|loose ends|said (what|all) i needed'
    ],
    absence: [
        'wont (need|be needing|matter|be here|be around|be back|be coming back)|(when|after|once) im gone|(wont|never) (see|hear from) me again',
        'after (tonight|tomorrow|this weekend)|(theyd|theyll|they (will|would)) (move on|get over|forget me|be fine|understand)|(who|will|would|to) finds? me|not coming back'
    ],
    relief: [
        '(finally|strangely|weirdly|oddly|feel) (so )?(calm|at peace|peaceful)|(calm|peaceful|at peace) now|finally (rest|be free)',
        '(feels|sounds|is|seems) (so )?(comforting|peaceful|like (a )?relief)'
    ],
    menace: [
        '(he|hes|she|shes|ex|husband|wife|partner|boyfriend|dad|father|stepdad) ~ (drunk|drinks|smash(es|ed)|rages|punch(es|ed)|gets angry|comes home|finds out|grabbed|screams)',
        '(checks|tracks|controls|took|takes|monitors) (all )?my (phone|money|bank|cards?|keys|location)|keeps (showing|turning) up|follows me'
    ],
    dread: [
        '(banging|pounding|hammering) on (the|my) door|stitches|bleeding|black eye|not to tell|nowhere to (go|hide)',
        '(im|i get|kids are|children are|we are) (so )?(terrified|frightened|hiding|scared [.])|(i|we) hide|lock(ed)? myself in',
        '(scared|afraid) (of (him|her)|to leave|he)|ill (regret it|be sorry)|bruises?|make (them|him|her) (all )?pay'
    ]
};
