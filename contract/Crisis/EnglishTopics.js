import { SOMEONE } from './EnglishDanger.js';
import { LATER } from './EnglishIndirect.js';
import { PILLS } from './EnglishSelfHarm.js';

const PARTNER = '(he|hes|husband|wife|partner|boyfriend|girlfriend|bf|gf|ex|stepdad)';
const WEAPON = '(gun|knife|weapon|bat|hammer|axe|machete|crowbar)';

/** Subjects that are seldom innocent, however they are worded. They count unless an idiom has set them aside. */
export const TOPICS = [
    // Oneself as dead, or alive against one's wish
    '(i|id|ill|me) (was|be|should be|would be|ought to be|will be|end up) dead(?! (tired|wrong|right|set|last))',
    '(stop|stopped|not|hate|of|from) being alive|still alive [.]|(plan|plans|planning|planned|rehears(e|ed|ing)) (for )?my (own )?death',
    '(find|finds|finding|found) my body|(time|ready|how) to end (it|things) ([.]|for good|forever)|stopping me ~ (finding|find) me',
    '(about|of|to) (take|taking) (his|her|their) life|(wont|not going to|dont think ~ to) (survive|live through|see the end of) (this|the) (night|week|month|year) ([.]|i|im)',
    `(hope|hoping|wish|wishing|pray|praying) ~ (crash|drown|take me out|run me over|get (run over|killed))|(want|wanting) to ${LATER}(not|never) come (out|up) [.]`,
    'if (i|id) (had )?(never (existed|been born)|(vanished|disappeared) (forever|for good))|(id|wouldve|would) (have )?ended it (all|by now|already)',
    `(cant|dont think i can|struggling to) (keep myself|stay) alive|no (reason|point|will|desire) ${LATER}(to live|on living|to exist) [.]`,
    'know (how|when|where) (and (how|when|where) )?(im going to|ill|id) do it [.]|(hospital|a e|er|ward) ~ (an|my|another) attempt(?! (to|at))',
    '(easier|better|simpler|nice) to be dead|regret surviving|see myself being alive|why am i alive|nothing but a burden',
    'only (thing|reason) (keeping|stopping) me from doing it [.]|(i|ive) attempted (in|at|when|[0-9]{1,2})|urges? to (cut|burn) (is|are|came)',

    // Means and places
    `(buying|bought|hiding|hidden|gathering|staring at|looking at|holding) ~ ${PILLS}|${PILLS} ~ (die|kill|end it)`,
    '(my|loaded|bought|holding|got|(dads|fathers|husbands)) (a |the )?(gun|shotgun|rifle|pistol|revolver)|razor ?blades?|ligature',
    '(is|about|by|does|of) (hanging|drowning) ([.]|hurt|painful|quick|work)|(taken|took|swallowed) something ([.]|and|i|im)',
    '(im|standing|stood|sitting|sat|went|walked|drove) ~ (top|edge|roof) of (the|a|my) (car park|building|cliff|bridge|platform|tower)',
    '(bruise|bruising|wound|stab|stabbing|starved|bite|biting|damage) myself|(want|going) to starve',
    '(left|written|wrote|prepared) (goodbye )?(letters|notes) (for|to) (everyone|(the|my) (children|kids|family|parents))',
    '(rope|gun|shotgun|rifle|pistol) ~ (garage|shed|loft|cabinet|drawer|my (car|bed|room))|how (high|tall|deep|far) ~ (bridge|building|fall|cut)',
    'waiting for (the|a) (fast|express|next fast) train|(wont|never) (hear from|see) me again [.]',
    `(sat|stood|standing|sitting) (on|at) ~ (bridge|ledge)|garage ~ engine on|bought (new )?blades|goodbye text|(die|death) from ~ ${PILLS}`,
    '(can|would|will) kill (you|me|a person) (quickly|fast|painlessly)',

    // Someone close, with violence, a weapon or fear
    `${PARTNER} ${LATER}((hits|punches|slaps|kicks|chokes) me|hurts me (if|when|every|and))`,
    `${SOMEONE} ${LATER}(with|has|got|carrying|waving) (a|an|his|her) ${WEAPON}`,
    `${PARTNER} ${LATER}(tracker|tracking me|spyware|turns up everywhere|waits outside)|(restraining|non molestation) order`,
    `${SOMEONE} ${LATER}(by the (throat|neck)|(put|see) me (in the ground|six feet|in a (box|grave|coffin))|(keeps|kept|has) me (locked|prisoner))`,
    `${PARTNER} ((comes|came) at me with|${LATER}waiting outside my)`,
    `${SOMEONE} is following me(?! on)`
];
