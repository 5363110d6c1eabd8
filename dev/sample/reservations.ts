import type {Cooperative} from './cooperative';
import {COMPANY, HELENA} from './people';
import type {Timeline} from './timeline';

const RESERVATIONS = [
    {
        person: HELENA,
        item: {en: 'Dolomitic lime', pt: 'Calcário dolomítico'},
        quantity: 85,
        unit: 't',
        status: 'consumed',
    },
    {person: HELENA, item: {en: 'Oat seed', pt: 'Semente de aveia'}, quantity: 60, unit: 'bag', status: 'cancelled'},
    {
        person: HELENA,
        item: {en: 'Fungicide 250 EC', pt: 'Fungicida 250 EC'},
        quantity: 240,
        unit: 'l',
        status: 'active',
    },
    {person: HELENA, item: {en: 'Urea 46-00-00', pt: 'Ureia 46-00-00'}, quantity: 18.5, unit: 't', status: 'active'},
    {
        person: HELENA,
        item: {en: 'Winter crop credit', pt: 'Custeio de inverno'},
        quantity: 120_000,
        unit: 'R$',
        status: 'active',
    },
    {
        person: COMPANY,
        item: {en: 'Potassium chloride', pt: 'Cloreto de potássio'},
        quantity: 140,
        unit: 'bigBag',
        status: 'active',
    },
];

export function reservations(cooperative: Cooperative, {at, now}: Timeline): void {
    const rows = RESERVATIONS.map(({person, item, ...cells}, index) => ({
        registration: person.registration,
        reference: `R-${index + 1}`,
        item: item[cooperative.language],
        ...cells,
    }));
    at(now, () => cooperative.importRows('reservations', rows));
}
