import {fromThousandths} from '../../../domain/quantities';
import type {Reservation} from '../../../domain/reservations';
import type {Context} from '../../context';
import {PAGE_LIMIT} from '../../http/paging';

/** A reservation's place in the list. */
export interface Position {
    isActive: number;
    sequence: number;
}

interface ReservationQueries {
    /** Active ones first, and newest first within that. */
    after(position: Position, memberId: string): Array<Reservation & Position>;
}

export function reservationQueries({db}: Context): ReservationQueries {
    const selectPage = db.prepare<Position & {memberId: string}, Reservation & Position>(`
        SELECT status = 'active' AS isActive, sequence, id, item, quantity, unit, status
        FROM reservations
        WHERE member_id = :memberId AND (isActive, sequence) < (:isActive, :sequence)
            AND NOT (isActive AND quantity = 0)
        ORDER BY isActive DESC, sequence DESC
        LIMIT ${PAGE_LIMIT}
    `);

    return {
        after: (position, memberId) =>
            selectPage.all({...position, memberId}).map(row => ({...row, quantity: fromThousandths(row.quantity)})),
    };
}
