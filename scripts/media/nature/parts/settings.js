import * as v from 'valibot';

/** The schema of a number from `low` to `high`. */
export const number = (low, high) => v.pipe(v.number(), v.minValue(low), v.maxValue(high));

/** The schema of a whole number from 1 to `most`. */
export const count = (most) => v.pipe(number(1, most), v.integer());

/** The schema of one of an object's keys. */
export const keyOf = (object) => v.picklist(Object.keys(object));
