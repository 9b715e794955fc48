// Drawing primitives. Every picture is WIDTH units wide, and every part returns SVG markup or a nested list of it.
// A paint is one colour, or a list of colours that runs from the top of the shape to its bottom.
import { createHash } from 'node:crypto';

export const WIDTH = 1000;

const join = (children) => [children].flat(Infinity).filter(Boolean).join('');
const idOf = (...values) => `i${createHash('sha1').update(JSON.stringify(values)).digest('hex').slice(0, 10)}`;
const stops = (colours) =>
    join(colours.map((colour, i) => `<stop offset="${i / (colours.length - 1)}" stop-color="${colour}"/>`));

/** A whole SVG document of the given size in pixels. */
export const svgDocument = (width, height, children) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="0 0 ${WIDTH} ${(WIDTH * height) / width}">${join(children)}</svg>`;

/** A filled path. `span` pins a gradient between two heights; `holes` cuts out inner subpaths. */
export function shape(path, paint, { span, holes } = {}) {
    const rule = holes ? 'evenodd' : 'nonzero';
    if (!Array.isArray(paint)) {
        return `<path d="${path}" fill="${paint}" fill-rule="${rule}"/>`;
    }
    const id = idOf(paint, span);
    const axis = span ? `gradientUnits="userSpaceOnUse" y1="${span[0]}" y2="${span[1]}"` : 'y2="1"';
    const gradient = `<linearGradient id="${id}" x2="0" ${axis}>${stops(paint)}</linearGradient>`;
    return gradient + shape(path, `url(#${id})`, { holes });
}

/** Path data of a rectangle. */
export const boxPath = (x, y, width, height) => `M${x},${y}h${width}v${height}h${-width}Z`;

/** Path data of an ellipse. */
export const ovalPath = (x, y, rx, ry = rx) =>
    `M${x - rx},${y}a${rx},${ry} 0 1 1 ${2 * rx},0a${rx},${ry} 0 1 1 ${-2 * rx},0Z`;

/** Path data of a round-headed opening, centred on x, that stands on `base`. */
export const archPath = (x, base, width, height) =>
    `M${x - width / 2},${base}v${width / 2 - height}a${width / 2},${width / 2} 0 0 1 ${width},0V${base}Z`;

export const box = (x, y, width, height, paint) => shape(boxPath(x, y, width, height), paint);
export const oval = (x, y, rx, ry, paint) => shape(ovalPath(x, y, rx, ry), paint);
export const disc = (x, y, radius, paint) => oval(x, y, radius, radius, paint);
export const line = (path, colour, width) =>
    `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** Soft light that dies away from a point; `squash` below 1 flattens it. */
export function glow(x, y, radius, colour, strength = 0.6, squash = 1) {
    const id = idOf('glow', colour, strength);
    const falloff = [1, 0.62, 0.33, 0.14, 0.04, 0].map((share) => alpha(colour, share * strength));
    return [
        `<radialGradient id="${id}">${stops(falloff)}</radialGradient>`,
        oval(x, y, radius, radius * squash, `url(#${id})`)
    ];
}

/** Moves a drawing's origin to x, y. A negative scale makes it face the other way. */
export const place = (x, y, scale, children, degrees = 0) =>
    `<g transform="translate(${x} ${y}) scale(${scale} ${Math.abs(scale)}) rotate(${degrees})">${join(children)}</g>`;

export const fade = (opacity, children) => `<g opacity="${opacity}">${join(children)}</g>`;

/** Shows a drawing only inside a path. */
export const clip = (path, children) =>
    `<clipPath id="${idOf(path)}"><path d="${path}"/></clipPath><g clip-path="url(#${idOf(path)})">${join(children)}</g>`;

/** A drawing upside down, below the height y. */
export const mirror = (y, children) =>
    clip(boxPath(0, y, WIDTH, WIDTH), `<g transform="matrix(1 0 0 -1 0 ${2 * y})">${join(children)}</g>`);

const hex = (value) => Math.round(value).toString(16).padStart(2, '0');

/** A #rrggbb colour with an opacity. */
export const alpha = (colour, opacity) => colour.slice(0, 7) + hex(255 * opacity);

/** The #rrggbb colour that lies `share` of the way between two others. */
export function mix(from, to, share) {
    const channel = (colour, at) => parseInt(colour.slice(at, at + 2), 16);
    return `#${[1, 3, 5].map((at) => hex(channel(from, at) * (1 - share) + channel(to, at) * share)).join('')}`;
}
