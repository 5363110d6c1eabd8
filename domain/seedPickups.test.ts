import {atItsOffset} from './dates';
import {cancelDeadline, driverSchema, isInTimeToChange} from './seedPickups';

const slotStart = atItsOffset('2027-01-12T08:00:00-04:00');
const deadline = '2027-01-11T08:00:00.000-04:00';

test("the deadline is 24 hours before the slot, at the slot's offset", () => {
    expect(cancelDeadline(slotStart).toISO()).toBe(deadline);
});

test('the deadline itself is in time', () => {
    expect(isInTimeToChange(slotStart, Date.parse(deadline))).toBe(true);
});

test('a millisecond after the deadline is too late', () => {
    expect(isInTimeToChange(slotStart, Date.parse(deadline) + 1)).toBe(false);
});

test.each([
    ['abc-1234', 'ABC1234'],
    ['Abc1d23', 'ABC1D23'],
    [' ABC 1D23 ', 'ABC1D23'],
])('the plate "%s" is stored as %s', (typed, stored) => {
    expect(driverSchema.parse({plate: typed}).plate).toBe(stored);
});

test.each(['AB-1234', 'ABC12345', '1BC1234', 'ABC12D3'])('%s is not a plate', plate => {
    expect(driverSchema.safeParse({plate}).error.issues[0].message).toBe('invalidPlate');
});
