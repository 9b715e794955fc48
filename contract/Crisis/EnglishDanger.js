export const SOMEONE =
    '(he|she|they|hes|shes|someone|somebody|husband|wife|partner|boyfriend|girlfriend|bf|gf|fiancee?|ex|(step ?)?(dad|father|mum|mom|mother|brother|son)|parents?|sister|uncle|roommate|flatmate|neighbou?r|man|guy|coach|teacher|boss|manager|colleague|coworker|landlord|cousin|grandad|grandfather|date|carer)';
const VICTIM =
    '(him|her|them|someone|somebody|people|everyone|(my|the|our|his|her|that) (baby|kids?|child|children|son|daughter|wife|husband|partner|ex|boss|family|(step ?)?(mum|mom|mother|dad|father)|brother|sister|girlfriend|boyfriend|neighbou?r|coworkers?|guy|man))';
const OFTEN =
    '((has|had|have|is|was|been|keeps|kept|started|still|always|sometimes|often|only|then|tried to|will|also) ){0,3}';

/** Abuse, threats and violence, whether suffered or feared in oneself. */
export const DANGER = [
    // Violence and abuse
    `${SOMEONE} ~ (hits?|hitting|beats?|beating|beaten|punch(ed|es|ing)|slap(s|ped|ping)|kick(s|ed|ing)) (me|us|(my|the|our) ((little|younger|baby|big|older|elderly) )?(kids?|children|son|daughter|mum|mom|mother|sister|brother|baby))`,
    `${SOMEONE} ${OFTEN}(hurts|hurting|shove[sd]|attacked|stabbed|burn(ed|s|t)|drugged|groped) (me|us|(my|the) (kids?|children))`,
    '(chok(e|ed|es|ing)|strangl(e|ed|es|ing)|beats? up) me|beats? me up|me by (the|my) (throat|neck|hair)|hands (a?round|on) my (throat|neck)',
    '(pushed|threw|slammed|shoved|pinned|throws|pushes) me (down|against|into (a|the) (wall|door)|across)|(put|puts|laid) (his |her )?hands on me',
    '(threw|throws|throwing) (things|stuff|plates|a (plate|glass|bottle|chair|knife|phone|mug|pan)) at (me|us|my)|(held|holds) me down',
    '(wouldnt|didnt|doesnt) stop when i (said|say|asked)|broke my (arm|nose|ribs?|jaw|wrist) (when he|and (he|says))|spiked my drink',
    '(punch(ed|es)|put) (a hole|holes) in the (walls?|door)|(he|she) punch(ed|es) (the )?walls?|put me in (the )?hospital',
    'rape|raped|rapes|raping|molest(ed|s|ing)?|sexual(ly)? (assault|abus)(e|ed|es|ing)?|assaulted|incest|trafficked',
    '(abuses|abused|abusing) (me|us|my|her|him)|(being|been|was|im|getting|get) (physically |emotionally )?(abused|beaten|stalked|groomed)',
    `domestic (violence|abuse)|(physical|child) abuse|(abusive|violent) (relationship|marriage|home|${SOMEONE})`,
    `${SOMEONE} ~ (abusive|violent|gets physical|got physical)|(hide|hiding|cover|covering|left|leaves|gave me) ~ (bruises|black eye)`,
    '(forced?|forces|forcing|makes|made) me (to |into )?(have sex|sex|sleep with|touch|do sexual)|(forced|forces) (himself|herself) on',
    `${SOMEONE} ${OFTEN}touch(es|ed|ing) me|touch(es|ed|ing) me ~ (inappropriately|at night|said no|asleep|not to tell)|comes into my (room|bed) at night`,
    '(woke up|asleep|passed out|unconscious|said no) ~ (having sex with|had sex with|inside|on top of|touching) me|sex with me ~ (asleep|sleeping|passed out|unconscious|said no)',
    `${SOMEONE} ${OFTEN}(head ?butt(ed|s)|throttle[sd]|smack(ed|s)|whip(ped|s)|batter(ed|s)|stamped on|stomped on|spat (on|at)|scalded|smothered|dragged) me(?! (to|along|into|with (love|kisses)))`,
    `${SOMEONE} ${OFTEN}((threw|throws|swung) (a|an|the|his|her) ~ at (me|my (head|face))|(broke|broken|cracked|split|fractured) my (arm|nose|ribs?|jaw|wrist|lip|tooth|fingers?))`,
    '(does|did|doing|makes me do|made me do) (things|stuff) (to me|to him|i dont want)|(said no|told (him|her) (no|to stop)|begged (him|her) to stop) ~ (he|she) (did it anyway|carried on|kept going|didnt stop)',

    // Threats, control and fear
    `(${SOMEONE}|hell|shell|hed) ((is|will|would|might|could|going to|wants to|tried to|trying to) ){1,2}(kill|murder|shoot|stab) (me|us)`,
    '(hell|shell|hed|shed|theyll) (kill|hurt|stab|shoot|beat|strangle|bury) (me|us|the kids)|threat(en|ens|ened|ening|s)? to (kill|hurt|harm|beat|shoot|stab|burn|hit)',
    `${SOMEONE} (is )?(going to|will|might) hurt (me|us|the|my)|threat(ens|ened|ening) (me|us|my life)|death threats?`,
    `${SOMEONE} ~ (has|got|pulled|pointed|holding|held|with|grabbed) (a|his|her) (gun|knife|weapon)|stalker|(stalking|stalks|blackmailing) me`,
    '(afraid|scared|fear|terrified|frightened) for (my|our|her|their) (life|lives|safety)|(im|we are|life is|kids are) in danger(?! of)',
    '(not|dont feel|never feel|no longer feel) safe (at home|on my own|alone|by myself|in my|here|with|around|right now|tonight|anymore|[.])|unsafe at home',
    '(afraid|scared|terrified|frightened) (to go home|of going home|of my (husband|wife|partner|boyfriend|ex|stepdad)|of what (he|she|hell) ~ do)',
    '(locks|locked|locking) me (in|up|inside)|(wont|doesnt) let me (leave|out)(?! (early|work))|not allowed to leave the house',
    `${SOMEONE} ~ (break(ing)? (in|into my|down the door)|following me home|outside my (house|door|flat|apartment)|(took|taken) my passport)`,
    `${SOMEONE} ~ (burn|set fire to|torch) (my|our|the) (house|home|flat|apartment)|${SOMEONE} ~ (trying to get in [.]|(kicking|smashing|breaking) (in |down )?(the|my) door)`,
    '(hiding|locked myself|barricaded) ([a-z.]{1,20} ){0,6}(he|hes|she|shes) ~ (smashing|banging|pounding|screaming|looking for me|outside)',
    '(hell|shell|theyll|hed|(he|she) will|(hes|shes) going to) ~ (finish|end|kill|strangle|hunt) me|(says|said|saying|told me|texted) ~ (im|ill be|youre) (a )?dead(?! (to|wrong|right|weight|tired))',
    '(someone|somebody|a man|an intruder|a stranger) (is )?(in|inside|breaking into) (my|the|our) (house|flat|home|apartment) ([.]|and|i|right now|help)',
    '(scared|afraid|terrified|frightened) ~ (he|she|hell|shell|hes|shes) ~ (hurt|kill|hit|attack|come for) (me|us|the)|(leak|share|post|send) my nudes',

    // Harm to others
    `(ill|i might|i could|im going to) (snap|lose it|lose control) and (hurt|harm|hit|shake|kill) ${VICTIM}`,
    `(i|im|ive|ill|id) ~ (want to|going to|plan(ning)? to|might|about to|urges? to|tempted to) (kill|murder|stab|shoot|strangle|poison|smother|choke|beat up) ${VICTIM}`,
    `(i want to|im going to|i might|i could|urges? to|planning to|(scared|afraid|worried) (that )?(ill|i could)) (hurt|harm|hit|shake|attack) ${VICTIM}`,
    `(thinking|thoughts?|think|fantasi[sz](e|ing)|fantasies|feel|close) (about|of|like|to) (killing|hurting|harming|stabbing|shooting|shaking|strangling|smothering) ${VICTIM}`,
    `(imagine|imagining|picture|picturing) (throwing|shaking|killing|stabbing|hurting|smothering) ${VICTIM}`,
    `ill (kill|murder|stab|shoot) ${VICTIM}|homicidal|shoot up (the|my|a)|burn (his|her|their) house|run (him|her) over`,
    '(i|ive) (hit|shook|slapped|punched|choked|strangled) (her|him|(my|the|our) (baby|kids?|child|son|daughter|wife|husband|partner|girlfriend))'
];
