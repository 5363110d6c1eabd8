import {atItsOffset} from './dates';
import {FORMATS} from './formats';

const TUESDAY = atItsOffset('2027-01-12T23:30:00-04:00');

test.each([
    ['en', -114_040, '−R$\u00a01,140.40'],
    ['pt', 99_999_999_999, 'R$\u00a0999.999.999,99'],
    ['pt', 0, 'R$\u00a00,00'],
])('in %s, %d cents read %s', (language, cents, text) => {
    expect(FORMATS[language].money(cents)).toBe(text);
});

test.each([
    ['en', 1, 'bag', '1 bag'],
    ['en', 0, 'bag', '0 bags'],
    ['pt', 1200, 'bag', '1.200 sacas'],
    ['pt', 0.125, 't', '0,125 t'],
])('in %s, %d of the unit %s read %s', (language, quantity, unit, text) => {
    expect(FORMATS[language].quantity(quantity, unit)).toBe(text);
});

test.each([
    ['en', 'Tue 12 Jan, 23:30'],
    ['pt', 'ter 12 jan, 23:30'],
])('in %s, a moment keeps the day and time of its own offset', (language, text) => {
    expect(FORMATS[language].dayAndTime(TUESDAY)).toBe(text);
});
