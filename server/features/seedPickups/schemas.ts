import {z} from 'zod';
import {productCodeSchema} from '../../../domain/balances';
import {pickupItemSchema, pickupSchema} from '../../../domain/seedPickups';

/** Staff's own words, which the member reads. */
export const reasonSchema = z.string().trim().min(1).max(500);

const staffItemSchema = pickupItemSchema.extend({
    /** The most that can be handed out: `quantity`, or what remains if that is less. 0 unless the pickup is open. */
    available: z.number(),
});
export type StaffItem = z.infer<typeof staffItemSchema>;

/** A pickup with what the counter needs besides the pass. */
export const staffPickupSchema = pickupSchema.extend({
    member: z.object({id: z.string(), registration: z.string(), name: z.string()}),
    items: z.array(staffItemSchema),
});
export type StaffPickup = z.infer<typeof staffPickupSchema>;

/** The slot's start and the pickup's sequence, as `1799751600000_42`. */
const cursorSchema = z
    .string()
    .regex(/^\d{1,15}_\d{1,15}$/)
    .transform(cursor => {
        const [startsAt, sequence] = cursor.split('_');
        return {startsAt: Number(startsAt), sequence: Number(sequence)};
    });
export type Cursor = z.infer<typeof cursorSchema>;

export function cursorText({startsAt, sequence}: Cursor): string {
    return `${startsAt}_${sequence}`;
}

export const pickupFilterSchema = z.object({
    productCode: productCodeSchema.optional(),
    cursor: cursorSchema.optional(),
});
export type PickupFilter = z.infer<typeof pickupFilterSchema>;
