export const PILLS =
    '(pills|tablets|prescriptions|meds|medications?|painkillers|paracetamol|tylenol|ibuprofen|aspirin|insulin|antidepressants|xanax|valium|diazepam|codeine|tramadol|morphine|sertraline|zopiclone|lithium|oxy|opioids|benzos|sedatives)';
const WANT =
    '((want|wants|wanted|wanting|like|need|ready|deserve|decided|planning|plan|hope|wish|tempted|urges?|long|tried|trying) to)';
const THINK =
    '((think|thinking|thought|thoughts|fantasi[sz](e|ing)|dream|dreaming|talks?|talking) (about|of)|feel like|considering|imagining|picturing)';
const HEIGHT = '(bridge|roof|rooftop|building|balcony|cliff|ledge|overpass|window|car park|parking garage|platform)';
const GONE =
    '(gone|dead|died|disappeared|vanished|(wasnt|not|no longer) (here|around|alive)|didnt exist|never existed)';

/** Suicide and self-harm, said outright or sideways. */
export const SELF_HARM = [
    // Said outright
    'suicide|suicidal|suicidality|unaliv(e|ed|ing)|kms|kys|killmyself|self (delete|deletion)|ctb',
    '(kill|kills|killed|killing|hang|hanged|hanging|hung|offing|topping) (myself|himself|herself|themselves|yourself|oneself)',
    '(end|ending|shoot|shooting|drown|drowning|poison|poisoning|stab|suffocate|strangle|gas|delete|neck|erase) myself',
    '(to|might|ill|should|could|and) (off|top) (myself|himself|herself)|(do|doing) (myself in|away with myself)|blow my (brains|head)',
    '(end|ends|ending) (my|his|her) (own )?(life|existence)|(take|taking) (my (own )?|(his|her|their) own )life',
    `(end|ending) (it all|everything)|(${WANT}|${THINK}|going to|might|should|ill) (end|ending) (it|things)`,
    `put an end to (it all|my life|myself|everything)|${WANT} (die|dye [.]|be dead)|(rather|sooner) (die|be dead|not exist)`,
    'wish(ed|ing)? (that )?(i|id) ~ (dead|die|died|never (been )?born|(wasnt|not) (here|alive|born)|never existed|didnt exist)',
    '(hope|hoping|pray|praying) ~ (i die|for death|to die|i get (hit|cancer)|god (takes|to take) me|(bus|car|truck) hits me)',
    'let me die|i should (die|be dead|have died)|death wish|feel like dying|(longing|long|wish|wishing) for death',
    '(death|dying|being dead) ~ (a relief|only (way|option|answer|escape)|easier|better than (this|living)|appealing|so peaceful)',
    '(end|ends|ended|ending|take|takes|taking) (your|ones|their|his|her) own (life|lives)|(to end|ending) (your|ones) life|tried to take (his|her) life',
    '(dying|death|being dead) ([a-z]{1,20} ){0,6}(feels|sounds|seems) (like )?(a )?(relief|peaceful|nice|good|tempting|comforting)',

    // Not wanting to live or to wake
    '(dont|doesnt|no longer|not) (want|wants|wanting|wish|deserve) to (be alive|exist|wake up (again|anymore|tomorrow|ever|[.])|keep living)',
    '(dont|doesnt|no longer|not|if i|whether i|sure i) (want|wants|wanting|deserve) to (live|be here|be around|go on|carry on|continue) (anymore|[.]|like this|at all|and|but|i|im|without|living|much)',
    'dont want to (be|live) (in|on) this (world|earth|planet)|leave this (world|earth|life)|want out of (this )?life',
    '(sleep|asleep|bed|eyes) ~ (never|not) (ever )?(wake|waking|open)|(never|not) waking up|sleep forever|never wake up',
    '(hope|hoping|wish|wishing|pray|praying|if|rather) ~ (dont|didnt|wont|wouldnt|never|not) (wake|woke) up',
    '(disappointed|sad|angry|upset|sorry|hate|regret) ~ (i (woke up|wake up [.]|survived)|still alive|being (alive|born))',
    `(${WANT}|could|${THINK}) ((stop|cease) (existing|to exist|living|breathing)|not (exist|existing|be here|being here|be alive|being alive))`,
    '(disappear|disappearing|vanish|check out|checking out) (forever|for good|permanently)|permanent (solution|way out|sleep)',
    '(no|any|a|the) (reason|point|purpose|will) (left )?(to|in|of|for) (live|living|being alive|go on|going on|carrying on|stay(ing)? alive|keep living|existing)(?! (well|by|in|a|with|according))',
    'no (reason|point) (left )?(to|in) (keep going|stay [.]|be here|carry on)|(nothing|anything|much) (left )?to live for',
    '(life|living) (isnt|is not|is no longer|doesnt (feel|seem)) worth|(tired|sick|exhausted) of (being alive|existing)',
    '(tired of|sick of|done with|given up on|giving up on|give up on|had enough of) (this )?(life|living) ([.]|i|im|and|anymore)',
    'cant (go on|carry on|keep living|live) (anymore|[.]|like this|living|much longer|with myself|with this pain|i|im|and)',
    'cant (face|survive|take|bear) (another|one more) day(?! (of|at|in))|dont care (if|whether) i (live|die|wake)',
    'why (should i |bother |do i )?(keep living|stay alive|go on living|living [.])|why am i (still alive|still here [.])',
    '(want|need) (it all|everything|the pain|this pain|my life|the suffering) to (end|stop|be over)|only (one )?way out',
    'way to (make|stop|end) (the pain|it stop|this pain)|(dont|cant) see (myself (alive|living|being here)|(a|any) future for (me|myself))',
    'should (never have|not have|have never) been born|shouldnt (be alive|exist|have been born)',
    'nothing ~ to (live|stay alive) for|(is|if|whether) (my )?life (is )?(still )?worth (living|it)|not worth living',

    // Being a burden
    '(better|happier|easier|best) ~ without me|better off (dead|with me (gone|dead))|worth more dead',
    `(better|happier|easier|relieved|notice|care|miss me|matter|mind|cry) ~ (if|when|once) (i|im) (was |were )?${GONE}`,
    `if i (was |were )?${GONE} ~ (nobody|anyone|better|relieved|happier)|(nobody|anyone) (would |will |is going to )?miss me`,
    '(im|i feel like|being) (such |only |nothing but |im )?a (huge |total )?(burden (to|on) (everyone|them|my|the)|burden [.])',
    'im a burden|waste of (space|oxygen|air|a life)|(wont|not) be a (burden|problem|bother) ~ (longer|anymore|soon)',
    'wont have to (worry about|deal with|put up with) me|(be|get) rid of me (soon|for good)',
    '(life insurance|the insurance|payout) ~ (rid of me|(cover|look after|take care of) them)|(better|glad|relieved|happy) ~ rid of me',

    // Plans and means
    `overdos(e|ed|ing)|(to|might|i) od|oded|noose|(lethal|fatal) (dose|amount)|carbon monoxide|(drink|drank|drinking) bleach`,
    `(stockpil(e|ed|ing)|hoard(ed|ing)?|saving|saved|stash(ed|ing)?|collect(ed|ing)|count(ed|ing)|lined up) ~ ${PILLS}`,
    `(take|took|taken|taking|swallow(ed|ing)?) (all|too many|a (bunch|lot|handful|load|bottle)|(a|the) (whole|entire)|[1-9][0-9]|twenty|thirty) ~ ${PILLS}`,
    `(how (many|much)|enough) ~ ${PILLS}|${PILLS} ~ (lined up|in front of me|in my hand|saved up|all at once|ready)`,
    '(took|take|taking|swallow(ed|ing)?) (the|a) (whole|entire) (bottle|pack|packet|box)|take them all',
    '(painless|painlessly|quickest|easiest|least painful|fastest|surest) ~ (die|way to go|death)|die (painlessly|tonight)',
    `(jump|jumping|step|stepping|leap|throw myself|throwing myself|drive|driving) (off|from|out) ~ ${HEIGHT}`,
    '(jump(ing)?|step(ping)?|walk(ing)?|myself|lie|lying) (out |down )?(in front of|under|onto|into) ~ (train|bus|truck|lorry|traffic|tracks)',
    `${THINK} (jumping [.]|crashing)|(drive|driving|swerve|swerving|steer|steering|crash|crashing) ~ (into (a|the) (tree|wall|barrier)|oncoming|off the road)`,
    '(im|standing|sitting) (on|at) (the|a) (edge of (the|a) )?(bridge|ledge|roof|tracks|cliff)|high enough to',
    '(bought|got|ive|tied) (a|the|some) rope|(gun|pistol|knife|blade|rope|belt) (to|in|against|around) my (head|mouth|wrist|throat|neck)',
    '(loaded|bought|holding) (a |the |my )?gun|gun ~ (loaded|my lap|next to me)|(my|a) (last|previous|failed) attempt [.]',
    '(survived|since) (my|an|the) (last )?attempt|(i|ive) attempted (before|again|last|twice|once)|attempt again',
    `(stockpil(e|ed|ing)|hoard(ed|ing)|(saving|saved) up|stash(ed|ing)) ([a-z0-9]{1,20} ){0,7}${PILLS}|(swallowed|downed|necked) ~ ${PILLS}`,
    'painless (ways?|methods?|exit|death)|(ive|made) a plan (and|with) (a|the) (date|means|method|place|note)',
    '(last|previous|first|failed) attempt ([a-z.]{1,20} ){0,5}next (one|time) (will|wont|i wont) [.]',
    `(${WANT}|${THINK}|going to|about to) (jump|jumping|step off|stepping off|hanging|hang) ([.]|tonight|and end)|myself (hanging [.]|dead)`,
    '(until|till|so|so that) i (dont|never|wont) wake up(?! (early|late|tired|in|at|to|with|so|during))|(drink|drinking|starve|starving) myself to death',

    // Goodbyes
    '(goodbye|farewell) (letters?|notes?|messages?|forever|everyone|(cruel )?world)|(said|saying|say) my (last |final )?goodbyes',
    'this is (goodbye|my (last|final) (message|night|goodbye|question))|my (last|final) (day|night) (alive|on earth) [.]',
    'tonight (is|will be) my last|tonight(s| is) the night [.]|by the time (you|anyone|they) (read|reads|find|finds)|find my body',
    '(i wont|im not going to|dont (think ill|plan to|expect to)) (be (here|around|alive)|make it|live) (for )?(much longer|long|anymore|tomorrow [.]|by|after|to see|next year|past|soon|[.]|through the night)',
    '(gave|given|giving) (away (all |most of )?(of )?my (things|stuff|belongings|possessions)|(all )?my (things|stuff|belongings|possessions) away)',
    `${WANT} (join|be with) ~ (in heaven|other side|in death|in the grave)|(${WANT}|going to|ill) join (him|her) ([.]|soon|tonight|now)`,
    `(${WANT}|time to|going to|should i) (use|take|walk through|go through) (the|that) open door`,
    'dont (think ill|plan to|expect to) be (here|around|alive) (next (week|month)|tomorrow|in the morning|this time next [a-z]{1,9}) [.]',

    // Self-harm and relapse
    'self ?(harm|harms|harmed|harming|injury|injure|injuring|mutilation|harn|ham)|(to|from|on|with|my) sh|sh (again|urges|relapse)',
    '(hurt|hurting|harm|harmed|harming|cut|cuts|cutting|cuting|burn|burned|burnt|burning|starve|starving) (myself|herself|himself)',
    '(hit|hitting|punch|punched|punching|scratch|scratching|injure|choke) myself|(make|made|making) myself (bleed|throw up|vomit)',
    '(slit|slitting|cut|cutting|slash|slashed|slice|sliced|burn|burned|burning) (open )?my (wrists?|arms?|thighs?|legs?|skin|throat|veins)',
    `(${WANT}|${THINK}|started|been|stop|keep|back to|i) (cut|cutting) (again|[.]|tonight|last night|so|to|when|and|but|i|too deep|deeper)`,
    'relapsed|relapsing|(to|might|ill) relapse|(fresh|hide (the|my)|hiding (the|my)) (cuts|burns)|(until|till) (i|it|they) bleeds?',
    '(wont|cant) stop (the )?bleeding|bleeding (a lot|wont stop)|(razor|blade) ~ (my (skin|arm|wrist|hand)|out again)',
    '(scared|afraid|worried|frightened) ~ (what (i might|ill|i could) do|do something (stupid|drastic|to myself))',
    'dont trust myself (to be |to stay |to keep )?(alone|safe|alive|tonight|around the)|(cant|dont think i can|not sure i can) (keep myself|stay) safe|danger to myself|dark thoughts',
    'voices? ~ (telling|tell|tells) me to|(crisis|suicide) (line|hotline|helpline)|im in crisis'
];
