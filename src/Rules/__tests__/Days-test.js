import fc from 'fast-check';

import { courseDay, unlockDay } from 'Rules/Academy';
import { birthDateFault, weeksLived, weekSpan } from 'Rules/Life';
import { reminderSchedule } from 'Rules/Reminders';
import { streakOf } from 'Rules/Streak';
import { dayOf, momentOn, shiftDay } from 'Utils/Day';

const ZONES = [
    'UTC',
    'America/New_York',
    'Europe/London',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago'
];

const moments = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2036, 0) });
const holds = (...property) => fc.assert(fc.property(...property), { seed: 449, numRuns: 60 });

describe.each(ZONES)('in %s', (timeZone) => {
    const wall = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    beforeEach(() => {
        global.setTimeZone(timeZone);
    });

    test('a day is the date on the wall', () => {
        holds(moments, (moment) => expect(dayOf(moment)).toBe(wall.format(moment).slice(0, 10)));
    });

    test('the streak agrees with counting day by day, at any hour', () => {
        const visits = fc.array(
            fc.tuple(fc.constantFrom(0, 1, 1, 1, 2, 5), fc.constantFrom('00:00', '02:30', '23:59')),
            { minLength: 1, maxLength: 60, size: 'max' }
        );
        holds(moments, visits, (start, history) => {
            let [day, current, best] = [dayOf(start), 0, 0];
            const days = history.map(([gap, time]) => {
                day = shiftDay(day, gap);
                current = gap > 1 ? 1 : Math.max(1, current + gap);
                best = Math.max(best, current);
                return dayOf(momentOn(day, time));
            });
            expect([0, 1, 2].map((later) => streakOf(days, shiftDay(day, later)))).toMatchObject([
                { current, best },
                { current, best },
                { current: 0, best }
            ]);
        });
    });

    test('a lesson opens at the first minute of its date', () => {
        holds(moments, fc.integer({ min: 2, max: 365 }), (start, lesson) => {
            const midnight = momentOn(unlockDay(dayOf(start), lesson), '00:00').getTime();
            expect([midnight - 1, midnight].map((moment) => courseDay(dayOf(start), dayOf(moment)))).toEqual([
                lesson - 1,
                lesson
            ]);
        });
    });

    test('reminders are in the future, one a day, at the chosen time on the wall', () => {
        holds(moments, fc.constantFrom('07:15', '21:00'), (now, time) => {
            const schedule = reminderSchedule(time, now, []);
            expect(new Set(schedule.map(({ day }) => day)).size).toBeGreaterThanOrEqual(29);
            expect(schedule.filter(({ day, at }) => at <= now || wall.format(at) !== `${day} ${time}`)).toEqual([]);
        });
    });

    test('today lies in the current week of life', () => {
        holds(moments, fc.nat(40000), (now, age) => {
            const [today, born] = [dayOf(now), shiftDay(dayOf(now), -age)];
            const { from, to } = weekSpan(born, weeksLived(born, today));
            expect([from, today, to].sort()).toEqual([from, today, to]);
        });
    });
});

test('weeks lived are whole weeks', () => {
    expect(weeksLived('1987-06-15', '2027-05-15')).toBe(2082);
});

test.each([
    [null, '2027-01-07', 'missing'],
    ['2027-01-07', '2027-01-07', null],
    ['2027-01-08', '2027-01-07', 'future'],
    ['1917-01-07', '2027-01-07', null],
    ['1917-01-06', '2027-01-07', 'tooOld'],
    ['1918-03-01', '2028-02-29', null]
])('born %s, on %s, the fault is %s', (birthDate, today, fault) => {
    expect(birthDateFault(birthDate, today)).toBe(fault);
});
