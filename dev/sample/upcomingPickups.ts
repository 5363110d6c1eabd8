import {toDate} from '../../domain/dates';
import {CORN_AURORA, CORN_BRISA, SOYBEAN} from './balances';
import {book} from './booking';
import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, NEIGHBOURS} from './people';
import {on, SATURDAY, type Timeline} from './timeline';
import {RIO_BONITO, SERRA_ALTA} from './units';

export function upcomingPickups(cooperative: Cooperative, {at, day, workday}: Timeline): void {
    const yesterday = on(day(-1), '16:20');

    at(yesterday, () =>
        book(cooperative, {
            person: HELENA,
            unit: SERRA_ALTA,
            start: on(workday(3), '08:00'),
            items: [
                {productCode: CORN_AURORA.code, quantity: 20},
                {productCode: CORN_BRISA.code, quantity: 12},
            ],
            driverName: 'Paulo Reis',
            plate: 'BRA2E19',
        }),
    );
    at(yesterday, () =>
        book(cooperative, {
            person: COMPANY,
            unit: RIO_BONITO,
            start: on(workday(4), '10:00'),
            items: [{productCode: SOYBEAN.code, quantity: 12}],
        }),
    );

    // These leave full slots, slots with one last place, and a full Saturday.
    const saturday = toDate(on(workday(1), '08:00').set({weekday: SATURDAY}));
    const busySlots = [
        {start: on(workday(1), '07:00'), trucks: 4},
        {start: on(workday(1), '09:00'), trucks: 3},
        {start: on(saturday, '08:00'), trucks: 2},
        {start: on(workday(3), '07:00'), trucks: 4},
        {start: on(workday(3), '09:00'), trucks: 3},
        {start: on(workday(3), '14:30'), trucks: 2},
    ];
    const items = [{productCode: CORN_AURORA.code, quantity: 30}];
    for (const {start, trucks} of busySlots) {
        for (const person of NEIGHBOURS.slice(0, trucks)) {
            at(yesterday, () => book(cooperative, {person, unit: SERRA_ALTA, start, items}));
        }
    }
}
