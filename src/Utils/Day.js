// A day is a local calendar date written YYYY-MM-DD. Arithmetic on days never meets a time zone.
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { DAY } from 'Constants/Time';

/** The local date of a moment. */
export const dayOf = (moment) => lightFormat(moment, 'yyyy-MM-dd');

/** The local time of a moment, as HH:mm. */
export const timeOf = (moment) => lightFormat(moment, 'HH:mm');

/** Days since 1970-01-01. */
export const dayNumber = (day) => Date.parse(day) / DAY;

export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

export const shiftDay = (day, count) => new Date((dayNumber(day) + count) * DAY).toISOString().slice(0, 10);

/** The moment at which the local clock shows `time` (HH:mm) on a day. */
export const momentOn = (day, time = '12:00') => parseISO(`${day}T${time}`);
