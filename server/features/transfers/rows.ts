import {toInstant} from '../../../domain/dates';
import type {Language} from '../../../domain/languages';
import {accountName, type Transfer} from '../../../domain/transfers';
import {lastDigitsOf} from '../bankAccounts/queries';
import type {QueuedTransfer} from './schemas';

export interface TransferRow extends Pick<Transfer, 'id' | 'bank' | 'amountCents' | 'note' | 'status' | 'staffNote'> {
    sequence: number;
    memberId: string;
    registration: string;
    memberName: string;
    language: Language;
    accountLabel: string;
    branch: string;
    accountNumber: string;
    reference: string | null;
    createdAt: number;
    answeredAt: number | null;
}

export function toTransfer(row: TransferRow): Transfer {
    return {
        id: row.id,
        receiptCode: receiptCodeOf(row),
        destAccount: accountName({label: row.accountLabel, lastDigits: lastDigitsOf(row.accountNumber)}),
        bank: row.bank,
        amountCents: row.amountCents,
        note: row.note,
        status: row.status,
        staffNote: row.staffNote,
        createdAt: toInstant(row.createdAt),
        answeredAt: row.answeredAt === null ? null : toInstant(row.answeredAt),
    };
}

export function toQueuedTransfer(row: TransferRow): QueuedTransfer {
    const {registration, memberName, branch, accountNumber, reference} = row;
    return {...toTransfer(row), member: {registration, name: memberName}, branch, accountNumber, reference};
}

export function receiptCodeOf({id}: TransferRow): string {
    return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}
