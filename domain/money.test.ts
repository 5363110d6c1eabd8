import fc from 'fast-check';
import {FORMATS} from './formats';
import {amountCentsSchema, centsAfterEdit} from './money';

const {money} = FORMATS.pt;

test('each typed digit moves the others one place to the left', () => {
    expect(centsAfterEdit(money(123), `${money(123)}4`)).toBe(1234);
});

test('backspace takes the last digit away', () => {
    expect(centsAfterEdit(money(100_050), money(100_050).slice(0, -1))).toBe(10_005);
});

test('a typed decimal mark changes nothing', () => {
    expect(centsAfterEdit(money(123), `${money(123)},`)).toBe(123);
});

test('bare digits that arrive at once are read cents first too', () => {
    expect(centsAfterEdit('', '10000')).toBe(10_000);
});

test.each([
    ['1.000,00', 100_000],
    ['1,000.00', 100_000],
    ['1.000', 100_000],
    ['1 000', 100_000],
    ['R$ 1000', 100_000],
    ['R$ 1.000,5', 100_050],
    ['12.5', 1250],
    ['1.250.000 reais', 125_000_000],
])('a pasted %s is read in reais', (pasted, cents) => {
    expect(centsAfterEdit('', pasted)).toBe(cents);
});

test('an amount pasted after another replaces it', () => {
    expect(centsAfterEdit(money(500), `${money(500)}1.000`)).toBe(100_000);
});

test('an amount pasted over another replaces it', () => {
    expect(centsAfterEdit(money(100), 'R$ 1.000,5')).toBe(100_050);
});

test('a digit past the largest amount is not taken', () => {
    expect(centsAfterEdit(money(99_999_999_999), `${money(99_999_999_999)}9`)).toBe(99_999_999_999);
});

test('any amount that the app shows can be pasted back, in either language', () => {
    const amounts = fc.integer({min: 0, max: 99_999_999_999});

    fc.assert(
        fc.property(amounts, fc.constantFrom(FORMATS.en, FORMATS.pt), (cents, formats) => {
            expect(centsAfterEdit('', formats.money(cents))).toBe(cents);
        }),
        {seed: 1},
    );
});

test.each([0, -1, 10.5, 100_000_000_000])('%d cents is not an amount', cents => {
    expect(amountCentsSchema.safeParse(cents).success).toBe(false);
});
