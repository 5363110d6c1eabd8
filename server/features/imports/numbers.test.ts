import fc from 'fast-check';
import {readScaled} from './numbers';

const THOUSANDTHS = {places: 3, max: 1_000_000_000, signed: true};

test.each([
    ['31,5', 31_500],
    ['96.3', 96_300],
    ['0,500', 500],
    ['0.500', 500],
    [',5', 500],
    ['1234,567', 1_234_567],
    ['1.234,50', 1_234_500],
    ['1,234.50', 1_234_500],
    ['1\u00a0234,5', 1_234_500],
    ['1.000.000', 1_000_000_000],
    ['40,0000', 40_000],
    ['+7', 7000],
    ['R$ -1.234,50', -1_234_500],
    ['-R$ 1.234,50', -1_234_500],
    ['\u22122,5', -2500],
    ['-0,00', 0],
])('%s has one reading: %d thousandths', (text, thousandths) => {
    expect(readScaled(text, THOUSANDTHS)).toBe(thousandths);
});

test.each(['1.000', '12,500', '-1.234'])('%s has two readings and is refused with the way out', text => {
    expect(() => readScaled(text, THOUSANDTHS)).toThrow('decimal=comma or decimal=point');
});

test.each([
    ['1.000', 'comma', 1_000_000],
    ['1.000', 'point', 1000],
    ['12,500', 'comma', 12_500],
    ['12,500', 'point', 12_500_000],
])('%s with a decimal %s is %d thousandths', (text, mark, thousandths) => {
    expect(readScaled(text, THOUSANDTHS, mark)).toBe(thousandths);
});

test('a number that contradicts the named mark is refused', () => {
    expect(() => readScaled('96.3', THOUSANDTHS, 'comma')).toThrow('is not a number with a decimal comma');
});

test.each(['abc', '-', 'R$', '--1', '1-2', '1,2,3', '1.23,4', '1e3', '0x10', 'Infinity', '40 sc'])(
    '%s is not a number',
    text => {
        expect(() => readScaled(text, THOUSANDTHS)).toThrow('is not a number');
    },
);

test('decimals that would be lost are refused, not rounded', () => {
    expect(() => readScaled('0,0005', THOUSANDTHS)).toThrow('has more than 3 decimals');
});

test('a number cannot be negative unless its column says so', () => {
    expect(() => readScaled('-1', {places: 0, max: 100})).toThrow('cannot be negative');
});

test('a number may reach its limit', () => {
    expect(readScaled('100', {places: 2, max: 100})).toBe(10_000);
});

test('a number past its limit is refused', () => {
    expect(() => readScaled('100,01', {places: 2, max: 100})).toThrow('is past the limit of 100');
});

test.each(['pt-BR', 'en-US'])('any amount written as %s currency reads back to the cent', locale => {
    const currency = new Intl.NumberFormat(locale, {style: 'currency', currency: 'BRL'});
    const rules = {places: 2, max: 1e10, signed: true};

    fc.assert(
        fc.property(fc.integer({min: -1e12, max: 1e12}), cents => {
            expect(readScaled(currency.format(cents / 100), rules)).toBe(cents);
        }),
        {seed: 1},
    );
});
