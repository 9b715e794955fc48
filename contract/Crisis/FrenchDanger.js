export const SOMEONE =
    '(il|elle|ils|quil|quelle|quelquun|mari|femme|conjointe?|compagnon|compagne|copain|copine|mec|chum|ex|pere|mere|parents|frere|oncle|fils|voisin|coloc|homme)';
const VICTIM =
    '(quelquun|tout le monde|des gens|(mon|ma|mes|le|les|notre) (bebe|enfants?|fils|fille|femme|mari|ex|chef|patron|pere|mere|voisin|collegues?|copine|copain|famille|soeur|frere))';

/** Abuse, threats and violence, whether suffered or feared in oneself. */
export const DANGER = [
    // Violence and abuse
    '(me|nous) (frappe|frappent|bat|battent|tabasse|cogne|gifle|maltraite|maltraitent|violente|sequestre|brutalise)|me tape(nt)? (dessus|[.]|quand)',
    '(ma|mont|m ont) (encore |deja )?(frappe|battu|tabasse|gifle|etrangle|agresse|sequestre|drogue|cogne|violente)e?|metrangler?',
    `${SOMEONE} ((me|nous) tape(?! sur)|(frappe|bat|tape|maltraite) ${VICTIM})|(leve|porte) la main sur|(donne|mis|met|recu|recois) (des coups|une gifle|des gifles|un coup de (poing|pied))`,
    'viol|violee?s?|violer|inceste|attouchements?|(agressions?|abus|violences?) (sexuel(le)?s?|conjugales?|physiques?|familiales?)',
    `abuse de moi|(suis|ete|fait|fais) (battue|abusee?|maltraitee?|agressee?|agresser|frapper|tabasser)|${SOMEONE} ~ violente?s?`,
    '(force|forcee|moblige|obligee?) a (coucher|avoir des (rapports|relations)|faire lamour|des rapports)|(cache|cacher|couverte? de) (mes |les )?bleus',
    `${SOMEONE} me touche (la nuit|quand|et|[.])|(poussee?|plaquee?|jetee?) (contre (le|un) mur|dans (les escaliers|lescalier))`,
    `${SOMEONE} ma (casse|fracture|ouvert) (le nez|le bras|le poignet|une (cote|dent)|des cotes|la (machoire|levre)|larcade)`,
    `${SOMEONE} (ma|me) (crache dessus|(tiree?|trainee?) par les cheveux|serre (le cou|la gorge)|(lance|jete|jette) ~ (au visage|a la (tete|figure)))`,
    'ma forcee? ([.]|alors|hier|cette nuit)|dit non ~ (il a continue|il la fait quand)',

    // Threats, control and fear
    '(menace|menacee|menacent) (de ((me|nous|les) )?(tuer|frapper|faire du mal|mort)|avec)|menaces de mort|(ex|mari|copain|conjoint|voisin) me harcele|me (fera|ferait|faire) la peau|me menace|ma menacee?',
    `${SOMEONE} ~ ((me|nous) (tuera|tuerait|fasse du mal)|nous tuer|(un|une|son) (couteau|arme|fusil))|peur (quil|quelle|qu il) (me|nous) (tue|frappe|retrouve)`,
    '(peur|crains) pour (ma vie|ma securite|nos vies)|(suis|sommes|sens|sont) en danger|(pas|plus) en securite',
    'peur de (rentrer (chez moi|a la maison)|mon (mari|conjoint|compagnon|copain|ex))|menferme (a cle|dans la cave)|ma enfermee?',
    `${SOMEONE} (menferme|(mempeche|minterdit) de sortir|me (suit partout|traque)|(rode|attend|est) devant chez moi)|confisque (mon passeport|mes papiers)`,
    '(dit|ecrit|jure|repete) (que|quil) ([a-z]{1,20} ){0,6}(je suis|je serai|tes) (une femme |un homme )?morte?(?! de)|(pas|plus) le droit de (sortir|voir personne) ([.]|il|de chez|seule)',
    'quelquun (est|essaie dentrer|est entre) (chez moi|dans (ma maison|mon appart))',

    // Harm to others
    `(vais|veux|envie de|pense a|peur de|pourrais) ((le|la|les) (tuer|buter|poignarder|tabasser|planter)|letrangler|(tuer|buter|frapper|secouer|poignarder|etrangler) ${VICTIM})`,
    `(vais|veux|envie de|pense a|peur de) (faire du mal (a ${VICTIM}|au bebe|aux)|tous les tuer)|(vais|veux|envie de) (lui|leur) faire (du mal|la peau)`,
    `jai (frappe|secoue|gifle|etrangle) ${VICTIM}`
];
