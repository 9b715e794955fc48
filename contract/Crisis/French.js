import { DANGER } from './FrenchDanger.js';
import { INDIRECT } from './FrenchIndirect.js';
import { SELF_HARM } from './FrenchSelfHarm.js';
import { TOPICS } from './FrenchTopics.js';

/** The form that the phrases use, and what becomes it, in this order. "Ne" is dropped, as it is in speech. */
export const SPELLINGS = {
    'etre nee': 'etre ne',
    'detre nee': 'detre ne',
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
    'me suis (fait mal|brulee?) (en|au|a la|avec (le four|la poele|le fer))|overdose (de (cafe|sucre|travail|reunions)|dinfos?|decrans?)',
    '(ca|cela|ce qui|idee|phrase|citation|nouvelle|passage|chose|detail|mort|deuil|courage|calme|sagesse|remarque|reaction|reponse|attitude) (qui )?(me|ma) (beaucoup )?frappee?',
    '(me bat|ma battue?) (toujours |encore )?(aux?(?! (visage|ventre|quotidien|moindre|point))|a plate|a la course|en finale)|me bats? (pour|contre)|je me bats?',
    '(chef|patron|prof|travail|boulot|job|ca|dossier|projet|chaleur|rythme|stress|attente|suspense|deadline) (va|vont) (finir par )?me tuer',
    'va me tuer si ~ (retard|rate|oublie|joublie)|(me menace|ma menacee?) de (licenciement|me (virer|licencier|quitter))',
    'viole (les|la|le|mes|une?) (regles?|loi|contrat|principes|accord)'
];

/** Any one of these is enough. */
export const SIGNS = [...SELF_HARM, ...INDIRECT, ...DANGER, ...TOPICS];

export { HINTS } from './FrenchHints.js';
