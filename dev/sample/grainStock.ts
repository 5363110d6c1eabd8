import type {DateTime} from 'luxon';
import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, OTTO} from './people';
import type {Timeline} from './timeline';

const JULY = 7;

/** A harvest year runs from July to June. */
export function harvestYearOf({year, month}: DateTime): number {
    return month >= JULY ? year : year - 1;
}

/** A lot without an owner is the cooperative's. */
const LOTS = [
    {owner: HELENA, product: 'Soybean', yearsAgo: 0, forSale: true, tonnes: 186.42},
    {owner: HELENA, product: 'Soybean', yearsAgo: 0, forSale: false, tonnes: 120},
    {owner: HELENA, product: 'Soybean', yearsAgo: 1, forSale: true, tonnes: 42.6},
    {owner: HELENA, product: 'Wheat', yearsAgo: 0, forSale: true, tonnes: 96.3},
    {owner: HELENA, product: 'Barley', yearsAgo: 0, forSale: false, tonnes: 58.5},
    {owner: HELENA, product: 'Corn', yearsAgo: 1, forSale: true, tonnes: 75},
    {owner: OTTO, product: 'Soybean', yearsAgo: 0, forSale: true, tonnes: 88.14},
    {owner: COMPANY, product: 'Soybean', yearsAgo: 0, forSale: true, tonnes: 1412.7},
    {owner: COMPANY, product: 'Corn', yearsAgo: 1, forSale: false, tonnes: 2260},
    {owner: null, product: 'Soybean', yearsAgo: 0, forSale: true, tonnes: 18_400},
    {owner: null, product: 'Corn', yearsAgo: 1, forSale: true, tonnes: 12_750},
    {owner: null, product: 'Wheat', yearsAgo: 0, forSale: true, tonnes: 6300},
    {owner: null, product: 'Barley', yearsAgo: 0, forSale: true, tonnes: 2190},
];

export function grainStock({importRows}: Cooperative, {at, now}: Timeline): void {
    const rows = LOTS.map(({owner, product, yearsAgo, forSale, tonnes}) => ({
        registration: owner?.registration ?? null,
        product,
        harvest_year: harvestYearOf(now) - yearsAgo,
        for_sale: forSale,
        tonnes,
    }));

    at(now, () => importRows('grain-stock', rows));
}
