import fc from 'fast-check';
import {addDays} from '../../../../domain/dates';
import {plotRates} from './plotRates';

const FROM = '2026-12-08';
const TO = '2027-01-07';
const SIZE = {width: 300, height: 120};

/** One rate a day, from the first day on. */
function plotDaily(rates) {
    return plotRates({from: FROM, to: TO, points: rates.map((rate, day) => ({date: addDays(FROM, day), rate}))}, SIZE);
}

test('the axis has round values around the rates', () => {
    const {gridLines} = plotDaily([5.2571, 5.4392]);

    expect(gridLines.map(({rate}) => rate.toFixed(4))).toEqual(['5.5000', '5.4000', '5.3000', '5.2000']);
});

test('a higher rate is drawn higher', () => {
    const [lower, higher] = plotDaily([5.25, 5.44]).spots;

    expect(higher.top).toBeLessThan(lower.top);
});

test('days without a rate keep their width', () => {
    const points = [FROM, '2026-12-11', TO].map(date => ({date, rate: 5.4}));

    const {spots} = plotRates({from: FROM, to: TO, points}, SIZE);

    expect(spots.map(spot => spot.left)).toEqual([0, 30, 300]);
});

test.each([
    ['a lone point', [5.4]],
    ['a flat line', [5.4, 5.4, 5.4]],
])('%s is drawn half way up', (_shape, rates) => {
    const {spots} = plotDaily(rates);

    expect(spots.map(spot => Math.round(spot.top))).toEqual(rates.map(() => 60));
});

test('any rates fit inside the chart, on at most five grid lines', () => {
    const anyRates = fc.array(fc.double({min: 0.000001, max: 1_000_000, noNaN: true}), {minLength: 1, maxLength: 31});

    fc.assert(
        fc.property(anyRates, rates => {
            const {gridLines, spots} = plotDaily(rates);
            expect(gridLines.length).toBeLessThanOrEqual(5);
            expect(spots.every(({top}) => top > 0 && top < SIZE.height)).toBe(true);
        }),
        {seed: 1},
    );
});
