import type {Context} from '../../context';

const DIGITS_SHOWN = 4;

export interface BankAccountRow {
    id: string;
    label: string;
    bank: string;
    branch: string;
    number: string;
}

interface BankAccountQueries {
    activeOf(memberId: string): BankAccountRow[];
}

export function bankAccountQueries({db}: Context): BankAccountQueries {
    const selectActive = db.prepare<{memberId: string}, BankAccountRow>(`
        SELECT id, label, bank, branch, number
        FROM bank_accounts
        WHERE member_id = :memberId AND active
        ORDER BY label, reference
    `);

    return {activeOf: memberId => selectActive.all({memberId})};
}

/** All that a phone is told of an account's number. */
export function lastDigitsOf(accountNumber: string): string {
    // Some banks write a check digit of 10 as a letter.
    return accountNumber.replace(/[^\da-z]/gi, '').slice(-DIGITS_SHOWN);
}
