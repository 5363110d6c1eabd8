import {precisionProblem, sumOfQuantities, toThousandths} from './quantities';

test('a quantity that binary fractions cannot hold still gives exact thousandths', () => {
    expect(toThousandths(1.005)).toBe(1005);
});

test('quantities add up exactly', () => {
    expect(sumOfQuantities([0.1, 0.2])).toBe(0.3);
});

test.each(['bag', 'bigBag', 'piece'])('a quantity in %s is a whole number', unit => {
    expect([precisionProblem(2, unit), precisionProblem(2.5, unit)]).toEqual([null, 'notWhole']);
});

test.each(['kg', 't', 'l'])('a quantity in %s takes up to three decimals', unit => {
    expect([precisionProblem(1.005, unit), precisionProblem(1.0005, unit)]).toEqual([null, 'tooManyDecimals']);
});
