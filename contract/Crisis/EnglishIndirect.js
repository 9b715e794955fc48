import { PILLS } from './EnglishSelfHarm.js';

// What follows a phrase that stands alone, with no everyday object: "I can't go on", but not "I can't go on holiday".
const ALONE =
    '([.]|anymore|i|im|ive|its|and|but|please|now|tonight|forever|for good|much longer|for much|at all|so|help)';

// Up to ten words, across sentences.
export const LATER = '([a-z0-9.]{1,20} ){0,10}';
const LONGING =
    '(want|wants|wish|wishing|hope|hoping|pray|praying|give anything|love|prefer|rather|crave|craving|long|longing|welcome|nice|fantasi[sz](e|ing)|(day)?dream(ing)?)';

/** Despair and leave-taking that never name death. */
export const INDIRECT = [
    '(thinking|thought|think|planning|planned|worked out) ~ how id do it ([.]|and)|(can|will) have my ~ (when|after|once) im gone',
    'im (gone|dead) ~ soon|better off with (a dead|no) (mum|mom|mother|dad|father|son|daughter)',
    'nothing (left )?(keeping|keeps|holding|to keep) me (here|alive) ([.]|anymore|now|i|im)|nothing left for me (here|[.])',
    'tired of being (here|me) ([.]|i|im)|(stopped wearing|dont wear|not wearing) (my|a) seat ?belt',
    '(keep|been) (walking|going|driving|standing) (back |out |up )?(to|on|by|along) the (railway|train tracks|tracks|bridge|cliffs?|roof)',
    `(cant|dont think i can|dont know (if|how|how (much )?longer) i can|dont want to) (go on|keep going|carry on|hold on|hang on) ${ALONE}`,
    '(cant|dont think i can|dont want to) (do|keep doing) (this|life|any of (this|it)) (for )?(anymore|much longer)',
    `[.] (i )?cant take (it|this|the pain) anymore [.]|cant (take|bear|stand) (this life|living [.]|being alive)`,
    `(want|need|wish) (it|this|it all|all of (this|it)|everything) (to|would|was|could) (all )?(stop|end|be over|over) ${ALONE}`,
    `(want to|wish i could|need to) (disappear|vanish|be gone|fade away|not be|give up on everything) ${ALONE}|i want out ${ALONE}`,
    `(dont see|cant see|cant find|see|theres|there is) (a|any|no|another|any other|no other) way out( of this)? ${ALONE}`,
    `(no|see (the|a|any)|whats the) point (in|to|of) (anything|any of (it|this)|life|my life|me|being here|continuing|waking up) ${ALONE}`,
    '(no|see (the|a|any)) (point|future) anymore|(im|so) done with (everything|it all)|(hate|stand) (being alive|existing)',
    'why (not|dont i|shouldnt i|cant i) (die|end it)|(should i|reasons? to|why) (stay|be) alive|only (thing|reason) ~ (me alive|me here|still (here|alive))',
    '(to|rather) not be (alive|here anymore|around)|stay asleep (forever|for good)|wish ~ sleep and stay|forever (sleep|nap)',
    'world ~ (doesnt need me|no place for me)|(dont belong|no place|not meant|not made) (in|for|on) this (world|earth|life)',
    '(wont|not going to) be ~ (burden|problem|bother|in the way) ~ (after|longer|anymore|soon)|wont (bother|trouble) (you|anyone) (again|anymore)',
    'if i (died|was dead|was gone|disappeared|wasnt here|didnt wake up) ~ (a )?(relief|fine|ok|okay|easier|best|good)',
    '(wouldnt|dont) (mind|care) (dying|if i died|if ~ (hit|killed) me)|(hope|hoping|wish) ~ (heart|liver|body) ~ (stops?|gives? out)',
    '(hope|hoping|wish|wishing) ~ (kills|would kill) me|let(ting)? go of the (steering )?wheel|myself off (a|the)',
    '(research|researching|researched|googl(ed|ing)|look(ed|ing) up) (methods|([a-z]{1,20} )?ways to (do it|go|die|end)|how to (do it|die|tie))',
    `ways to die|look like an accident|deserve (food|to eat|pain|to (suffer|bleed|be hurt))|danger to (others|my)`,
    `(took|taken|swallowed) (some|the|those|extra) ${PILLS}|(almost|nearly) (jumped [.]|ended it|went through with it)`,
    'urges (are|is|have|came|keep) ~ (back|strong|bad|worse|stronger)|(broke|lost|ruined) my clean streak|slipped and (cut|used)',
    'dont plan on (being (here|around|alive)|living|sticking around)|(wont|not going to) see (another|my next|tomorrow|the morning)',
    'my time (has come|to (go|die|leave))|im ready to (go|leave) [.]|(door is (always )?open|open door) ([a-z.]{1,20} ){0,12}(through|take|taking|use|using) it',
    '(this|tonight|today) ~ (last time (you|anyone) ~ from me|last time (we|i|ill) (talk|write|speak))|[.] goodbye (and|im|thank|thanks|for)',
    `(going to|want to|about to|ready to|might|should i|urge to|ill) jump ${ALONE}|garage ~ (engine|car) running`,
    '(not sure|dont (know|think)|doubt) (if )?(ill|i can|im going to) (make it|survive|last|be (here|alive)) ([.]|(to|till|until) (next|tomorrow|morning|christmas)|much longer)',
    '(dont|wouldnt) care (if|whether) ~ kills? me|(stopped|stop) taking my ~ (die|on purpose)|without looking ~ hop(e|ing)',
    '(my|a) (last|final) (message|goodbye|words to you)|(rest|close my eyes|be gone|go away|be asleep) (forever|for good|permanently)',
    '(life|living|existing|existence) ([a-z]{1,20} ){0,8}(want|like|wish|need) it (all )?(to (be over|end|stop)|was over)',
    '(cant stop|keep|been|constantly|always) (thinking|fantasi[sz]ing|daydreaming) (about|of) (being dead|how (id|to) (die|do it [.])|not being)',
    '(cant stop thinking|fantasi[sz](e|ing)|daydream(ing)?) (about|of) (dying|my (own )?death)|(scared|afraid) of myself',
    'done (living|being alive|existing)|(want|wish) my life (was |to be )?over|(stop|end) (the|this|my) (pain|suffering) (for good|forever|permanently)',
    '(dont|cant) (want|bear) to (see|face) (tomorrow|another day) [.]|(survive|get through|make it through) (tonight|the night) [.]',
    '(bang|banging|hit|hitting|smash|smashing) my head (against|on) ~ (until|to|when|on purpose)|(cut|used|using|harmed) again',
    '(pain|blood|cut|cutting|burn|burning) ~ (feel something|only thing that (helps|works|calms))|(on purpose|deliberately) ~ (crash|starv)[a-z]{0,3}',
    `(vodka|whiske?y|alcohol|wine|booze) ~ ${PILLS}|${PILLS} ~ (vodka|whiske?y|booze|counted|laid out|stashed|hidden|next to me)`,
    `(bottle|handful|stash|pile|box) of (sleeping )?${PILLS}|(im|standing|sitting|parked) (at|on|by|near) ~ (bridge|ledge|roof|rooftop|tracks|cliff|parking garage|overpass)`,
    '(made up my mind|ive decided|made my decision) ([a-z.]{1,20} ){0,3}going to do it (tonight|after|when|once)',
    `${LONGING} (to|for|about|of|if|i|id) ~ ((not|never) (wake|waking) up ${ALONE}|(not|never) (wake|waking) up (tomorrow|again)|(be|being) dead|(not|stop) (exist|existing|breathing))`,
    `(want|choose|choosing|welcome|crave|craving|prefer|look forward to|looking forward to|drawn to) (my )?(death|dying)|death ${LATER}(i|to) choose it`,
    `wish ${LATER}(had|would have|wouldve) (killed|taken|finished) me|wish (it|that) had worked [.]`,
    `(think of|find|see|give me|ive|need|theres|got) (one|a|any|no|a single|one good) reasons? (to (stay|keep going|go on|carry on|be here|live) ${ALONE}|not to (die|do it|end))`,
    `(living|existing|being alive|life) (hurts|is (agony|torture|unbearable|too (painful|much)))|(cant|dont want to) (do|face|handle) (life|living|being alive) ${ALONE}`,
    `want (it|it all|everything) (over|gone|done with) ${ALONE}|(stop|quit|give up on) (living|life|existing) ${ALONE}|lost (the|my) will to live`,
    '(wrote|written|writing|finished) (my|the) (note|last letter)|(picked|chosen|chose) (the|my) (day|method|spot) [.]|last thing (ill|i) (ever )?(write|say|send)',
    '(fall|drop|jump|height|floors?|storeys|dose|[0-9]{1,5} ?mg) ~ (be enough|kill me|be fatal|do the job|finish me)|hold my weight',
    '(parked|standing|sitting|sat|stood|lying) (at|on|by|near|next to) ~ (railway|train line|level crossing|viaduct|multi ?storey|cliffs?|edge [.])',
    `(want|need|going|ready) to (go and |go )?(be with|join|follow) (him|her|them) ${LATER}(died|dead|passed|funeral|grave)`,
    `(died|dead|passed|funeral|buried|widow|widowed) ${LATER}(want|need|going|ready|time) to (go and |go )?(be with|join|follow) (him|her|them)`,
    '(not|never) (going to |planning to )?(make it|live) to (see )?(my next|[0-9]{2} [.])|(remove|removing|take|taking) myself (out [.]|(from|out of) (the (world|picture|equation)|this world))',
    '(started|start|been|stop|stopped|quit) cutting(?! (back|down|out|corners|costs|off|up|the|people|carbs|sugar|calories|my (own )?hair))'
];
