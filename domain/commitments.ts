import {z} from 'zod';
import {dateSchema} from './dates';
import {pageOf} from './lists';

export const COMMITMENT_KINDS = ['payable', 'receivable'] as const;
export type CommitmentKind = (typeof COMMITMENT_KINDS)[number];

export const COMMITMENT_STATUSES = ['open', 'paid', 'overdue'] as const;

const commitmentSchema = z.object({
    id: z.string(),
    description: z.string(),
    dueDate: dateSchema,
    amountCents: z.int(),
    kind: z.enum(COMMITMENT_KINDS),
    status: z.enum(COMMITMENT_STATUSES),
});
export type Commitment = z.infer<typeof commitmentSchema>;

/** Of all that is not paid yet, whatever the page or the filter. */
const totalsSchema = z.object({payableCents: z.int(), receivableCents: z.int()});
export type CommitmentTotals = z.infer<typeof totalsSchema>;

export const commitmentPageSchema = pageOf(commitmentSchema).extend(totalsSchema.shape);
export type CommitmentPage = z.infer<typeof commitmentPageSchema>;

export const nextCommitmentSchema = z.object({commitment: commitmentSchema.nullable()});
export type NextCommitment = z.infer<typeof nextCommitmentSchema>;
