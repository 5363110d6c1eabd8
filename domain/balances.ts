import {z} from 'zod';
import {instantSchema} from './dates';
import {listOf} from './lists';
import {MEASURES, precisionProblem} from './quantities';

export const productCodeSchema = z.string().min(1).max(100);

export const balanceSchema = z.object({
    productCode: z.string(),
    product: z.string(),
    isSeed: z.boolean(),
    unit: z.enum(MEASURES),
    contracted: z.number(),
    withdrawn: z.number(),
    remaining: z.number(),
    booked: z.number(),
    freeToBook: z.number(),
});
export type Balance = z.infer<typeof balanceSchema>;

const withdrawalSchema = z.object({
    pickupId: z.string(),
    code: z.string(),
    handedOutAt: instantSchema,
    quantity: z.number(),
});

/** The items and `other` always add up to the product's withdrawn figure. */
export const withdrawalsSchema = listOf(withdrawalSchema).extend({
    /** What left without a pickup. Negative when the ERP corrected the figure downwards. */
    other: z.number(),
});
export type Withdrawals = z.infer<typeof withdrawalsSchema>;

/** Why this quantity of a product cannot go on a pickup, as a field code. */
export function bookingProblem(quantity: number, balance: Balance): string | null {
    if (!balance.isSeed) {
        return 'notSeed';
    }
    if (quantity <= 0) {
        return 'notPositive';
    }
    if (quantity > balance.freeToBook) {
        return 'exceedsBalance';
    }
    return precisionProblem(quantity, balance.unit);
}
