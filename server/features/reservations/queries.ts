import type {Page} from '../../../domain/lists';
import {fromThousandths} from '../../../domain/quantities';
import type {Reservation} from '../../../domain/reservations';
import type {Context} from '../../context';
import {PAGE_LIMIT, type SortedCursor, TOP_OF_LIST, toSortedPage} from '../../http/paging';

interface ReservationRow extends Reservation {
    isActive: number;
    sequence: number;
}

interface ReservationQueries {
    /** Active ones first, and newest first within that. */
    pageOf(memberId: string, cursor?: SortedCursor): Page<Reservation>;
}

export function reservationQueries({db}: Context): ReservationQueries {
    const selectPage = db.prepare<SortedCursor & {memberId: string}, ReservationRow>(`
        SELECT status = 'active' AS isActive, sequence, id, item, quantity, unit, status
        FROM reservations
        WHERE member_id = :memberId AND (isActive, sequence) < (:sortKey, :sequence)
            AND NOT (isActive AND quantity = 0)
        ORDER BY isActive DESC, sequence DESC
        LIMIT ${PAGE_LIMIT}
    `);

    return {
        pageOf: (memberId, cursor = TOP_OF_LIST) =>
            toSortedPage(selectPage.all({...cursor, memberId}), row => row.isActive, toReservation),
    };
}

function toReservation({id, item, quantity, unit, status}: ReservationRow): Reservation {
    return {id, item, quantity: fromThousandths(quantity), unit, status};
}
