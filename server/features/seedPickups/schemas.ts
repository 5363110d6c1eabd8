import {z} from 'zod';
import {productCodeSchema} from '../../../domain/balances';
import {pickupItemSchema, pickupSchema} from '../../../domain/seedPickups';
import {sortedQuerySchema} from '../../http/paging';
import {filledText} from '../../http/staffRecords';

/** Staff's own words, which the member reads. */
export const reasonSchema = filledText(500);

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

export const pickupFilterSchema = z.object({
    productCode: productCodeSchema.optional(),
    ...sortedQuerySchema.shape,
});
export type PickupFilter = z.infer<typeof pickupFilterSchema>;
