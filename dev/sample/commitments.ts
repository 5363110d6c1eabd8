import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, OTTO, type Person} from './people';
import type {Timeline} from './timeline';

type Commitment = [Person, dueInDays: number, description: string, reais: number, kind: string, status: string];

const COMMITMENTS: Commitment[] = [
    [HELENA, -38, 'Fertiliser, 1 of 4', 18_400, 'payable', 'paid'],
    [HELENA, -23, 'Fertiliser, 2 of 4', 18_400, 'payable', 'paid'],
    [HELENA, -3, 'Soil analysis', 1_260, 'payable', 'open'],
    [HELENA, -1, 'Wheat sale', 43_200, 'receivable', 'paid'],
    [HELENA, 8, 'Fertiliser, 3 of 4', 18_400, 'payable', 'open'],
    [HELENA, 39, 'Fertiliser, 4 of 4', 18_400, 'payable', 'open'],
    [HELENA, 82, 'Soybean contract', 154_200, 'receivable', 'open'],
    [OTTO, 21, 'Crop insurance', 4_180, 'payable', 'open'],
    [COMPANY, 13, 'Corn contract', 1_224_000, 'receivable', 'open'],
    [COMPANY, 113, 'Season credit', 950_000, 'payable', 'open'],
];

export function commitments(cooperative: Cooperative, {at, now, day}: Timeline): void {
    const rows = COMMITMENTS.map(([{registration}, dueInDays, description, amount, kind, status], index) => ({
        registration,
        reference: `C-${index + 1}`,
        description,
        due_date: day(dueInDays),
        amount,
        kind,
        status,
    }));
    at(now, () => cooperative.importRows('commitments', rows));
}
