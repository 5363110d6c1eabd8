import type {Cooperative} from './cooperative';
import {BARLEY, CORN, harvestYearOf, SOYBEAN, WHEAT} from './grains';
import {COMPANY, HELENA, OTTO} from './people';
import type {Timeline} from './timeline';

/** A lot without an owner is the cooperative's. */
const LOTS = [
    {owner: HELENA, product: SOYBEAN, yearsAgo: 0, forSale: true, tonnes: 186.42},
    {owner: HELENA, product: SOYBEAN, yearsAgo: 0, forSale: false, tonnes: 120},
    {owner: HELENA, product: SOYBEAN, yearsAgo: 1, forSale: true, tonnes: 42.6},
    {owner: HELENA, product: WHEAT, yearsAgo: 0, forSale: true, tonnes: 96.3},
    {owner: HELENA, product: BARLEY, yearsAgo: 0, forSale: false, tonnes: 58.5},
    {owner: HELENA, product: CORN, yearsAgo: 1, forSale: true, tonnes: 75},
    {owner: OTTO, product: SOYBEAN, yearsAgo: 0, forSale: true, tonnes: 88.14},
    {owner: COMPANY, product: SOYBEAN, yearsAgo: 0, forSale: true, tonnes: 1412.7},
    {owner: COMPANY, product: CORN, yearsAgo: 1, forSale: false, tonnes: 2260},
    {owner: null, product: SOYBEAN, yearsAgo: 0, forSale: true, tonnes: 18_400},
    {owner: null, product: CORN, yearsAgo: 1, forSale: true, tonnes: 12_750},
    {owner: null, product: WHEAT, yearsAgo: 0, forSale: true, tonnes: 6300},
    {owner: null, product: BARLEY, yearsAgo: 0, forSale: true, tonnes: 2190},
];

export function grainStock({importRows, language}: Cooperative, {at, now}: Timeline): void {
    const rows = LOTS.map(({owner, product, yearsAgo, forSale, tonnes}) => ({
        registration: owner?.registration ?? null,
        product: product[language],
        harvest_year: harvestYearOf(now) - yearsAgo,
        for_sale: forSale,
        tonnes,
    }));

    at(now, () => importRows('grain-stock', rows));
}
