import {DateTime, type Zone} from 'luxon';
import {DAY, MINUTE, toDate, toOffsetInstant} from '../../../domain/dates';
import {cancelDeadline} from '../../../domain/seedPickups';
import {invalid} from '../../http/errors';
import {QuickZone} from '../../quickZone';
import type {DateRange, SlotPlan} from './schemas';

const BOOKING_HORIZON = 30 * DAY;

/** Members wait while a plan is written, so a larger one has to come in parts. */
const MAX_SLOTS_IN_A_PLAN = 10_000;

/** In epoch milliseconds. `from` is included and `to` is not. */
export interface Period {
    from: number;
    to: number;
}

interface LocalTimes {
    localStart: string;
    localEnd: string;
    localCancelDeadline: string;
}

/** When the slots on offer start. One that starts this very moment has started. */
export function bookingWindow(now: number): Period {
    const from = now + 1;
    return {from, to: from + BOOKING_HORIZON};
}

export function periodOfDates({from, to}: DateRange, zone: string): Period {
    return {
        from: DateTime.fromISO(from, {zone}).toMillis(),
        to: DateTime.fromISO(to, {zone}).plus({days: 1}).startOf('day').toMillis(),
    };
}

/** The period of each slot that a plan asks for. */
export function periodsOfPlan(plan: SlotPlan, timeZone: string): Period[] {
    const zone = new QuickZone(timeZone);
    const dates = datesOfPlan(plan);
    if (dates.length * plan.times.length > MAX_SLOTS_IN_A_PLAN) {
        throw invalid({to: 'tooManySlots'});
    }
    return dates
        .flatMap(date => plan.times.map(time => DateTime.fromISO(`${date}T${time}`, {zone}).toMillis()))
        .map(from => ({from, to: from + plan.minutes * MINUTE}));
}

function datesOfPlan({from, to, weekdays}: SlotPlan): string[] {
    const first = DateTime.fromISO(from, {zone: 'utc'});
    const last = DateTime.fromISO(to, {zone: 'utc'});
    return Array.from({length: last.diff(first, 'days').days + 1}, (_day, days) => first.plus({days}))
        .filter(day => weekdays.includes(day.weekday))
        .map(toDate);
}

export function localTimesOf(slot: Period, zone: Zone): LocalTimes {
    const start = DateTime.fromMillis(slot.from, {zone});
    return {
        localStart: toOffsetInstant(start),
        localEnd: toOffsetInstant(DateTime.fromMillis(slot.to, {zone})),
        localCancelDeadline: toOffsetInstant(cancelDeadline(start)),
    };
}
