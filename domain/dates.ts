import {DateTime} from 'luxon';
import {z} from 'zod';

/** Gives the present moment in epoch milliseconds. */
export type Clock = () => number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar date, `YYYY-MM-DD`. It stays a string so that no time zone can shift it. */
export const dateSchema = z.iso.date();

const WITH_SECONDS = z.regexes.datetime({offset: true});
const WITHOUT_SECONDS = z.regexes.datetime({offset: true, precision: z.TimePrecision.Minute});

/** A moment in ISO 8601, with `Z` or an offset. */
export const instantSchema = z.stringFormat('date-time', text => WITH_SECONDS.test(text) || WITHOUT_SECONDS.test(text));

/** A date that is entered with a year outside this century is a slip of the keyboard. */
function isInThisCentury(dateOrInstant: string): boolean {
    return dateOrInstant.startsWith('20');
}

/** For a date in a request's body. A query may reach further, as an ERP does that asks for everything since 1970. */
export const enteredDateSchema = dateSchema.refine(isInThisCentury, 'outOfRange');

export const enteredInstantSchema = instantSchema.refine(isInThisCentury, 'outOfRange');

/** The years that the ERP's records may have. They hold history, so they reach further than what people enter. */
export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2200;

export function toInstant(epochMilliseconds: number): string {
    return new Date(epochMilliseconds).toISOString();
}

export function toInstantOrNull(epochMilliseconds: number | null): string | null {
    return epochMilliseconds === null ? null : toInstant(epochMilliseconds);
}

/** `2027-01-12T08:00:00-03:00`, which `atItsOffset` reads back. */
export function toOffsetInstant(moment: DateTime): string {
    return moment.toFormat("yyyy-MM-dd'T'HH:mm:ssZZ", {numberingSystem: 'latn'});
}

export function toDate(moment: DateTime): string {
    return moment.toFormat('yyyy-MM-dd', {numberingSystem: 'latn'});
}

/** Keeps the instant's own offset, so that a unit's times read the same on a phone in any time zone. */
export function atItsOffset(instant: string): DateTime {
    return DateTime.fromISO(instant, {setZone: true});
}

export function addDays(date: string, days: number): string {
    return toDate(DateTime.fromISO(date, {zone: 'utc'}).plus({days}));
}

const NOON = 12;
const DUSK = 18;

export function partOfDay({hour}: DateTime): 'morning' | 'afternoon' | 'evening' {
    if (hour < NOON) {
        return 'morning';
    }
    return hour < DUSK ? 'afternoon' : 'evening';
}
