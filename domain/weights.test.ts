import fc from 'fast-check';
import {adjustmentOf, discountRate} from './weights';

const SEEDED = {seed: 2027, numRuns: 500};

const load = (netKg, moisturePct, impurityPct) => ({grossKg: netKg + 12000, tareKg: 12000, moisturePct, impurityPct});
const percentUpTo = max => fc.integer({min: 0, max: max * 100}).map(hundredths => hundredths / 100);
const netWeights = fc.integer({min: 0, max: 80000});

test.each([
    [18000, 16, 2, 17280],
    [18010, 16.8, 1.8, 17110],
    [18010, 16, 3.1, 17091],
])('net %i kg at %d%% moisture and %d%% impurity is adjusted to %i kg', (netKg, moisture, impurity, adjusted) => {
    expect(adjustmentOf(load(netKg, moisture, impurity)).adjustedNetKg).toBe(adjusted);
});

test('each discount is given in kilograms', () => {
    expect(adjustmentOf(load(18000, 16, 2)).discountKg).toEqual({moisture: 540, impurity: 180});
});

test('nothing is taken off at the limits', () => {
    expect(adjustmentOf(load(18000, 14, 1)).adjustedNetKg).toBe(18000);
});

test('dry grain does not make up for impurity', () => {
    expect(adjustmentOf(load(18000, 11, 2)).discountKg).toEqual({moisture: 0, impurity: 180});
});

test('discounts never take a load below zero', () => {
    expect(adjustmentOf(load(18000, 90, 40)).adjustedNetKg).toBe(0);
});

test.each(['grossKg', 'tareKg', 'moisturePct', 'impurityPct'])('there is no adjusted weight without %s', missing => {
    expect(adjustmentOf({...load(18000, 16, 2), [missing]: null})).toBeNull();
});

test('a rate is exact where floating point is not', () => {
    expect(discountRate('moisture', 16.8)).toEqual({limitPct: 14, pointsOver: 2.8, pctOfNet: 4.2});
});

test('the discounts add up to net minus adjusted net', () => {
    const addsUp = fc.property(netWeights, percentUpTo(100), percentUpTo(100), (netKg, moisture, impurity) => {
        const {adjustedNetKg, discountKg} = adjustmentOf(load(netKg, moisture, impurity));

        expect(discountKg.moisture + discountKg.impurity).toBe(netKg - adjustedNetKg);
    });

    fc.assert(addsUp, SEEDED);
});

test('each discount is less than a kilogram from what a calculator gives', () => {
    const isClose = fc.property(netWeights, percentUpTo(40), percentUpTo(10), (netKg, moisture, impurity) => {
        const {discountKg} = adjustmentOf(load(netKg, moisture, impurity));

        expect(Math.abs(discountKg.moisture - netKg * Math.max(moisture - 14, 0) * 0.015)).toBeLessThan(1);
        expect(Math.abs(discountKg.impurity - netKg * Math.max(impurity - 1, 0) * 0.01)).toBeLessThan(1);
    });

    fc.assert(isClose, SEEDED);
});
