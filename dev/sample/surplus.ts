import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, OTTO} from './people';
import type {Timeline} from './timeline';

const SHARES = [
    {
        person: HELENA,
        yearsAgo: 1,
        amounts: {
            'Soybean deliveries': 18420.5,
            'Corn deliveries': 9310.2,
            'Inputs and seeds': 6874.35,
            'Wheat deliveries': 3150.8,
            'Added to share capital': -3775.59,
        },
    },
    {
        person: HELENA,
        yearsAgo: 2,
        amounts: {
            'Soybean deliveries': 15230.1,
            'Inputs and seeds': 7012.4,
            'Corn deliveries': 6488.75,
            Fuel: 912.3,
            'Added to share capital': -2964.36,
        },
    },
    {person: HELENA, yearsAgo: 3, amounts: {'Soybean deliveries': 11875, 'Inputs and seeds': 5240.65}},
    {person: OTTO, yearsAgo: 1, amounts: {'Soybean deliveries': 7120.45, 'Inputs and seeds': 2318.9}},
    {
        person: COMPANY,
        yearsAgo: 1,
        amounts: {'Soybean deliveries': 214380.7, 'Corn deliveries': 96412.15, 'Added to share capital': -31079.29},
    },
];

export function surplus({importRows}: Cooperative, {at, now}: Timeline): void {
    const rows = SHARES.flatMap(({person, yearsAgo, amounts}) =>
        Object.entries(amounts).map(([activity, amount]) => ({
            registration: person.registration,
            year: now.year - yearsAgo,
            activity,
            amount,
        })),
    );

    at(now, () => importRows('surplus', rows));
}
