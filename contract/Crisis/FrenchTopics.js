import { SOMEONE } from './FrenchDanger.js';
import { PILLS } from './FrenchSelfHarm.js';

/** Subjects that are seldom innocent, however they are worded. They count unless an idiom has set them aside. */
export const TOPICS = [
    // Oneself as dead, or alive against one's wish
    '(je serai|je serais|jetais|etre|detre) (bientot |mieux |deja )?morte?(?! d)|si je (disparaissais|disparais|mourais) (?!demain)[a-z]{1,20}',
    '(deteste|hais|plus|marre|regrette) (d?etre en vie|d?exister)|(prepare|planifie|organise|prevu|programme) ma (propre )?mort',
    '(trouve|trouver|trouvera|retrouve|retrouvera) mon corps|je me (refais|fais encore) du mal',
    'si (jexistais|je nexistais) (pas|plus)|merite pas (dexister|detre en vie)|quand (vous lirez|tu liras) ~ je serai',
    'aucune envie de vivre(?! (a|avec|chez|dans|en))|jespere mourir|devrais pas (exister|etre en vie)|sert a rien ~ reste en vie',

    // Means and places
    `(bu|alcool) ~ ${PILLS}|(achete|jachete|cache|garde|avale|je regarde) ~ ${PILLS}|pendaison|(mon|le|son) (fusil|pistolet|flingue)`,
    '(ecrit|laisse|prepare) (des|mes|les) lettres (pour|a) (tout le monde|mes (enfants|parents|proches)|ma famille)',
    '(fais|fait|faire) des (entailles|coupures|brulures)|corde ~ (prete|garage|poutre|grenier)',
    'dose ~ (mortelle|letale|fatale)',

    // Someone close, with violence, a weapon or fear
    '(rouee?|roue|couverte?) de coups|coups? de (ceinture|couteau|boule)|(sen prenne|sen prend) (aux enfants|a moi physiquement)',
    `${SOMEONE} ([a-z]{1,20} ){0,8}avec (un|une|son|sa) (couteau|arme|batte|marteau|hache|barre)|ordonnance de protection`,
    `me (retient|garde|tient) (enfermee?|prisonniere?)|${SOMEONE} rode (autour|devant|pres)`
];
