import {z} from 'zod';
import type {Page} from '../../domain/lists';

const PAGE_SIZE = 50;

/** The `LIMIT` of a paged query. The extra row tells whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** For lists in order of arrival, read with `WHERE sequence < :cursor ORDER BY sequence DESC`. */
export const sequenceQuerySchema = z.object({
    cursor: z.coerce.number().int().positive().default(Number.MAX_SAFE_INTEGER),
});

/** A place in a list that is sorted by a number, such as a moment. The order of arrival settles a tie. */
export interface SortedCursor {
    sortKey: number;
    sequence: number;
}

export const TOP_OF_LIST: SortedCursor = {sortKey: Number.MAX_SAFE_INTEGER, sequence: 0};

/** For lists read with `WHERE (column, sequence) < (:sortKey, :sequence) ORDER BY column DESC, sequence DESC`. */
export const sortedQuerySchema = z.object({
    cursor: z
        .string()
        .regex(/^-?\d{1,15}_\d{1,15}$/)
        .transform((cursor): SortedCursor => {
            const [sortKey, sequence] = cursor.split('_');
            return {sortKey: Number(sortKey), sequence: Number(sequence)};
        })
        .optional(),
});

export function toSequencePage<Row extends {sequence: number}, Item>(
    rows: Row[],
    toItem: (row: Row) => Item,
): Page<Item> {
    return toPage(rows, row => row.sequence, toItem);
}

export function toSortedPage<Row extends {sequence: number}, Item>(
    rows: Row[],
    sortKeyOf: (row: Row) => number,
    toItem: (row: Row) => Item,
): Page<Item> {
    return toPage(rows, row => `${sortKeyOf(row)}_${row.sequence}`, toItem);
}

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
