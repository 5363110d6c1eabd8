import type {Cooperative} from './cooperative';
import {COMPANY, HELENA} from './people';
import type {Timeline} from './timeline';

const RESERVATIONS = [
    {person: HELENA, item: 'Dolomitic lime', quantity: 85, unit: 't', status: 'consumed'},
    {person: HELENA, item: 'Oat seed', quantity: 60, unit: 'bag', status: 'cancelled'},
    {person: HELENA, item: 'Fungicide 250 EC', quantity: 240, unit: 'l', status: 'active'},
    {person: HELENA, item: 'Urea 46-00-00', quantity: 18.5, unit: 't', status: 'active'},
    {person: HELENA, item: 'Winter crop credit', quantity: 120_000, unit: 'R$', status: 'active'},
    {person: COMPANY, item: 'Potassium chloride', quantity: 140, unit: 'bigBag', status: 'active'},
];

export function reservations(cooperative: Cooperative, {at, now}: Timeline): void {
    const rows = RESERVATIONS.map(({person, ...cells}, index) => ({
        registration: person.registration,
        reference: `R-${index + 1}`,
        ...cells,
    }));
    at(now, () => cooperative.importRows('reservations', rows));
}
