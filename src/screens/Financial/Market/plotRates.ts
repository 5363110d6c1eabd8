import type {RatePoint} from '../../../../domain/exchangeRates';

/** A flat line or a lone point still gets an axis, this share of its value tall. */
const SMALLEST_SPAN = 0.01;
const STEPS_PER_SPAN = 3;
const ROUND_STEPS = [1, 2, 5];

/** At least one point, between the two dates. */
export interface RateHistory {
    from: string;
    to: string;
    points: RatePoint[];
}

export interface Plot {
    /** Highest first. Each runs through the middle of an equal band of the height, where its label stands. */
    gridLines: Array<{rate: number; top: number}>;
    spots: Array<{left: number; top: number}>;
}

export function plotRates({from, to, points}: RateHistory, size: {width: number; height: number}): Plot {
    const ticks = ticksAround(points.map(point => point.rate));
    const band = size.height / ticks.length;
    const topOf = (rate: number): number =>
        band / 2 + shareOfWay(rate, Math.max(...ticks), Math.min(...ticks)) * (size.height - band);
    const leftOf = (date: string): number =>
        shareOfWay(Date.parse(date), Date.parse(from), Date.parse(to)) * size.width;

    return {
        gridLines: ticks.map(rate => ({rate, top: topOf(rate)})),
        spots: points.map(({date, rate}) => ({left: leftOf(date), top: topOf(rate)})),
    };
}

function shareOfWay(value: number, start: number, end: number): number {
    return (value - start) / (end - start);
}

/** A few evenly spaced round values that enclose the rates, highest first. */
function ticksAround(rates: number[]): number[] {
    const lowest = Math.min(...rates);
    const highest = Math.max(...rates);
    const span = Math.max(highest - lowest, highest * SMALLEST_SPAN);
    const middle = (lowest + highest) / 2;
    const step = roundStepFrom(span / STEPS_PER_SPAN);
    const bottom = Math.floor((middle - span / 2) / step);
    const top = Math.ceil((middle + span / 2) / step);
    return Array.from({length: top - bottom + 1}, (_, index) => (top - index) * step);
}

function roundStepFrom(least: number): number {
    const powerOfTen = 10 ** Math.floor(Math.log10(least));
    return powerOfTen * (ROUND_STEPS.find(step => step * powerOfTen >= least) ?? 10);
}
