import { AREAS_OF_PEOPLE } from './pictures/areasOfPeople.js';
import { AREAS_OF_SELF } from './pictures/areasOfSelf.js';
import { glyph, icon } from './pictures/brand.js';
import { HERALD_OF_NATURE } from './pictures/heraldOfNature.js';
import { HERALD_OF_PEOPLE } from './pictures/heraldOfPeople.js';
import { LAND_COVERS, REST_COVERS } from './pictures/landCovers.js';
import { LOFI_DAY_COVERS } from './pictures/lofiDayCovers.js';
import { LOFI_NIGHT_COVERS } from './pictures/lofiNightCovers.js';
import { RANKS } from './pictures/ranks.js';
import { SCENES, welcome } from './pictures/scenes.js';
import { WATER_COVERS } from './pictures/waterCovers.js';

const jpeg = (width, height, maxBytes) => ({ extension: 'jpg', width, height, maxBytes });
const png = (size, transparent) => ({ extension: 'png', width: size, height: size, transparent });
const BANNER = jpeg(1026, 330, 21900);

/** Every set of pictures: its folder, its file format, and a drawing function for each id. */
export const SETS = [
    { folder: 'res/art/areas', format: BANNER, pictures: { ...AREAS_OF_PEOPLE, ...AREAS_OF_SELF } },
    { folder: 'res/art/ranks', format: png(288, true), pictures: RANKS },
    { folder: 'res/art/scenes', format: jpeg(1026, 720, 60000), pictures: { welcome } },
    { folder: 'res/art/scenes', format: BANNER, pictures: SCENES },
    { folder: 'res/art/brand', format: png(1024, false), pictures: { icon } },
    { folder: 'res/art/brand', format: png(512, true), pictures: { glyph } },
    {
        folder: 'content/media/covers',
        format: jpeg(720, 720, 26500),
        pictures: { ...WATER_COVERS, ...LAND_COVERS, ...LOFI_DAY_COVERS, ...LOFI_NIGHT_COVERS, ...REST_COVERS }
    },
    {
        folder: 'content/media/herald',
        format: jpeg(900, 450, 19900),
        pictures: { ...HERALD_OF_NATURE, ...HERALD_OF_PEOPLE }
    }
];
