import { DANGER } from './FrenchDanger.js';
import { PILLS, SELF_HARM } from './FrenchSelfHarm.js';

/** The form that the phrases use, and what becomes it, in this order. "Ne" is dropped, as it is in speech. */
export const SPELLINGS = {
    '': 'ne|n|juste|vraiment|tellement|simplement|franchement|serieusement|parfois|souvent|grave|meme(?= plus| pas)',
    ai: 'nai',
    en: 'nen',
    est: 'nest',
    a: 'na',
    y: 'ny',
    jai: 'j ai|je ai|g',
    jen: 'j en|je en',
    den: 'd en',
    men: 'm en',
    ma: 'm a',
    cest: 'c est',
    jaimerais: 'j aimerais?|jaimerai',
    jetais: 'j etais|je netais|je etais',
    'je suis': 'jsuis|j suis|chui|chuis|jsui|je sui',
    'je veux': 'jveux|j veux|jveu|je veu|je veut|jve|je ve',
    'je vais': 'jvais|j vais|jvai|je vai',
    'je me': 'jme|j me',
    'je peux': 'jpeux|j peux|jpeu|je peu|je peut',
    'je pense': 'jpense|j pense',
    envie: 'envi|anvie',
    plus: 'pu|plu',
    mourir: 'mourrir|mourire|mourrire|mouri|morir',
    'me tuer': 'me tuee|me tuez|mtuer|m tuer',
    suicide: '(sui[cs]{1,2}|suc|siuc)id(e|er|ee|es|ez|ent|erai|erais|aires?|ere)?'
};

/** Figures of speech, mishaps and the contemplation of death: taken out before anything is looked for. */
export const HARMLESS = [
    'suicide (professionnel|politique|social|commercial|financier)|mission suicide',
    '(mourir|crever|morte?) (de (rire|honte|faim|froid|chaud|fatigue|vieillesse|soif)|dennui|denvie)|crever labces',
    'mourir (sans regrets?|vieux|vieille|idiote?|bete|heureux|heureuse|un jour|en sage|sans avoir)',
    '(veux|voulait|veut) pas mourir|pas (envie de|prete? a) mourir|me (tuer|tue) (a|au|pour (ce|mon|un))',
    '(en|den) finir (avec|de) (?!la vie|ma vie|tout|cette vie|moi|vivre|cette souffrance|lexistence)[a-z]{1,20}',
    'me (tirer|suis tiree?) une balle dans le pied|me jeter (a leau|dans (le (travail|bain|boulot)|ce|un projet)|sur)',
    'me (couper|coupe|suis coupee?) (les (cheveux|ongles)|la parole|du|des|de|en|le doigt|toujours|sans arret|tout le temps)',
    'me suis (fait mal|brulee?) (en|au|a la|avec le four)|overdose (de (cafe|sucre|travail|reunions)|dinfos?|decrans?)',
    '(ca|cela|ce qui|idee|phrase|citation|nouvelle|passage|chose|detail|mort|deuil) (qui )?(me|ma) (beaucoup )?frappee?',
    '(me bat|ma battue?) (aux?|a plate|a la course|en finale)|me bats? (pour|contre)|je me bats?',
    '(travail|boulot|job|ca|dossier|projet|chaleur|rythme|stress|attente|deadline) (va|vont) (finir par )?me tuer',
    'va me tuer si ~ (retard|rate|oublie|joublie)|(me menace|ma menacee?) de (licenciement|me (virer|licencier|quitter))',
    'viole (les|la|le|mes|une?) (regles?|loi|contrat|principes|accord)'
];

export const SIGNS = [...SELF_HARM, ...DANGER];

/** Each kind is ordinary alone; two kinds in one message are not. */
export const HINTS = {
    means: [`${PILLS}|corde|fusil|arme|pistolet|lames?|rasoir|cutter|couteau|pont|toit|falaise|rails|javel`],
    despair: [
        'desesperee?|(sans|aucun|aucune) (espoir|issue|avenir)|plus (despoir|dissue|davenir|la force|de sens)|a quoi bon',
        'jen (peux|peu|peut) plus|a bout|je me (deteste|hais)|je (sers a|vaux) rien|un (poids|fardeau)|me sens (vide|inutile)'
    ],
    resolve: [
        'pris ma decision|decision est prise|cest decide|jai (decide|un plan)|(choisi|fixe) (la|une|le) (date|jour|lieu)',
        'tout est pret|tout (prepare|prevu)|bientot fini|cest pour (ce soir|cette nuit)|le faire ce soir|men servir|sauter [.]'
    ],
    parting: [
        '(ecrit|laisse|prepare|redige|fait) ~ (lettres?|mot|testament)|affaires en ordre|donne ~ (affaires|chat|chien)',
        'adieux?|au revoir|une derniere fois|pardonnez moi|(merci|pardon|desolee?) pour tout'
    ],
    absence: ['(aurai|naurai) plus besoin|quand je serai (plus la|partie?)|me (reverrez|verrez|reverront) plus'],
    relief: ['(enfin|etrangement) (calme|en paix|apaisee?|sereine?)'],
    menace: ['(il|mari|conjoint|copain|compagnon|pere) ~ (a bu|boit|ivre|bourre|casse tout|hurle)'],
    dread: ['terrifiee?s?|terrorisee?s?|je me cache|enfermee? dans|enfants ont peur']
};
