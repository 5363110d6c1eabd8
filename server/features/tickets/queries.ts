import type {Page} from '../../../domain/lists';
import type {Load} from '../../../domain/reception';
import type {Crop, Ticket, TicketFilter} from '../../../domain/tickets';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {type SortedCursor, TOP_OF_LIST, toSortedPage} from '../../http/paging';
import {LOAD_COLUMNS, type LoadRow, PAGE_AFTER_CURSOR, TICKET_COLUMNS, type TicketRow, toLoad, toTicket} from './rows';

interface PageKey extends SortedCursor {
    memberId: string;
    product: string | null;
}

interface TicketQueries {
    cropsOf(memberId: string): Crop[];
    pageOf(memberId: string, filter: TicketFilter, cursor?: SortedCursor): Page<Ticket>;
    /** There is no such ticket unless it is one of these members'. */
    byId(id: string, memberIds: string[]): Load;
}

export function ticketQueries({db}: Context): TicketQueries {
    const selectCrops = db.prepare<{memberId: string}, Crop>(`
        SELECT harvest_year AS harvestYear, product, tickets, adjusted_net_kg AS adjustedNetKg, discount_kg AS discountKg
        FROM crops
        WHERE member_id = :memberId AND tickets > 0
        ORDER BY harvest_year DESC, product
    `);
    const selectOfAnyYear = db.prepare<PageKey, TicketRow>(`
        SELECT ${TICKET_COLUMNS} FROM tickets
        WHERE member_id = :memberId AND (:product IS NULL OR product = :product) AND ${PAGE_AFTER_CURSOR}
    `);
    const selectOfYear = db.prepare<PageKey & {harvestYear: number}, TicketRow>(`
        SELECT ${TICKET_COLUMNS} FROM tickets
        WHERE member_id = :memberId AND harvest_year = :harvestYear AND (:product IS NULL OR product = :product)
            AND ${PAGE_AFTER_CURSOR}
    `);
    const selectById = db.prepare<{id: string; memberIds: string}, LoadRow>(`
        SELECT ${LOAD_COLUMNS} FROM tickets
        WHERE id = :id AND member_id IN (SELECT value FROM json_each(:memberIds))
    `);

    return {
        cropsOf: memberId => selectCrops.all({memberId}),
        pageOf(memberId, {harvestYear, product = null}, cursor = TOP_OF_LIST) {
            const key = {memberId, product, ...cursor};
            const rows = harvestYear === undefined ? selectOfAnyYear.all(key) : selectOfYear.all({...key, harvestYear});
            return toSortedPage(rows, row => row.arrivedAt, toTicket);
        },
        byId: (id, memberIds) => toLoad(found(selectById.get({id, memberIds: JSON.stringify(memberIds)}))),
    };
}
