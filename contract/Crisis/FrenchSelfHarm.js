export const PILLS =
    '(cachets|comprimes|medicaments|medocs?|somniferes|pilules|dolipranes?|paracetamol|d?anxiolytiques|d?antidepresseurs|xanax|lexomil|d?insuline)';
const WANT =
    '(veux|veut|voudrais|voudrait|voulais|voulait|vouloir|jaimerais|aimerais|envie (de|d)|prefere|prefererais|souhaite|decide de|merite de|prete? a|hate de|besoin de|essaye de|tente de|quune envie)';
const GONE = '(plus la|pas la|morte?|mourais|mourrais|meurs|disparaissais|disparais|nexistais (pas|plus))';

/** Suicide and self-harm, said outright or sideways. */
export const SELF_HARM = [
    // Said outright
    'suicide|(une|ma|derniere) ts|(fait|faire|refaire) une tentative(?! d)|depuis ma (derniere )?tentative',
    '(me|se) (tuer|pendre|flinguer|buter|supprimer|defenestrer|zigouiller)|je me (tue|pends|flingue|bute)|mempoisonner',
    '(me|se) (foutre|fous|foute) en (lair|l air)|(me|se) donner la mort|(moter|menlever|m oter|m enlever|senlever) la vie',
    '(fin|un terme) a (mes jours|ses jours|ma vie|mon existence|tout|mes souffrances)|(en|den) finir|(passer|passage) a (lacte|l acte)',
    `${WANT} (bien |tant |trop |que |pouvoir )?(mourir|crever|canner|etre morte?|me noyer|plus exister|plus etre la|cesser dexister)`,
    `${WANT} (pouvoir )?disparaitre|(disparaitre|partir|men aller|dormir|mendormir) (pour toujours|a jamais|pour leternite)`,
    'disparaitre (pour de bon|definitivement)|quitter (ce monde|cette vie|cette terre)|(laissez|laisse) moi (mourir|crever)',
    '(mort|mourir) ~ (soulagement|delivrance|seule (solution|issue)|plus simple)|je (pense|songe) a mourir|je devrais (mourir|crever)',
    'idees (noires|sombres)|pensees (noires|morbides)|(jamais|pas) (etre nee?|naitre|du naitre|avoir existe)|si seulement ~ (morte?|mourir)',

    // Not wanting to live or to wake
    '(plus|pas|perdu) (envie|lenvie|la force|le gout|le courage|gout) (de vivre|dexister|detre la|detre en vie|a la vie|de continuer ([.]|a vivre|comme))',
    '(veux|veut|peux) plus (vivre(?! (avec|a|chez|dans (cet|le regard|le passe)|en))|exister|etre la|etre en vie|continuer ([.]|a vivre|comme))|merite pas de vivre',
    '(plus|jamais) (jamais )?me reveiller|(et|jaimerais|voudrais|jespere|de|prefererais) pas me reveiller|me (reveille|reveillais|reveiller) (plus )?jamais',
    '(aucune|plus de|pas de|plus aucune) raisons? de (vivre|continuer|rester en vie)|(a quoi bon|pourquoi continuer a|sert a rien de|linteret de) vivre',
    'vie (en )?vaut (pas|plus) (la peine|le coup|detre)|vie a plus (aucun|de) sens|(marre|assez|fatiguee?|lasse?) (de vivre|de la vie|dexister)(?! (a|avec|chez|dans|en|de))',
    '(veux|voudrais|jaimerais|envie|faut) que (tout|tout ca|la douleur|la souffrance|ma vie) (sarrete|s arrete|cesse|finisse)',
    'vois (plus|pas) (dautre )?(dissue|issue)|vois (plus )?aucune issue|a quoi bon continuer [.]',
    '(si seulement|pourvu que|jaimerais|voudrais|jespere) ~ (pas|plus|jamais) me reveiller(?! (a|en|si|aussi|tot|trop|la nuit))',
    '(a quoi bon|pourquoi|sert a rien de|a quoi ca sert de) (continuer (a|de) vivre|rester en vie|vivre [.])',

    // Being a burden
    '(mieux|plus heureux|plus heureuse|plus simple) ~ sans moi|mieux morte?|(manquerais?|manquerait) a personne',
    `(mieux|soulagee?s?|personne|plus (simple|heureux|heureuses?|tranquilles?)) ~ si (je|jetais) ${GONE}|si (je|jetais) ${GONE} ~ (personne|mieux|soulagee?s?)`,
    '(suis|detre) (un|quun|qu un) (fardeau|poids|boulet)|personne me regrettera(it)?|debarrassee?s? de moi|plus a me supporter',

    // Plans and means
    'overdose|surdose|dose (mortelle|letale|fatale)|noeud coulant|mourir (sans (douleur|souffrir)|ce soir|cette nuit|vite)',
    `(avale|avaler|pris|prendre) (tous|toute|toutes|trop|plein|une boite|la boite|[1-9][0-9]) ~ ${PILLS}|(avale|avaler|pris) toute la (boite|plaquette)`,
    `(combien|assez|stocke|accumule|jaccumule|stock|reserve|compte) ~ ${PILLS}|${PILLS} ~ (de cote|devant moi|dun coup)`,
    '(sauter|saute|me jeter|me jette|me balancer) (du|dun|de|par|sous|dans|devant) ~ (pont|toit|fenetre|balcon|train|metro|rer|vide|falaise|immeuble|etage|seine|camion|voiture|bus)',
    '(achete|prepare|jai|accroche) (une|la) corde|me (tirer|mettre) une balle|je suis (sur (le|un) (pont|toit|rebord)|au bord du (vide|quai|toit))',
    '(foncer|voiture|me planter|volant) (dans|contre) un (arbre|platane|mur|camion)',

    // Goodbyes
    '(lettres?|mots?|messages?) (dadieux?|d adieux?)|(fait|faire|fais) mes adieux|adieu (a tous|tout le monde)|[.] adieu|mon dernier message',
    '(bientot|demain|soir) je serai plus la|je serai (bientot plus la|plus la (demain|tres longtemps|longtemps|dans|pour)|plus de ce monde)',
    `(donne|distribue|donner) toutes mes affaires|cest ma derniere nuit|(${WANT}|vais) (aller |bientot )?(le|la) rejoindre ([.]|la haut|au ciel|bientot|ce soir [.])`,

    // Self-harm and relapse
    'scarifi(e|ee|er|cations?)|m?auto ?mutil(e|ee|er|ations?)|me (suis )?mutil(e|ee|er)|me scarif|rechute|rechuter|replonge',
    '(me faire|je me fais|me suis fait|me refaire|se fait|se faire) du mal|(envie de|veux|besoin de) me faire mal|me fais mal (expres|pour)',
    '(envie de|recommence a|besoin de|veux|marreter de|arreter de) me (couper|bruler|frapper|tailler)|je me (suis (encore )?)?(re)?(coupe|brule|taillade|frappe)e?',
    '(ouvrir|mouvrir|couper|tailler|trancher|taillader|ouvert|coupe|taille) les (veines|poignets|bras|cuisses)|jusquau sang|me (fais|faire) vomir',
    '(faire|fasse) une (grosse )?(betise|connerie) ([.]|ce soir|cette nuit)|peur de (faire une (betise|connerie)|ce que je (pourrais|vais) (me )?faire)',
    'commettre lirreparable|voix (qui )?me (disent|dit) de'
];
