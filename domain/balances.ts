import {z} from 'zod';
import {MEASURES, precisionProblem} from './quantities';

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

/** Why this quantity of a product cannot go on a pickup, as a field code. */
export function bookingProblem(quantity: number, balance: Balance): string | null {
    if (quantity <= 0) {
        return 'notPositive';
    }
    if (quantity > balance.freeToBook) {
        return 'exceedsBalance';
    }
    return precisionProblem(quantity, balance.unit);
}
