import {z} from 'zod';
import {instantSchema} from './dates';

export const unitCodeSchema = z.string().trim().min(1).max(40);

export const positionSchema = z.object({
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** A site of the cooperative, as a pickup pass names it. */
export const unitPlaceSchema = positionSchema.extend({code: z.string(), name: z.string(), address: z.string()});
export type UnitPlace = z.infer<typeof unitPlaceSchema>;

export const unitSchema = unitPlaceSchema.extend({receivesGrain: z.boolean(), hasSlots: z.boolean()});
export type Unit = z.infer<typeof unitSchema>;

/** `start` and `end` carry the unit's offset. */
export const slotSchema = z.object({
    id: z.string(),
    unitCode: z.string(),
    start: instantSchema,
    end: instantSchema,
    capacity: z.int(),
    booked: z.int(),
});
export type Slot = z.infer<typeof slotSchema>;

export function placesLeft(slot: Slot): number {
    return slot.capacity - slot.booked;
}
