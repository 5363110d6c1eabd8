import type {Cooperative} from './cooperative';
import {SATURDAY, TIME_ZONE, type Timeline} from './timeline';

export const SERRA_ALTA = {
    code: 'serra-alta',
    name: 'Serra Alta',
    address: 'Estrada da Serra Alta, km 3, Guarapuava, PR',
    latitude: -25.56,
    longitude: -51.49,
    receivesGrain: true,
};

export const RIO_BONITO = {
    code: 'rio-bonito',
    name: 'Rio Bonito',
    address: 'Estrada do Rio Bonito, km 1, Candói, PR',
    latitude: -25.57,
    longitude: -52.04,
    receivesGrain: true,
};

/** Hands out seed, and takes no grain. */
const CAMPO_VERDE = {
    code: 'campo-verde',
    name: 'Campo Verde',
    address: 'Avenida dos Tropeiros, 1450, Turvo, PR',
    latitude: -25.04,
    longitude: -51.53,
    receivesGrain: false,
};

/** Takes grain, and has no slots. */
const VALE_DO_PINHAO = {
    code: 'vale-do-pinhao',
    name: 'Vale do Pinhão',
    address: 'Estrada do Faxinal, km 7, Pinhão, PR',
    latitude: -25.7,
    longitude: -51.66,
    receivesGrain: true,
};

const WORKDAYS = [1, 2, 3, 4, 5];

export const SERRA_ALTA_WORKDAYS = {
    weekdays: WORKDAYS,
    times: ['07:00', '08:00', '09:00', '10:00', '13:30', '14:30'],
    minutes: 60,
    capacity: 4,
};

const SLOT_PLANS = [
    {unit: SERRA_ALTA, ...SERRA_ALTA_WORKDAYS},
    {unit: SERRA_ALTA, weekdays: [SATURDAY], times: ['08:00'], minutes: 120, capacity: 2},
    {unit: RIO_BONITO, weekdays: WORKDAYS, times: ['08:00', '10:00', '14:00'], minutes: 90, capacity: 3},
    {unit: CAMPO_VERDE, weekdays: WORKDAYS, times: ['09:00', '15:00'], minutes: 60, capacity: 2},
];

export function units({office}: Cooperative, {at, beginning, day}: Timeline): void {
    for (const {code, ...unit} of [SERRA_ALTA, RIO_BONITO, CAMPO_VERDE, VALE_DO_PINHAO]) {
        at(beginning, () => office.put(`/admin/units/${code}`, {...unit, timeZone: TIME_ZONE}));
    }
    for (const {unit, ...plan} of SLOT_PLANS) {
        at(beginning, () => office.post(`/admin/units/${unit.code}/slots`, {...plan, from: day(0), to: day(30)}));
    }
}
