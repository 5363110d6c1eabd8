import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, OTTO} from './people';
import type {Timeline} from './timeline';

const SOYBEAN = {en: 'Soybean deliveries', pt: 'Entrega de soja'};
const CORN = {en: 'Corn deliveries', pt: 'Entrega de milho'};
const WHEAT = {en: 'Wheat deliveries', pt: 'Entrega de trigo'};
const INPUTS = {en: 'Inputs and seeds', pt: 'Insumos e sementes'};
const FUEL = {en: 'Fuel', pt: 'Combustível'};
const CAPITAL = {en: 'Added to share capital', pt: 'Integralização de capital'};

const SHARES = [
    {person: HELENA, yearsAgo: 1, activity: SOYBEAN, amount: 18420.5},
    {person: HELENA, yearsAgo: 1, activity: CORN, amount: 9310.2},
    {person: HELENA, yearsAgo: 1, activity: INPUTS, amount: 6874.35},
    {person: HELENA, yearsAgo: 1, activity: WHEAT, amount: 3150.8},
    {person: HELENA, yearsAgo: 1, activity: CAPITAL, amount: -3775.59},
    {person: HELENA, yearsAgo: 2, activity: SOYBEAN, amount: 15230.1},
    {person: HELENA, yearsAgo: 2, activity: INPUTS, amount: 7012.4},
    {person: HELENA, yearsAgo: 2, activity: CORN, amount: 6488.75},
    {person: HELENA, yearsAgo: 2, activity: FUEL, amount: 912.3},
    {person: HELENA, yearsAgo: 2, activity: CAPITAL, amount: -2964.36},
    {person: HELENA, yearsAgo: 3, activity: SOYBEAN, amount: 11875},
    {person: HELENA, yearsAgo: 3, activity: INPUTS, amount: 5240.65},
    {person: OTTO, yearsAgo: 1, activity: SOYBEAN, amount: 7120.45},
    {person: OTTO, yearsAgo: 1, activity: INPUTS, amount: 2318.9},
    {person: COMPANY, yearsAgo: 1, activity: SOYBEAN, amount: 214380.7},
    {person: COMPANY, yearsAgo: 1, activity: CORN, amount: 96412.15},
    {person: COMPANY, yearsAgo: 1, activity: CAPITAL, amount: -31079.29},
];

export function surplus({importRows, language}: Cooperative, {at, now}: Timeline): void {
    const rows = SHARES.map(({person, yearsAgo, activity, amount}) => ({
        registration: person.registration,
        year: now.year - yearsAgo,
        activity: activity[language],
        amount,
    }));

    at(now, () => importRows('surplus', rows));
}
