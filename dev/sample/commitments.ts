import type {Language} from '../../domain/languages';
import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, OTTO, type Person} from './people';
import type {Timeline} from './timeline';

type Commitment = [
    Person,
    dueInDays: number,
    description: Record<Language, string>,
    reais: number,
    kind: string,
    status: string,
];

const COMMITMENTS: Commitment[] = [
    [HELENA, -38, {en: 'Fertiliser, 1 of 4', pt: 'Adubo, 1 de 4'}, 18_400, 'payable', 'paid'],
    [HELENA, -23, {en: 'Fertiliser, 2 of 4', pt: 'Adubo, 2 de 4'}, 18_400, 'payable', 'paid'],
    [HELENA, -1, {en: 'Wheat sale', pt: 'Venda de trigo'}, 43_200, 'receivable', 'paid'],
    [HELENA, 8, {en: 'Fertiliser, 3 of 4', pt: 'Adubo, 3 de 4'}, 18_400, 'payable', 'open'],
    [HELENA, 39, {en: 'Fertiliser, 4 of 4', pt: 'Adubo, 4 de 4'}, 18_400, 'payable', 'open'],
    [HELENA, 82, {en: 'Soybean contract', pt: 'Contrato de soja'}, 154_200, 'receivable', 'open'],
    [OTTO, -3, {en: 'Soil analysis', pt: 'Análise de solo'}, 1_260, 'payable', 'open'],
    [OTTO, 21, {en: 'Crop insurance', pt: 'Seguro agrícola'}, 4_180, 'payable', 'open'],
    [COMPANY, 13, {en: 'Corn contract', pt: 'Contrato de milho'}, 1_224_000, 'receivable', 'open'],
    [COMPANY, 113, {en: 'Season credit', pt: 'Custeio da safra'}, 950_000, 'payable', 'open'],
];

export function commitments(cooperative: Cooperative, {at, now, day}: Timeline): void {
    const rows = COMMITMENTS.map(([{registration}, dueInDays, description, amount, kind, status], index) => ({
        registration,
        reference: `C-${index + 1}`,
        description: description[cooperative.language],
        due_date: day(dueInDays),
        amount,
        kind,
        status,
    }));
    at(now, () => cooperative.importRows('commitments', rows));
}
