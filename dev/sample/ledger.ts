import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, MARTA, OTTO, type Person} from './people';
import {on, type Timeline} from './timeline';

/** In reais. */
type Entry = [daysAgo: number, description: string, amount: number];

const OPENING_BALANCE = 'Opening balance';

const HISTORIES: Array<[Person, Entry[]]> = [
    [
        HELENA,
        [
            [180, OPENING_BALANCE, 64_310.2],
            [132, 'Corn sale', 118_440],
            [104, 'Soybean seed', -46_800],
            [83, 'Fertiliser 08-20-20', -58_250],
            [71, 'Oat sale', 27_930],
            [58, 'Crop insurance', -9_684.25],
            [47, 'Wheat sale', 57_600],
            [47, 'Drying and cleaning', -2_870],
            [38, 'Fertiliser, 1 of 4', -18_400],
            [23, 'Fertiliser, 2 of 4', -18_400],
            [10, 'Barley sale', 53_175],
            [10, 'Storage fee', -1_140.4],
            [1, 'Diesel S10', -12_380],
            [1, 'Wheat sale', 43_200],
        ],
    ],
    [
        OTTO,
        [
            [180, OPENING_BALANCE, 21_905.7],
            [19, 'Barley sale', 38_640],
            [12, 'Fungicide', -7_215.9],
            [3, 'Soil analysis', -840],
        ],
    ],
    [MARTA, [[180, OPENING_BALANCE, 1_250]]],
    [
        COMPANY,
        [
            [180, OPENING_BALANCE, 1_482_300],
            [26, 'Wheat sale', 864_000],
            [15, 'Potassium chloride', -392_750],
            [5, 'Diesel S500', -88_920.5],
        ],
    ],
];

/** The ERP sends each entry on the evening of its day. */
export function ledger(cooperative: Cooperative, {at, day}: Timeline): void {
    for (const [{registration}, entries] of HISTORIES) {
        entries.forEach(([daysAgo, description, amount], index) => {
            const row = {registration, reference: `L-${index + 1}`, date: day(-daysAgo), description, amount};
            at(on(row.date, '19:00'), () => cooperative.importRows('ledger', [row]));
        });
    }
}
