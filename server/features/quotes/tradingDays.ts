import {DateTime} from 'luxon';
import {toDate} from '../../../domain/dates';

const FRIDAY = 5;

/** A quote is delayed once its date is before the previous trading day, so it lasts to the end of the next one. */
export function endOfNextTradingDay(moment: number, holidays: string[], zone: string): number {
    let day = DateTime.fromMillis(moment, {zone});
    do {
        day = day.plus({days: 1});
    } while (day.weekday > FRIDAY || holidays.includes(toDate(day)));
    return day.plus({days: 1}).startOf('day').toMillis();
}
