import { PILLS } from './FrenchSelfHarm.js';

// What follows a phrase that stands alone: "je vais sauter", but not "je vais sauter le déjeuner".
const ALONE = '([.]|je|jai|jen|et|mais|cest|ce soir|cette nuit|maintenant|comme ca|pour de bon|definitivement)';

/** Despair and leave-taking that never name death. */
export const INDIRECT = [
    `(trouver|trouve|vois|cherche) ~ raisons? de (rester|vivre|continuer) ${ALONE}`,
    '(me (foutre|mettre|coucher)|passer) sous (un|le|une) (train|metro|rer|camion|bus|voiture)',
    `(plus|pas) (linteret de|pourquoi|comment|a|envie de|la force de) continuer ${ALONE}|(vais|envie de|veux) sauter ${ALONE}`,
    'tout arreter (pour de bon|definitivement|pour toujours)|(peux plus|veux plus|marre) de (cette vie|ma vie|vivre [.]|exister)',
    'supporte plus (de vivre [.]|la vie|ma vie|dexister)|(marre|fatiguee?) (dexister|detre en vie)|pourquoi (je vis|je suis encore (la|en vie))',
    '(plus|pas) ma place (dans ce monde|sur (cette )?terre|ici bas)|rien (qui )?me (retient|rattache|raccroche) (ici|a la vie|[.])',
    'si je me reveillais (pas|plus)|(decue?|regrette) (de metre reveillee?|davoir survecu|detre (encore )?(en vie|nee))',
    '(partir|aller|veux|envie de) rejoindre (ma|mon|mes) [a-z]{1,20} (la haut|au ciel|decedee?|morte?)|partir rejoindre (ma|mon) [a-z]{1,20} [.]',
    '(ressorti|repris|rachete|sorti) (ma|mes|la|les|le|une|des) (lames?|cutter)|(passe|passer|ressemble) (pour|a) un accident',
    '(moyen|facon|methode|comment) ~ (de mourir|partir sans (douleur|souffrir))|(jespere|jaimerais) ~ (me renverse|mecrase|coeur sarrete|y rester)',
    'derangerai plus (personne|longtemps)|serai plus un (poids|probleme|fardeau)|derniere fois que (je vous|je te|jecris|je tecris)',
    '(passerai|verrai|tiendrai) pas (la nuit|jusqua demain|demain|mon prochain)|me faire sauter la cervelle|je me (raterai|louperai) pas|je me suis (ratee?|loupee?) [.]',
    `jen (finis|finirai)|(alcool|vodka|whisky) ~ ${PILLS}|${PILLS} ~ (l?alcool|vodka|whisky)|peur de moi [.]|fermer les yeux pour toujours`,
    `(veux|voudrais|jaimerais|faut) que (ca|cela) (sarrete|cesse|finisse) ${ALONE}|(sarrete|cesse|finisse) (pour toujours|a jamais)`,
    'personne ~ (verra|verrait|remarquera|remarquerait|pleurera|pleurerait) ~ (plus la|morte?|ma (mort|disparition))',
    '(vivre|exister|la vie) (me fait|fait|est|est devenue?) (trop )?(souffrir|mal|insupportable|une torture|un calvaire|un supplice)',
    '(apres|depuis|rate|survecu a) (une|ma) tentative(?! d)|(choisi|fixe) (le jour|la methode) [.]|(ecrit|fini) ma (derniere )?lettre [.]',
    '(jattends|souhaite|desire|veux|appelle|choisir|choisis|envie de) la mort|la mort (mattire|me tente)|(reve|parle|envisage|jenvisage) de (mourir|disparaitre)',
    `(aucune|plus de|une seule|une bonne) raison de (rester|tenir|me lever|etre la) ${ALONE}|(arreter|cesser) de vivre ${ALONE}`
];
