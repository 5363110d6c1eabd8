import {accountName, type Transfer, type TransferStatus} from '../../../domain/transfers';
import {lastDigitsOf} from '../bankAccounts/queries';
import {memberOf, type RequestRow, toMemberRequest} from '../queues/requestRows';
import type {QueuedTransfer} from './schemas';

export interface TransferRow extends RequestRow<TransferStatus> {
    accountLabel: string;
    bank: string;
    branch: string;
    accountNumber: string;
    amountCents: number;
    note: string | null;
    reference: string | null;
}

export function toTransfer(row: TransferRow): Transfer {
    return {
        ...toMemberRequest(row),
        receiptCode: receiptCodeOf(row),
        destAccount: accountName({label: row.accountLabel, lastDigits: lastDigitsOf(row.accountNumber)}),
        bank: row.bank,
        amountCents: row.amountCents,
        note: row.note,
    };
}

export function toQueuedTransfer(row: TransferRow): QueuedTransfer {
    const {branch, accountNumber, reference} = row;
    return {...toTransfer(row), member: memberOf(row), branch, accountNumber, reference};
}

export function receiptCodeOf({id}: TransferRow): string {
    return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}
