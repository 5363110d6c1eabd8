import type {DateTime} from 'luxon';
import {toDate} from '../../domain/dates';
import type {Pickup} from '../../domain/seedPickups';
import {BLACK_BEAN, CORN_AURORA} from './balances';
import {book} from './booking';
import type {Cooperative} from './cooperative';
import {HELENA} from './people';
import {on, type Timeline} from './timeline';
import {SERRA_ALTA, SERRA_ALTA_WORKDAYS} from './units';

interface Trip {
    start: DateTime;
    productCode: string;
    quantity: number;
}

const RAIN = {en: 'Unit closed for rain', pt: 'Unidade fechada por causa da chuva'};

/** Helena's history: three hand-outs, the last of them short, and a trip that rain called off. */
export function pastPickups(cooperative: Cooperative, {at, workday}: Timeline): void {
    const {office, counter, member} = cooperative;
    const unitPath = `/admin/units/${SERRA_ALTA.code}`;

    function bookAhead({start, ...item}: Trip, onBooked?: (pickup: Pickup) => void): void {
        at(start.minus({hours: 20}), async () => {
            await office.post(`${unitPath}/slots`, {...SERRA_ALTA_WORKDAYS, from: toDate(start), to: toDate(start)});
            const pickup = await book(cooperative, {person: HELENA, unit: SERRA_ALTA, start, items: [item]});
            onBooked?.(pickup);
        });
    }

    function collected(trip: Trip, {handedOut} = {handedOut: trip.quantity}): void {
        const items = [{productCode: trip.productCode, quantity: handedOut}];
        bookAhead(trip, ({code}) => {
            at(trip.start.plus({minutes: 20}), () => counter.post(`/admin/seed-pickups/${code}/hand-out`, {items}));
        });
    }

    function rainedOff(trip: Trip): void {
        const closure = {
            from: trip.start.startOf('day'),
            to: trip.start.endOf('day'),
            reason: RAIN[cooperative.language],
        };
        bookAhead(trip);
        at(trip.start.minus({hours: 3}), () => office.post(`${unitPath}/closures`, closure));
    }

    collected({start: on(workday(-14), '08:00'), productCode: CORN_AURORA.code, quantity: 15});
    rainedOff({start: on(workday(-13), '09:00'), productCode: BLACK_BEAN.code, quantity: 10});
    collected({start: on(workday(-12), '13:30'), productCode: BLACK_BEAN.code, quantity: 10});
    collected({start: on(workday(-2), '08:00'), productCode: CORN_AURORA.code, quantity: 40}, {handedOut: 35});

    at(on(workday(-11), '19:00'), () => member(HELENA).post('/notifications/read-all'));
}
