import type {Language} from '../../domain/languages';
import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, MARTA, OTTO, type Person} from './people';
import {on, type Timeline} from './timeline';

/** In reais. */
type Entry = [daysAgo: number, description: Record<Language, string>, amount: number];

const HISTORY_DAYS = 180;
const OPENING_BALANCE = {en: 'Opening balance', pt: 'Saldo anterior'};

const HISTORIES: Array<[Person, Entry[]]> = [
    [
        HELENA,
        [
            [HISTORY_DAYS, OPENING_BALANCE, 64_310.2],
            [132, {en: 'Corn sale', pt: 'Venda de milho'}, 118_440],
            [104, {en: 'Soybean seed', pt: 'Semente de soja'}, -46_800],
            [83, {en: 'Fertiliser 08-20-20', pt: 'Adubo 08-20-20'}, -58_250],
            [71, {en: 'Oat sale', pt: 'Venda de aveia'}, 27_930],
            [58, {en: 'Crop insurance', pt: 'Seguro agrícola'}, -9_684.25],
            [47, {en: 'Wheat sale', pt: 'Venda de trigo'}, 57_600],
            [47, {en: 'Drying and cleaning', pt: 'Secagem e limpeza'}, -2_870],
            [38, {en: 'Fertiliser, 1 of 4', pt: 'Adubo, 1 de 4'}, -18_400],
            [23, {en: 'Fertiliser, 2 of 4', pt: 'Adubo, 2 de 4'}, -18_400],
            [10, {en: 'Barley sale', pt: 'Venda de cevada'}, 53_175],
            [10, {en: 'Storage fee', pt: 'Armazenagem'}, -1_140.4],
            [1, {en: 'Diesel S10', pt: 'Diesel S10'}, -12_380],
            [1, {en: 'Wheat sale', pt: 'Venda de trigo'}, 43_200],
        ],
    ],
    [
        OTTO,
        [
            [HISTORY_DAYS, OPENING_BALANCE, 21_905.7],
            [19, {en: 'Barley sale', pt: 'Venda de cevada'}, 38_640],
            [12, {en: 'Fungicide', pt: 'Fungicida'}, -7_215.9],
            [3, {en: 'Soil analysis', pt: 'Análise de solo'}, -840],
        ],
    ],
    [MARTA, [[HISTORY_DAYS, OPENING_BALANCE, 1_250]]],
    [
        COMPANY,
        [
            [HISTORY_DAYS, OPENING_BALANCE, 1_482_300],
            [26, {en: 'Wheat sale', pt: 'Venda de trigo'}, 864_000],
            [15, {en: 'Potassium chloride', pt: 'Cloreto de potássio'}, -392_750],
            [5, {en: 'Diesel S500', pt: 'Diesel S500'}, -88_920.5],
        ],
    ],
];

export function ledger(cooperative: Cooperative, {at, now, day}: Timeline): void {
    const rows = HISTORIES.flatMap(([{registration}, entries]) =>
        entries.map(([daysAgo, description, amount], index) => ({
            registration,
            reference: `L-${index + 1}`,
            date: day(-daysAgo),
            description: description[cooperative.language],
            amount,
        })),
    );
    const firstDay = day(-HISTORY_DAYS);
    const openingRows = rows.filter(row => row.date === firstDay);

    // The opening balances come on their own day, since past transfers draw on them.
    at(on(firstDay, '19:00'), () => cooperative.importRows('ledger', openingRows));
    at(now, () => cooperative.importRows('ledger', rows));
}
