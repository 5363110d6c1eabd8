import type {Page} from '../../../domain/lists';
import type {Context} from '../../context';
import {PAGE_LIMIT, toSequencePage} from '../../http/paging';

interface QueueQuery {
    status?: string;
    cursor: number;
}

export type ReadQueue<Item> = (query: QueueQuery) => Page<Item>;

/** Pages through a `SELECT … FROM …`, newest first. With one statement for both cases, SQLite would skip the index. */
export function queueReader<Row extends {sequence: number}, Item>(
    {db}: Context,
    select: string,
    toItem: (row: Row) => Item,
): ReadQueue<Item> {
    const selectAll = db.prepare<QueueQuery, Row>(`
        ${select} WHERE sequence < :cursor ORDER BY sequence DESC LIMIT ${PAGE_LIMIT}
    `);
    const selectByStatus = db.prepare<QueueQuery, Row>(`
        ${select} WHERE status = :status AND sequence < :cursor ORDER BY sequence DESC LIMIT ${PAGE_LIMIT}
    `);

    return query => toSequencePage((query.status ? selectByStatus : selectAll).all(query), toItem);
}
