import {z} from 'zod';
import {instantSchema} from './dates';
import {pageOf} from './lists';
import {measurementsSchema} from './weights';

/** In the order in which a load goes through them. */
export const LOAD_STATUSES = ['in_queue', 'sampling', 'weighing', 'unloaded', 'closed'] as const;
export type LoadStatus = (typeof LOAD_STATUSES)[number];

export const ticketSchema = measurementsSchema.extend({
    id: z.string(),
    memberId: z.string(),
    number: z.string(),
    product: z.string(),
    harvestYear: z.int(),
    date: instantSchema,
    unitCode: z.string(),
    unitName: z.string(),
    plate: z.string().nullable(),
    netKg: z.int().nullable(),
    adjustedNetKg: z.int().nullable(),
    loadStatus: z.enum(LOAD_STATUSES),
});
export type Ticket = z.infer<typeof ticketSchema>;

/** A ticket adds to the weights once it has an adjusted net weight. */
const totalsSchema = z.object({tickets: z.int(), adjustedNetKg: z.int(), discountKg: z.int()});
export type TicketTotals = z.infer<typeof totalsSchema>;

/** A member's tickets of one product and harvest year, added up. */
const cropSchema = totalsSchema.extend({harvestYear: z.int(), product: z.string()});
export type Crop = z.infer<typeof cropSchema>;

export const ticketPageSchema = pageOf(ticketSchema).extend({
    /** Of the whole filter, not of the page. */
    totals: totalsSchema,
    /** All that the member can filter by, newest harvest year first. */
    crops: z.array(cropSchema),
});
export type TicketPage = z.infer<typeof ticketPageSchema>;

export interface TicketFilter {
    harvestYear?: number;
    product?: string;
}

export function matchesFilter({harvestYear, product}: Ticket | Crop, filter: TicketFilter): boolean {
    return (
        (filter.harvestYear === undefined || filter.harvestYear === harvestYear) &&
        (filter.product === undefined || filter.product === product)
    );
}

export function totalsOf(crops: Crop[], filter: TicketFilter): TicketTotals {
    const matching = crops.filter(crop => matchesFilter(crop, filter));
    const sumOf = (figure: keyof TicketTotals): number => matching.reduce((sum, crop) => sum + crop[figure], 0);
    return {tickets: sumOf('tickets'), adjustedNetKg: sumOf('adjustedNetKg'), discountKg: sumOf('discountKg')};
}

/** 2026 is `2026/27`. */
export function harvestYearLabel(harvestYear: number): string {
    return `${harvestYear}/${String(harvestYear + 1).slice(-2)}`;
}
