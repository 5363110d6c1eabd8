import {z} from 'zod';
import {pageOf} from './lists';
import {referenceSchema} from './requests';
import {LOAD_STATUSES, ticketSchema} from './tickets';
import {unitPlaceSchema} from './units';

/** A ticket that may be a family member's, and so names its owner. */
export const loadSchema = ticketSchema.extend({memberName: z.string()});
export type Load = z.infer<typeof loadSchema>;

/** `under_way` stands for every status but `closed`. */
export const STATUS_FILTERS = ['under_way', ...LOAD_STATUSES] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export const loadFilterSchema = z.object({
    family: z.stringbool().optional(),
    holderId: referenceSchema.optional(),
    status: z.enum(STATUS_FILTERS).optional(),
});
export type LoadFilter = z.infer<typeof loadFilterSchema>;

const daySummarySchema = z.object({
    loadsToday: z.int(),
    /** Whichever day they arrived. */
    underWay: z.int(),
    /** The adjusted net weight of today's closed loads. */
    deliveredKg: z.int(),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

export const loadPageSchema = pageOf(loadSchema).extend({
    /** Of the chosen members, whatever status was asked for. */
    summary: daySummarySchema,
});
export type LoadPage = z.infer<typeof loadPageSchema>;

/** The distance is in a straight line. */
export const nearbyUnitSchema = unitPlaceSchema.extend({distanceKm: z.int()});
export type NearbyUnit = z.infer<typeof nearbyUnitSchema>;
