import { temple } from './buildings.js';
import { each } from './geometry.js';
import { crag } from './land.js';
import { cypress } from './plants.js';
import { mix, place } from './svg.js';

/** The headland with its temple. x, y is where its foot meets the sea; it rises 300 units and runs off to the left. */
export const headland = (x, y, scale, rock, light, marble) =>
    place(x, y, scale, [
        each('-420,-300,120 -452,-298,84 -540,-286,96', cypress, rock),
        temple(-290, -308, 1.5, marble, mix(marble, rock, 0.45)),
        crag(
            '-700,60 -700,-270 -520,-292 -400,-305 -300,-304 -186,-302 -150,-282 -140,-214 -104,-176 -92,-104 -44,-62 0,0 10,60',
            [mix(rock, light, 0.12), rock],
            [light, mix(rock, light, 0.2)],
            '-196,-320 -176,-268 -186,-196 -136,-150 -140,-84 -84,-36 -70,70 60,70 -80,-320'
        ),
        [
            '-270,-290 -232,-200 -244,-130 -170,40 -270,40 -292,-120',
            '-420,-286 -376,-180 -390,-100 -350,40 -440,40 -436,-160'
        ].map((face) => crag(face, [mix(rock, light, 0.34), rock]))
    ]);
