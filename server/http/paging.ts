import {z} from 'zod';
import type {Page} from '../../domain/lists';

const PAGE_SIZE = 50;

/** The `LIMIT` of a paged query. The extra row tells whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** For lists in order of arrival, read with `WHERE sequence < :cursor ORDER BY sequence DESC`. */
export const sequenceQuerySchema = z.object({
    cursor: z.coerce.number().int().positive().default(Number.MAX_SAFE_INTEGER),
});

export function toPage<Row, Item>(
    rows: Row[],
    cursorOf: (row: Row) => string | number,
    toItem: (row: Row) => Item,
): Page<Item> {
    const shown = rows.slice(0, PAGE_SIZE);
    const last = shown.at(-1);
    return {
        items: shown.map(row => toItem(row)),
        nextCursor: last && rows.length > PAGE_SIZE ? String(cursorOf(last)) : null,
    };
}
