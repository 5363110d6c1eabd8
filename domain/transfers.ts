import {z} from 'zod';
import {amountCentsSchema} from './money';
import {memberRequestSchema, referenceSchema} from './requests';
import {codeSchema} from './signIn';

export const MAX_NOTE_LENGTH = 140;

export const bankAccountSchema = z.object({
    id: z.string(),
    label: z.string(),
    bank: z.string(),
    lastDigits: z.string(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

/** `Farm account · ••4471` */
export function accountName({label, lastDigits}: Pick<BankAccount, 'label' | 'lastDigits'>): string {
    return `${label} · ••${lastDigits}`;
}

const transferDraftSchema = z.object({
    bankAccountId: referenceSchema,
    amountCents: amountCentsSchema,
    note: z
        .string()
        .trim()
        .max(MAX_NOTE_LENGTH)
        .nullish()
        .transform(note => note || null),
});
export type TransferDraft = z.infer<typeof transferDraftSchema>;

export const newTransferSchema = transferDraftSchema.extend({code: codeSchema});
export type NewTransfer = z.infer<typeof newTransferSchema>;

/** A draft that an account with so much available can send. */
export function draftWithin(availableCents: number): typeof transferDraftSchema {
    return transferDraftSchema.extend({
        amountCents: amountCentsSchema.refine(cents => cents <= availableCents, 'exceedsBalance'),
    });
}

export const transferStatusSchema = z.enum(['pending', 'done', 'rejected']);
export type TransferStatus = z.infer<typeof transferStatusSchema>;

export const transferSchema = memberRequestSchema.extend({
    /** What the member quotes to staff: `5F2C-91AB`. */
    receiptCode: z.string(),
    destAccount: z.string(),
    bank: z.string(),
    amountCents: z.int(),
    note: z.string().nullable(),
    status: transferStatusSchema,
});
export type Transfer = z.infer<typeof transferSchema>;
