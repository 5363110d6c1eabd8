import {DateTime} from 'luxon';
import {z} from 'zod';
import {instantSchema, toDate} from './dates';

const DAYS_IN_WEEK = 7;

/** A calendar month, `YYYY-MM`. */
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export const calendarEventSchema = z.object({
    id: z.string(),
    code: z.string(),
    title: z.string(),
    /** With the cooperative's offset, so that the day and time are the same on every phone. */
    start: instantSchema,
    place: z.string(),
    description: z.string().nullable(),
});
export type CalendarEvent = z.infer<typeof calendarEventSchema>;

export function toMonth(moment: DateTime): string {
    return toDate(moment).slice(0, 'YYYY-MM'.length);
}

export function firstDayOf(month: string): DateTime {
    return DateTime.fromISO(month, {zone: 'utc'});
}

export function addMonths(month: string, months: number): string {
    return toMonth(firstDayOf(month).plus({months}));
}

/** Whole weeks from Sunday, as on a Brazilian calendar. The first and last may hold days of other months. */
export function weeksOf(month: string): DateTime[][] {
    const firstDay = firstDayOf(month);
    const daysBefore = firstDay.weekday % DAYS_IN_WEEK;
    const firstSunday = firstDay.minus({days: daysBefore});
    const weekCount = Math.ceil((daysBefore + firstDay.endOf('month').day) / DAYS_IN_WEEK);
    return Array.from({length: weekCount}, (_week, weeks) =>
        Array.from({length: DAYS_IN_WEEK}, (_day, days) => firstSunday.plus({weeks, days})),
    );
}
