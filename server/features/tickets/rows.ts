import {toInstant} from '../../../domain/dates';
import type {Load} from '../../../domain/reception';
import type {Ticket} from '../../../domain/tickets';
import {PAGE_LIMIT} from '../../http/paging';

export const TICKET_COLUMNS = `
    tickets.id, member_id AS memberId, number, product, harvest_year AS harvestYear, plate,
    unit_code AS unitCode, (SELECT name FROM units WHERE code = unit_code) AS unitName,
    gross_kg AS grossKg, tare_kg AS tareKg, gross_kg - tare_kg AS netKg,
    moisture_pct AS moisturePct, impurity_pct AS impurityPct, adjusted_net_kg AS adjustedNetKg,
    load_status AS loadStatus, arrived_at AS arrivedAt, sequence
`;

export const LOAD_COLUMNS = `${TICKET_COLUMNS}, (SELECT name FROM members WHERE id = member_id) AS memberName`;

/** Ends a `WHERE` clause. */
export const PAGE_AFTER_CURSOR = `
    (arrived_at, sequence) < (:sortKey, :sequence)
    ORDER BY arrived_at DESC, sequence DESC
    LIMIT ${PAGE_LIMIT}
`;

export type TicketRow = Omit<Ticket, 'date'> & {arrivedAt: number; sequence: number};
export type LoadRow = TicketRow & {memberName: string};

export function toTicket({arrivedAt, sequence: _sequence, ...ticket}: TicketRow): Ticket {
    return {...ticket, date: toInstant(arrivedAt)};
}

export function toLoad(row: LoadRow): Load {
    return {...toTicket(row), memberName: row.memberName};
}
