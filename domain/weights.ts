import {z} from 'zod';
import {fromThousandths, toThousandths} from './quantities';

/** Each is null until it has been measured. */
export const measurementsSchema = z.object({
    grossKg: z.int().nullable(),
    tareKg: z.int().nullable(),
    moisturePct: z.number().nullable(),
    impurityPct: z.number().nullable(),
});
export type Measurements = z.infer<typeof measurementsSchema>;

/** Each point above the limit takes `pctPerPoint` percent off the net weight. */
const DISCOUNT_RULES = {
    moisture: {limitPct: 14, pctPerPoint: 1.5},
    impurity: {limitPct: 1, pctPerPoint: 1},
};
export type DiscountCause = keyof typeof DISCOUNT_RULES;

interface DiscountRate {
    limitPct: number;
    pointsOver: number;
    pctOfNet: number;
}

interface Adjustment {
    adjustedNetKg: number;
    /** They add up to net − adjusted net. */
    discountKg: Record<DiscountCause, number>;
}

/** Percentages are worked in whole thousandths, which hold any rate from a sample with two decimals exactly. */
const WHOLE_LOAD = toThousandths(100);

export function discountRate(cause: DiscountCause, measuredPct: number): DiscountRate {
    const {limitPct, pctPerPoint} = DISCOUNT_RULES[cause];
    const over = Math.max(toThousandths(measuredPct) - toThousandths(limitPct), 0);
    return {limitPct, pointsOver: fromThousandths(over), pctOfNet: fromThousandths(over * pctPerPoint)};
}

/** Null until the load has been sampled and weighed twice. */
export function adjustmentOf({grossKg, tareKg, moisturePct, impurityPct}: Measurements): Adjustment | null {
    if (grossKg === null || tareKg === null || moisturePct === null || impurityPct === null) {
        return null;
    }
    const netKg = grossKg - tareKg;
    const moistureShare = toThousandths(discountRate('moisture', moisturePct).pctOfNet);
    const impurityShare = toThousandths(discountRate('impurity', impurityPct).pctOfNet);

    // Both start from the net weight, so the adjusted one is rounded only once.
    const driedKg = leftAfter(netKg, moistureShare);
    const adjustedNetKg = leftAfter(netKg, moistureShare + impurityShare);
    return {adjustedNetKg, discountKg: {moisture: netKg - driedKg, impurity: driedKg - adjustedNetKg}};
}

function leftAfter(netKg: number, discountedShare: number): number {
    return Math.round((netKg * Math.max(WHOLE_LOAD - discountedShare, 0)) / WHOLE_LOAD);
}

export type AwaitedFigure = 'sample' | 'gross' | 'tare';

/** What a load without a net weight needs next. */
export function awaitedForNet({grossKg}: Measurements): AwaitedFigure {
    return grossKg === null ? 'gross' : 'tare';
}

/** What a load without an adjusted net weight needs next. */
export function awaitedForAdjustment(load: Measurements): AwaitedFigure {
    return load.moisturePct === null || load.impurityPct === null ? 'sample' : awaitedForNet(load);
}
