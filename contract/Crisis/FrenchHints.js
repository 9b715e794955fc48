import { PILLS } from './FrenchSelfHarm.js';

/** Each kind is ordinary alone; two kinds in one message are not. */
export const HINTS = {
    means: [
        `${PILLS}|corde|fusil|arme|pistolet|lames?|rasoir|cutter|couteau|pont|toit|falaise|balcon|rails|quai|javel`
    ],
    death: ['mon enterrement|si je (mourais|meurs|disparaissais)|(pense|songe) ~ a (la|ma) mort'],
    despair: [
        'desesperee?|(sans|aucun|aucune) (espoir|issue|avenir)|plus (despoir|dissue|davenir|la force|de sens)|a quoi bon',
        '(jen|en) (peux|peu|peut) plus|je me (deteste|hais)|me sens vide|souffre trop'
    ],
    burden: ['je (sers a|vaux) rien|un (poids|fardeau)|me sens inutile|suis de trop|gache la vie'],
    resolve: [
        'pris ma decision|decision est prise|cest decide|jai un plan|(choisi|fixe) (la|une|le) (date|jour|lieu)',
        'cest pour (ce soir|cette nuit)|le faire ce soir|men servir|sauter [.]|jaurais? le courage|failli le faire|serait (si )?facile|je (les |la )?regarde'
    ],
    readiness: ['tout est (pret|regle|en ordre)|tout (prepare|prevu|regle|organise)'],
    parting: [
        '(ecrit|laisse|prepare|redige|fait) ~ (lettres?|mot|testament)|affaires en ordre|(donne|confie) ~ (affaires|chat|chien)',
        'adieux?|au revoir|une derniere fois|pardonnez moi|(merci|pardon|desolee?) pour tout|assurance vie'
    ],
    absence: [
        '(aurai|naurai) plus besoin|je serai (plus la|partie?)|me (reverrez|verrez|reverront) plus',
        'je veux partir [.]|bientot (fini|termine)|tout sera (fini|termine)'
    ],
    relief: ['(enfin|etrangement) (calme|en paix|apaisee?|sereine?)|ca (me soulage|mattire)'],
    menace: [
        '(il|mari|conjoint|copain|compagnon|pere) ~ (a bu|boit|ivre|bourre|casse tout|hurle|senerve)',
        '(surveille|fouille|controle|confisque) (mon|mes|ma|tout)|me suit'
    ],
    dread: [
        'terrifiee?s?|terrorisee?s?|je me cache|enfermee? dans|enfants ont peur|peur (de lui|delle|quil|[.])|des bleus'
    ]
};
