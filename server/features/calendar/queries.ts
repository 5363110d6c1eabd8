import {randomUUID} from 'node:crypto';
import {DateTime} from 'luxon';
import type {CalendarEvent} from '../../../domain/calendar';
import {toOffsetInstant} from '../../../domain/dates';
import type {Page} from '../../../domain/lists';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT, toSequencePage} from '../../http/paging';

interface EventRow extends Omit<CalendarEvent, 'start'> {
    sequence: number;
    startsAt: number;
}

interface EventQueries {
    /** Soonest first. The month is the cooperative's. */
    inMonth(month: string): CalendarEvent[];
    page(cursor: number): Page<CalendarEvent>;
    save(event: Omit<CalendarEvent, 'id'>): CalendarEvent;
    remove(code: string): void;
}

const COLUMNS = 'sequence, id, code, title, starts_at AS startsAt, place, description';

export function eventQueries({db, settings}: Context): EventQueries {
    const zone = settings.TIME_ZONE;
    const selectBetween = db.prepare<{from: number; to: number}, EventRow>(`
        SELECT ${COLUMNS} FROM calendar_events WHERE starts_at BETWEEN :from AND :to ORDER BY starts_at, sequence
    `);
    const selectPage = db.prepare<{cursor: number}, EventRow>(`
        SELECT ${COLUMNS} FROM calendar_events WHERE sequence < :cursor ORDER BY sequence DESC LIMIT ${PAGE_LIMIT}
    `);
    const saveEvent = db.prepare<Omit<EventRow, 'sequence'>, EventRow>(`
        INSERT INTO calendar_events (id, code, title, starts_at, place, description)
        VALUES (:id, :code, :title, :startsAt, :place, :description)
        ON CONFLICT (code) DO UPDATE
        SET title = :title, starts_at = :startsAt, place = :place, description = :description
        RETURNING ${COLUMNS}
    `);
    const deleteEvent = db.prepare<{code: string}>('DELETE FROM calendar_events WHERE code = :code RETURNING code');

    function toEvent({id, code, title, startsAt, place, description}: EventRow): CalendarEvent {
        const start = toOffsetInstant(DateTime.fromMillis(startsAt, {zone}));
        return {id, code, title, start, place, description};
    }

    return {
        inMonth(month) {
            const first = DateTime.fromISO(month, {zone});
            return selectBetween.all({from: first.toMillis(), to: first.endOf('month').toMillis()}).map(toEvent);
        },
        page: cursor => toSequencePage(selectPage.all({cursor}), toEvent),
        save: ({start, ...event}) =>
            toEvent(found(saveEvent.get({...event, id: randomUUID(), startsAt: Date.parse(start)}))),
        remove(code) {
            found(deleteEvent.get({code}));
        },
    };
}
