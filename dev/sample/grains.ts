import type {DateTime} from 'luxon';

export const SOYBEAN = {en: 'Soybean', pt: 'Soja'};
export const CORN = {en: 'Corn', pt: 'Milho'};
export const WHEAT = {en: 'Wheat', pt: 'Trigo'};
export const BARLEY = {en: 'Barley', pt: 'Cevada'};

const JULY = 7;

/** The sample's harvest years run from July to June. */
export function harvestYearOf({year, month}: DateTime): number {
    return month >= JULY ? year : year - 1;
}
