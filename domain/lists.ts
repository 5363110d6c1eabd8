import {z} from 'zod';

export interface ItemList<Item> {
    items: Item[];
}

export interface Page<Item> extends ItemList<Item> {
    nextCursor: string | null;
}

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{items: z.ZodArray<Item>}> {
    return z.object({items: z.array(item)});
}

export function pageOf<Item extends z.ZodType>(
    item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> {
    return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

/** Groups come in the order of their first items. */
export function groupedBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key) ?? [];
        group.push(item);
        groups.set(key, group);
    }
    return groups;
}
