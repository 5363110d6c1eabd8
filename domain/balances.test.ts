import {bookingProblem} from './balances';

const fortyBagsFree = {isSeed: true, unit: 'bag', remaining: 50, freeToBook: 40};

test.each([
    [1, null],
    [40, null],
    [41, 'exceedsBalance'],
    [0, 'notPositive'],
    [-1, 'notPositive'],
    [1.5, 'notWhole'],
])('with 40 bags free, the problem with booking %d is %s', (quantity, problem) => {
    expect(bookingProblem(quantity, fortyBagsFree)).toBe(problem);
});

test('only seeds can be booked', () => {
    expect(bookingProblem(1, {...fortyBagsFree, isSeed: false})).toBe('notSeed');
});
