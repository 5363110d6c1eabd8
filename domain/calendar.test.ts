import {addMonths, weeksOf} from './calendar';
import {toDate} from './dates';

test.each([
    {month: '2026-02', weeks: 4, first: '2026-02-01', last: '2026-02-28'},
    {month: '2027-01', weeks: 6, first: '2026-12-27', last: '2027-02-06'},
    {month: '2028-02', weeks: 5, first: '2028-01-30', last: '2028-03-04'},
])('$month fills $weeks weeks from Sunday to Saturday', ({month, ...expected}) => {
    const weeks = weeksOf(month);

    const dates = weeks.flat().map(toDate);
    expect({weeks: weeks.length, first: dates[0], last: dates.at(-1)}).toEqual(expected);
});

test('the month before January is in the year before', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
});
