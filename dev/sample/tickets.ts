import type {DateTime} from 'luxon';
import type {Cooperative} from './cooperative';
import {BARLEY, CORN, harvestYearOf, SOYBEAN, WHEAT} from './grains';
import {COMPANY, HELENA, OTTO} from './people';
import {on, type Timeline} from './timeline';
import {RIO_BONITO, SERRA_ALTA} from './units';

const PLATES = ['BRA2E19', 'AXK4C71', 'AQT5820'];
const GROSS_KG = [31_240, 29_860, 32_410, 30_520, 28_970, 31_780, 30_010];
const TARE_KG = [12_000, 11_640, 12_380];
const MOISTURE_PCT = [14.6, 13.4, 16.8, 15.2, 13.9];
const IMPURITY_PCT = [1.4, 0.8, 1.8, 1];
const ARRIVALS = ['08:15', '11:40', '15:05'];

const FIRST_NUMBER = 47_101;

/** Oldest first. Each day of a delivery brings a load at every time of `ARRIVALS`. */
const PAST_DELIVERIES = [
    {owner: HELENA, unit: SERRA_ALTA, product: SOYBEAN, daysAgo: 680, days: 5},
    {owner: HELENA, unit: SERRA_ALTA, product: SOYBEAN, daysAgo: 320, days: 7},
    {owner: HELENA, unit: RIO_BONITO, product: CORN, daysAgo: 290, days: 4},
    {owner: COMPANY, unit: RIO_BONITO, product: CORN, daysAgo: 285, days: 8},
    {owner: HELENA, unit: SERRA_ALTA, product: BARLEY, daysAgo: 70, days: 4},
    {owner: HELENA, unit: SERRA_ALTA, product: WHEAT, daysAgo: 55, days: 7},
    {owner: HELENA, unit: SERRA_ALTA, product: SOYBEAN, daysAgo: 13, days: 6},
    {owner: OTTO, unit: SERRA_ALTA, product: SOYBEAN, daysAgo: 10, days: 2},
    {owner: COMPANY, unit: RIO_BONITO, product: SOYBEAN, daysAgo: 6, days: 6},
];

const UNMEASURED = {gross_kg: null, tare_kg: null, moisture_pct: null, impurity_pct: null};

const TODAYS_LOADS = [
    {
        owner: HELENA,
        minutesAgo: 151,
        cells: {number: 48_190, plate: 'BRA2E19', load_status: 'closed'},
        measured: {gross_kg: 30_000, tare_kg: 12_000, moisture_pct: 16, impurity_pct: 2},
    },
    {
        owner: HELENA,
        minutesAgo: 46,
        cells: {number: 48_207, plate: 'AXK4C71', load_status: 'weighing'},
        measured: {...UNMEASURED, gross_kg: 31_420, moisture_pct: 15.2, impurity_pct: 0.9},
    },
    {
        owner: OTTO,
        minutesAgo: 21,
        cells: {number: 48_213, plate: 'AQT5820', load_status: 'in_queue'},
        measured: UNMEASURED,
    },
];

export function tickets({importRows, language}: Cooperative, {at, now, day}: Timeline): void {
    function arrivalsOver(daysAgo: number, days: number): DateTime[] {
        const dates = Array.from({length: days}, (_, index) => day(index - daysAgo));
        return dates.flatMap(date => ARRIVALS.map(time => on(date, time)));
    }

    const pastLoads = PAST_DELIVERIES.flatMap(({daysAgo, days, ...load}) =>
        arrivalsOver(daysAgo, days).map(arrival => ({...load, arrival})),
    );
    const pastRows = pastLoads.map(({owner, unit, product, arrival}, index) => ({
        unit_code: unit.code,
        harvest_year: harvestYearOf(arrival),
        number: FIRST_NUMBER + index,
        registration: owner.registration,
        product: product[language],
        date: arrival.toISO(),
        plate: inTurn(PLATES, index),
        gross_kg: inTurn(GROSS_KG, index),
        tare_kg: inTurn(TARE_KG, index),
        moisture_pct: inTurn(MOISTURE_PCT, index),
        impurity_pct: inTurn(IMPURITY_PCT, index),
        load_status: 'closed',
    }));
    const todaysRows = TODAYS_LOADS.map(({owner, minutesAgo, cells, measured}) => ({
        unit_code: SERRA_ALTA.code,
        harvest_year: harvestYearOf(now),
        registration: owner.registration,
        product: SOYBEAN[language],
        date: now.minus({minutes: minutesAgo}).toISO(),
        ...cells,
        ...measured,
    }));

    at(now, () => importRows('tickets', [...pastRows, ...todaysRows]));
}

function inTurn<Value>(values: Value[], turn: number): Value | null {
    return values[turn % values.length] ?? null;
}
