import {toInstant, toInstantOrNull} from '../../../domain/dates';
import {fromThousandths, type Measure} from '../../../domain/quantities';
import type {Pickup} from '../../../domain/seedPickups';
import type {StaffItem, StaffPickup} from './schemas';

export const SELECT_PICKUPS = `
    SELECT
        pickups.sequence, pickups.id, pickups.code, status, driver_name AS driverName, plate,
        pickups.created_at AS createdAt, handed_out_at AS handedOutAt,
        cancelled_by AS cancelledBy, cancel_reason AS cancelReason,
        member_id AS memberId, members.registration, members.name AS memberName,
        slot_id AS slotId, starts_at AS startsAt, local_start AS start, local_end AS "end",
        local_cancel_deadline AS cancelDeadline, capacity, booked,
        unit_code AS unitCode, units.name AS unitName, units.address, latitude, longitude
    FROM seed_pickups AS pickups
    JOIN members ON members.id = pickups.member_id
    JOIN slots ON slots.id = pickups.slot_id
    JOIN units ON units.code = slots.unit_code
`;

export interface PickupRow {
    sequence: number;
    id: string;
    code: string;
    status: Pickup['status'];
    driverName: string | null;
    plate: string | null;
    createdAt: number;
    handedOutAt: number | null;
    cancelledBy: Pickup['cancelledBy'];
    cancelReason: string | null;
    memberId: string;
    registration: string;
    memberName: string;
    slotId: string;
    startsAt: number;
    start: string;
    end: string;
    cancelDeadline: string;
    capacity: number;
    booked: number;
    unitCode: string;
    unitName: string;
    address: string;
    latitude: number;
    longitude: number;
}

export interface ItemRow {
    productCode: string;
    product: string;
    unit: Measure;
    quantity: number;
    handedOut: number | null;
    available: number;
    overBalance: number;
}

export function toPickup(row: PickupRow, items: ItemRow[]): StaffPickup {
    const {unitCode, start, end, capacity, booked, address, latitude, longitude} = row;
    return {
        id: row.id,
        code: row.code,
        status: row.status,
        member: {id: row.memberId, registration: row.registration, name: row.memberName},
        items: items.map(toItem),
        slot: {id: row.slotId, unitCode, start, end, capacity, booked},
        unit: {code: unitCode, name: row.unitName, address, latitude, longitude},
        cancelDeadline: row.cancelDeadline,
        overBalance: items.some(item => item.overBalance === 1),
        driverName: row.driverName,
        plate: row.plate,
        createdAt: toInstant(row.createdAt),
        handedOutAt: toInstantOrNull(row.handedOutAt),
        cancelledBy: row.cancelledBy,
        cancelReason: row.cancelReason,
    };
}

function toItem(row: ItemRow): StaffItem {
    return {
        productCode: row.productCode,
        product: row.product,
        unit: row.unit,
        quantity: fromThousandths(row.quantity),
        handedOut: row.handedOut === null ? null : fromThousandths(row.handedOut),
        available: fromThousandths(row.available),
    };
}
