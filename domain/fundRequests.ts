import {z} from 'zod';
import {dateSchema, enteredDateSchema} from './dates';
import {amountCentsSchema} from './money';
import {mayBeLeftOut} from './optional';
import {memberRequestSchema, referenceSchema} from './requests';

/** R$ 10,000,000 */
export const MAX_FUND_CENTS = 1_000_000_000;

export const fundPurposeSchema = z.object({code: z.string(), label: z.string()});
export type FundPurpose = z.infer<typeof fundPurposeSchema>;

/** Only the server knows the cooperative's today, so it alone checks that the date is not past. */
export const newFundRequestSchema = z.object({
    amountCents: amountCentsSchema.max(MAX_FUND_CENTS),
    purpose: referenceSchema,
    desiredDate: enteredDateSchema,
    holderId: mayBeLeftOut(referenceSchema),
});
export type NewFundRequest = z.infer<typeof newFundRequestSchema>;

export const fundStatusSchema = z.enum(['submitted', 'approved', 'rejected', 'paid']);
export type FundStatus = z.infer<typeof fundStatusSchema>;

export const fundRequestSchema = memberRequestSchema.extend({
    status: fundStatusSchema,
    amountCents: z.int(),
    purpose: z.string(),
    purposeLabel: z.string(),
    desiredDate: dateSchema,
    holderName: z.string(),
    /** The short name of whoever asked for the holder. Null when the holder asked. */
    delegateName: z.string().nullable(),
});
export type FundRequest = z.infer<typeof fundRequestSchema>;
