import {z} from 'zod';
import {addDays, dateSchema} from './dates';
import {pageOf} from './lists';

export const DEFAULT_STATEMENT_DAYS = 30;

/** Both dates are included. */
export interface Period {
    from: string;
    to: string;
}

export function periodEndingOn(to: string, days: number): Period {
    return {from: addDays(to, 1 - days), to};
}

const entrySchema = z.object({
    id: z.string(),
    date: dateSchema,
    description: z.string(),
    /** Negative for a debit. */
    amountCents: z.int(),
    balanceCents: z.int(),
});
export type Entry = z.infer<typeof entrySchema>;

const accountBalanceSchema = z.object({
    balanceCents: z.int(),
    /** The balance less the pending transfers. */
    availableCents: z.int(),
    pendingTransfers: z.int(),
});
export type AccountBalance = z.infer<typeof accountBalanceSchema>;

/** The balances are today's, whatever the period. Credits and debits are those of the whole period, and both positive. */
export const statementSchema = pageOf(entrySchema).extend({
    ...accountBalanceSchema.shape,
    from: dateSchema,
    to: dateSchema,
    creditsCents: z.int(),
    debitsCents: z.int(),
});
export type Statement = z.infer<typeof statementSchema>;
