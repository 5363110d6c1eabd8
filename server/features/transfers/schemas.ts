import {z} from 'zod';
import {transferSchema, transferStatusSchema} from '../../../domain/transfers';
import {moveSchema, queuedMemberSchema} from '../queues/queues';

/** As in a ledger file, which has to be able to name the same entry. */
const MAX_REFERENCE_LENGTH = 40;

export const queuedTransferSchema = transferSchema.extend({
    member: queuedMemberSchema,
    branch: z.string(),
    accountNumber: z.string(),
    reference: z.string().nullable(),
});
export type QueuedTransfer = z.infer<typeof queuedTransferSchema>;

export const answerSchema = moveSchema(transferStatusSchema).extend({
    /** That of the ERP's ledger entry. A transfer that is done needs one. */
    reference: z.string().trim().normalize().max(MAX_REFERENCE_LENGTH).nullish(),
});
export type Answer = z.infer<typeof answerSchema>;
