import {randomUUID} from 'node:crypto';
import type {Slot} from '../../../domain/units';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {QuickZone} from '../../quickZone';
import {bookingWindow, localTimesOf, type Period} from './schedule';
import type {StaffSlot} from './schemas';

/** Stands for the slots of a unit that start in a period. */
export interface UnitPeriod extends Period {
    unitCode: string;
}

interface NewSlots {
    unitCode: string;
    timeZone: string;
    periods: Period[];
    capacity: number;
}

interface StaffSlotRow extends Slot {
    closed: number;
}

interface SlotQueries {
    /** Those of every unit when given null. */
    onOffer(unitCode: string | null): Slot[];
    within(period: UnitPeriod): StaffSlot[];
    byId(id: string): StaffSlot;
    /** Returns how many did not exist yet. */
    addMissing(slots: NewSlots): number;
    update(slot: StaffSlot): void;
    /** Returns how many were open. */
    closeWithin(period: UnitPeriod): number;
    /** The slots keep their moments, and read differently. */
    showInTimeZone(unitCode: string, timeZone: string): void;
}

const SLOT_COLUMNS = 'id, unit_code AS unitCode, local_start AS start, local_end AS "end", capacity, booked';

export function slotQueries({db, clock}: Context): SlotQueries {
    const selectOnOffer = db.prepare<Period & {unitCode: string | null}, Slot>(`
        SELECT ${SLOT_COLUMNS}
        FROM slots
        WHERE starts_at >= :from AND starts_at < :to AND (:unitCode IS NULL OR unit_code = :unitCode) AND NOT closed
        ORDER BY starts_at, unit_code
    `);
    const selectWithin = db.prepare<UnitPeriod, StaffSlotRow>(`
        SELECT ${SLOT_COLUMNS}, closed
        FROM slots
        WHERE unit_code = :unitCode AND starts_at >= :from AND starts_at < :to
        ORDER BY starts_at
    `);
    const selectById = db.prepare<{id: string}, StaffSlotRow>(`
        SELECT ${SLOT_COLUMNS}, closed FROM slots WHERE id = :id
    `);
    const selectPeriods = db.prepare<{unitCode: string}, Period & {id: string}>(`
        SELECT id, starts_at AS "from", ends_at AS "to" FROM slots WHERE unit_code = :unitCode
    `);
    const insertSlot = db.prepare(`
        INSERT INTO slots (id, unit_code, starts_at, ends_at, local_start, local_end, local_cancel_deadline, capacity)
        VALUES (:id, :unitCode, :from, :to, :localStart, :localEnd, :localCancelDeadline, :capacity)
        ON CONFLICT (unit_code, starts_at) DO NOTHING
    `);
    const updateSlot = db.prepare('UPDATE slots SET capacity = :capacity, closed = :closed WHERE id = :id');
    const updateLocalTimes = db.prepare(`
        UPDATE slots SET local_start = :localStart, local_end = :localEnd, local_cancel_deadline = :localCancelDeadline
        WHERE id = :id
    `);
    const closeSlots = db.prepare(`
        UPDATE slots SET closed = 1
        WHERE unit_code = :unitCode AND starts_at >= :from AND starts_at < :to AND NOT closed
    `);

    return {
        onOffer: unitCode => selectOnOffer.all({unitCode, ...bookingWindow(clock())}),
        within: period => selectWithin.all(period).map(toStaffSlot),
        byId: id => toStaffSlot(found(selectById.get({id}))),
        addMissing({unitCode, timeZone, periods, capacity}) {
            const zone = new QuickZone(timeZone);
            let added = 0;
            for (const period of periods) {
                const localTimes = localTimesOf(period, zone);
                added += insertSlot.run({id: randomUUID(), unitCode, capacity, ...period, ...localTimes}).changes;
            }
            return added;
        },
        update({id, capacity, closed}) {
            updateSlot.run({id, capacity, closed: Number(closed)});
        },
        closeWithin: period => closeSlots.run(period).changes,
        showInTimeZone(unitCode, timeZone) {
            const zone = new QuickZone(timeZone);
            for (const slot of selectPeriods.all({unitCode})) {
                updateLocalTimes.run({id: slot.id, ...localTimesOf(slot, zone)});
            }
        },
    };
}

function toStaffSlot(row: StaffSlotRow): StaffSlot {
    return {...row, closed: row.closed === 1};
}
