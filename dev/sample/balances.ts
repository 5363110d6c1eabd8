import {toInstant} from '../../domain/dates';
import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, NEIGHBOURS, NEWCOMER, OTTO} from './people';
import type {Timeline} from './timeline';

export const CORN_AURORA = {
    code: 'CORN-310',
    name: {en: 'Corn Aurora 310', pt: 'Milho Aurora 310'},
    isSeed: true,
    unit: 'bag',
};
export const CORN_BRISA = {
    code: 'CORN-220',
    name: {en: 'Corn Brisa 220', pt: 'Milho Brisa 220'},
    isSeed: true,
    unit: 'bag',
};
export const BLACK_BEAN = {
    code: 'BEAN-TUPI',
    name: {en: 'Black bean Tupi', pt: 'Feijão-preto Tupi'},
    isSeed: true,
    unit: 'bag',
};
export const SOYBEAN = {
    code: 'SOY-58',
    name: {en: 'Soybean Iguaçu 58', pt: 'Soja Iguaçu 58'},
    isSeed: true,
    unit: 'bigBag',
};
const WHEAT = {code: 'WHEAT-22', name: {en: 'Wheat Planalto 22', pt: 'Trigo Planalto 22'}, isSeed: true, unit: 'bag'};
const BLACK_OAT = {
    code: 'OAT-CAMP',
    name: {en: 'Black oat Campeira', pt: 'Aveia-preta Campeira'},
    isSeed: true,
    unit: 't',
};
const FERTILISER = {
    code: 'NPK-082020',
    name: {en: 'Fertiliser 08-20-20', pt: 'Adubo 08-20-20'},
    isSeed: false,
    unit: 't',
};
const INOCULANT = {
    code: 'INOC-LIQ',
    name: {en: 'Liquid inoculant', pt: 'Inoculante líquido'},
    isSeed: false,
    unit: 'l',
};

/** As they were before the sample's pickups, whose hand-outs add to `withdrawn`. */
const CONTRACTS = [
    {person: HELENA, product: CORN_AURORA, contracted: 120, withdrawn: 10},
    {person: HELENA, product: CORN_BRISA, contracted: 12, withdrawn: 0},
    {person: HELENA, product: BLACK_BEAN, contracted: 50, withdrawn: 0},
    {person: HELENA, product: WHEAT, contracted: 180, withdrawn: 0},
    {person: HELENA, product: FERTILISER, contracted: 48, withdrawn: 31.5},
    {person: HELENA, product: INOCULANT, contracted: 60, withdrawn: 60},
    {person: OTTO, product: CORN_BRISA, contracted: 80, withdrawn: 25},
    {person: OTTO, product: FERTILISER, contracted: 22, withdrawn: 8},
    {person: COMPANY, product: SOYBEAN, contracted: 64, withdrawn: 46},
    {person: COMPANY, product: CORN_AURORA, contracted: 1450, withdrawn: 380},
    {person: COMPANY, product: BLACK_OAT, contracted: 18.5, withdrawn: 2.25},
    {person: COMPANY, product: FERTILISER, contracted: 410, withdrawn: 262.75},
    {person: NEWCOMER, product: BLACK_BEAN, contracted: 25, withdrawn: 0},
    ...NEIGHBOURS.map(person => ({person, product: CORN_AURORA, contracted: 300, withdrawn: 0})),
];

export function balances({importRows, language}: Cooperative, {at, beginning}: Timeline): void {
    const rows = CONTRACTS.map(({person, product, contracted, withdrawn}) => ({
        registration: person.registration,
        product_code: product.code,
        product: product.name[language],
        is_seed: product.isSeed,
        unit: product.unit,
        contracted,
        withdrawn,
    }));

    at(beginning, () => importRows('balances', rows, {asOf: toInstant(beginning.toMillis())}));
}
