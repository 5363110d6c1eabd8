/** What a product is counted in. The API calls it `unit`, a word that here also means a site of the cooperative. */
export const MEASURES = ['bag', 'bigBag', 'piece', 'kg', 't', 'l'] as const;
export type Measure = (typeof MEASURES)[number];

export const MAX_QUANTITY = 1_000_000_000;

export function isCountedWhole(unit: Measure): boolean {
    return unit === 'bag' || unit === 'bigBag' || unit === 'piece';
}

/** Quantities are stored and added up as whole thousandths, so that 0.3 − 0.1 is exactly 0.2. */
export function toThousandths(quantity: number): number {
    return Math.round(quantity * 1000);
}

export function fromThousandths(thousandths: number): number {
    return thousandths / 1000;
}

export function sumOfQuantities(quantities: number[]): number {
    return fromThousandths(quantities.reduce((sum, quantity) => sum + toThousandths(quantity), 0));
}

export function precisionProblem(quantity: number, unit: Measure): 'notWhole' | 'tooManyDecimals' | null {
    if (isCountedWhole(unit)) {
        return Number.isInteger(quantity) ? null : 'notWhole';
    }
    return fromThousandths(toThousandths(quantity)) === quantity ? null : 'tooManyDecimals';
}
