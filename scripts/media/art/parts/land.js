import { along, polygon, roughen, skyline, times, tuples } from './geometry.js';
import { WIDTH, clip, place, shape } from './svg.js';

function ground(points, paint, depth) {
    const top = Math.min(...points.map(([, y]) => y));
    return shape(polygon([...points, [WIDTH, WIDTH], [0, WIDTH]]), paint, { span: [top, top + depth] });
}

/** Rolling ground through evenly spaced heights; a gradient paint runs `depth` down from its top. */
export const hill = (heights, paint, depth = 200) => ground(skyline(heights), paint, depth);

/** A rocky range through evenly spaced heights. */
export function ridge(heights, paint, depth = 200) {
    const corners = times(heights.length, (i, share) => [share * WIDTH, heights[i]]);
    return ground(roughen(corners, 0.11), paint, depth);
}

/** A rock mass with the outline 'x,y x,y …', and lit faces drawn the same way. */
export function crag(outline, paint, light, ...faces) {
    const rocky = (corners) => polygon(roughen(tuples(corners), 0.09, 2));
    return [
        shape(rocky(outline), paint),
        clip(
            rocky(outline),
            faces.map((face) => shape(rocky(face), light))
        )
    ];
}

/** A peak with a lit left face and a shaded right one; a negative `reach` swaps them. */
export function mountain(x, top, reach, height, light, shade, snow) {
    const rocky = (corners, amount) =>
        roughen(
            tuples(corners).map(([across, down]) => [x + across * reach, top + down * height]),
            amount,
            2
        );
    const outline = polygon(rocky('-1,1 -0.52,0.5 -0.36,0.42 0,0 0.24,0.27 0.4,0.34 1,1', 0.08));
    const dark = polygon(rocky('0,-0.1 0,0 -0.05,0.22 0.09,0.42 -0.02,0.64 0.2,1.1 1.4,1.1 1,-0.1', 0.1));
    const cap = polygon(
        rocky('-0.6,0.3 -0.26,0.4 -0.15,0.27 -0.08,0.42 0.06,0.3 0.2,0.44 0.24,0.3 0.6,0.3 0,-0.4', 0.1)
    );
    return [
        shape(outline, light),
        clip(outline, [
            shape(dark, shade, { span: [top, top + height] }),
            snow && [shape(cap, snow[0]), clip(cap, shape(dark, snow[1]))]
        ])
    ];
}

/** A rounded stone, 100 units wide at scale 1, with light on its top. */
export function boulder(x, y, scale, colour, light) {
    const outline = 'M-50,0Q-52,-18 -36,-36Q-28,-46 -8,-48Q14,-50 28,-38Q48,-20 50,0Q0,8 -50,0Z';
    const top = shape('M-44,-26Q-20,-36 2,-30Q24,-24 36,-6L60,-10V-60H-50Z', light);
    return place(x, y, scale, [shape(outline, colour), clip(outline, top)]);
}

/** A road or river through 'x,y,halfWidth …', seen in perspective. */
export function ribbon(course, paint) {
    const centres = times(90, (_, share) => along(tuples(course), share));
    const bank = (side) => centres.map(([x, y, half]) => [x + side * half, y]);
    return shape(polygon([...bank(-1), ...bank(1).reverse()]), paint);
}

/** Rows of a field that meet at the point x, y, kept inside the ground under `heights`. */
export const furrows = (heights, x, y, paint, gap = 260) =>
    clip(
        polygon([...skyline(heights), [WIDTH, WIDTH], [0, WIDTH]]),
        times(31, (i) => shape(`M${x},${y}L${x + (i - 15.25) * gap},${y + 320}h${gap / 2}Z`, paint))
    );
