import {DateTime, type Zone} from 'luxon';
import {dateSchema} from '../../../domain/dates';
import {CellProblem} from './problems';

const FIRST_YEAR = 1900;
const LAST_YEAR = 2200;

const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?:(?:T|,?\s+)(?<time>\d\d?:\d\d.*))?$/;
const DAY_FIRST = /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4})(?:,?\s+(?<time>\d\d?:\d\d.*))?$/;

/** Takes a harvest year also as it is shown: `2026/27` is 2026. */
export function readYear(text: string): number {
    const [, first, second = ''] = /^(\d{4})(?:\/(\d{2}|\d{4}))?$/.exec(text) ?? [];
    const year = Number(first);
    if (!isKnownYear(year) || !String(year + 1).endsWith(second)) {
        throw new CellProblem('is not a year such as 2026');
    }
    return year;
}

/** The day as written, in `YYYY-MM-DD`. Databases often export a date with a time, which is dropped. */
export function readDate(text: string): string {
    return dateAndTime(text).date;
}

/** Epoch milliseconds. Without an offset the time is that of `zone`, and without a time it is the start of the day. */
export function readInstant(text: string, zone: Zone): number {
    const {date, time = '00:00'} = dateAndTime(text);
    const isoTime = time.replace(/^\d:/, '0$&').replace(/\s/g, '');
    const moment = DateTime.fromISO(`${date}T${isoTime}`, {zone});
    if (!moment.isValid) {
        throw new CellProblem('has no time such as 14:30, 14:30:00 or 14:30:00-03:00');
    }
    return moment.toMillis();
}

function dateAndTime(text: string): {date: string; time?: string} {
    const {year = '', month = '', day = '', time} = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups ?? {};
    const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    if (!isKnownYear(Number(year)) || !dateSchema.safeParse(date).success) {
        throw new CellProblem('is not a date such as 2027-01-25 or 25/01/2027');
    }
    return {date, time};
}

function isKnownYear(year: number): boolean {
    return year >= FIRST_YEAR && year <= LAST_YEAR;
}
