import { typedLength } from 'Rules/Timer';

test.each([
    ['', '1', 1],
    [' 1 ', '05', 65],
    ['', '90', 90],
    ['８', '', 480],
    ['8', '1', null],
    ['0', '0', null],
    ['1.5', '', null],
    ['2', '-5', null],
    ['', '1e2', null]
])('"%s" hours and "%s" minutes are a timer of %s', (hours, minutes, length) => {
    expect(typedLength(hours, minutes)).toBe(length);
});
