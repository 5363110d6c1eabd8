import {z} from 'zod';
import {instantSchema} from './dates';

export const quoteSchema = z.object({
    symbol: z.string(),
    name: z.string(),
    unit: z.string(),
    /** In reais. */
    price: z.number(),
    changePct: z.number(),
    asOf: instantSchema,
    delayed: z.boolean(),
    /** Lets a saved quote turn delayed on a phone that has no signal, and knows no trading days. */
    freshUntil: instantSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export function isDelayedAt(now: number, freshUntil: string): boolean {
    return now >= Date.parse(freshUntil);
}
