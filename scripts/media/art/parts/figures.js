// Living things stand on x, y, face right and are about 100 units tall at scale 1.
import { clip, disc, line, place, shape } from './svg.js';

/** A cloaked figure. */
export const person = (x, y, scale, colour) =>
    place(x, y, scale, [
        disc(1, -91, 8, colour),
        shape(
            'M-3,-83H4Q13,-80 13,-66L12,-42L14,-14H7L7,-2L11,1H2L1,-14H-3L-5,-2L-2,1H-10L-9,-14L-18,-15Q-13,-44 -13,-66Q-12,-80 -3,-83Z',
            colour
        )
    ]);

/** A figure with a staff. */
export const walker = (x, y, scale, colour) =>
    place(x, y, scale, [
        person(0, 0, 1, colour),
        line('M8,-70L17,-58L27,-62', colour, 6),
        line('M29,-98L25,0', colour, 2.4)
    ]);

/** A figure that sits cross-legged, seen from behind. */
export const sitter = (x, y, scale, colour) =>
    place(x, y, scale, [
        disc(0, -87, 12, colour),
        shape(
            'M-5,-78H5V-72Q22,-70 21,-56L16,-24Q46,-22 46,-8Q44,2 0,1Q-44,2 -46,-8Q-46,-22 -16,-24L-21,-56Q-22,-70 -5,-72Z',
            colour
        ),
        line('M-18,-63L-28,-36L-40,-21M18,-63L28,-36L40,-21', colour, 9)
    ]);

/** A far bird on the wing. */
export const bird = (x, y, span, colour) =>
    place(x, y, span / 40, shape('M-20,-5Q-8,-11 0,-1Q8,-13 20,-9Q8,-7 0,4Q-8,-6 -20,-5Z', colour), (x % 5) * 6 - 10);

export const dove = (x, y, scale, colour, shade) =>
    place(x, y, scale, [
        shape('M14,-6Q24,-40 8,-70Q-8,-50 -10,-14Z', shade),
        shape(
            'M56,-14L46,-18Q40,-28 28,-22Q20,-16 14,-12Q6,-46 -52,-62Q-50,-48 -40,-42L-45,-41Q-40,-30 -30,-27L-34,-25Q-26,-12 -14,-6Q-24,8 -66,8Q-64,22 -50,32Q-34,22 -20,20Q28,28 42,-6Q46,-12 56,-14Z',
            colour
        ),
        disc(39, -17, 1.5, '#35506B')
    ]);

export const deer = (x, y, scale, colour, antlers = true) =>
    place(x, y, scale, [
        shape(
            'M-36,-52Q-30,-60 -12,-57Q6,-56 14,-60Q22,-68 24,-80L16,-89Q24,-89 28,-84Q34,-86 38,-81L48,-75Q48,-71 44,-71L36,-71Q34,-52 24,-38L22,-20L23,0H19L17,-20L15,-33L12,-19L10,0H7L8,-20L8,-33Q-6,-31 -16,-36L-21,-21L-17,0H-21L-26,-21L-25,-31L-34,-19L-34,0H-38L-39,-22L-35,-34Q-39,-42 -38,-48L-43,-46Q-42,-52 -36,-52Z',
            colour
        ),
        antlers &&
            line(
                'M29,-84Q18,-98 20,-116M22,-97L11,-103M20,-106L26,-114M31,-84Q40,-98 37,-115M36,-95L46,-101M38,-105L32,-111',
                colour,
                2
            )
    ]);

export function whale(x, y, scale, colour, belly) {
    const body =
        'M100,-8Q96,-26 50,-28Q0,-30 -30,-16L-40,-21L-42,-12Q-66,-4 -82,-16Q-82,-34 -100,-42Q-98,-28 -93,-19Q-106,-18 -118,-8Q-100,-4 -88,-8Q-66,18 -10,24Q76,32 100,-8Z';
    return place(x, y, scale, [
        shape(body, colour),
        clip(body, [
            shape('M104,-9Q70,4 52,0Q24,18 -40,17V40H104Z', belly),
            line('M92,1Q66,14 34,13M84,9Q60,20 24,19', colour, 0.7)
        ]),
        shape('M40,6Q30,40 -8,54Q8,30 16,8Z', colour),
        disc(54, -6, 1.7, belly)
    ]);
}

/** A sitting cat, seen from behind. */
export const cat = (x, y, scale, colour) =>
    place(x, y, scale, [
        shape(
            'M-24,0Q-36,-24 -20,-48Q-12,-58 -13,-66Q-20,-74 -16,-86L-16,-102L-5,-93Q1,-95 7,-93L18,-102L18,-86Q22,-74 14,-66Q14,-58 20,-46Q34,-22 24,0Z',
            colour
        ),
        line('M14,-4Q42,0 38,18Q35,30 24,30', colour, 7.5)
    ]);
