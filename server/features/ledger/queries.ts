import {addDays} from '../../../domain/dates';
import type {AccountBalance, Entry, Period, Statement} from '../../../domain/statement';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT} from '../../http/paging';

/** An entry's place in its statement. */
interface Position {
    date: string;
    sequence: number;
}

type Totals = Pick<Statement, 'creditsCents' | 'debitsCents'>;

interface LedgerQueries {
    balanceOf(memberId: string): AccountBalance;
    totalsOf(memberId: string, period: Period): Totals;
    /** Newest first, from the end of the period or from the entry that precedes `before`. */
    entriesOf(memberId: string, period: Period, before?: Position): Array<Entry & Position>;
}

const NO_TOTALS: Totals = {creditsCents: 0, debitsCents: 0};

export function ledgerQueries({db}: Context): LedgerQueries {
    const selectBalance = db.prepare<{memberId: string}, {cents: number}>(`
        SELECT credits_so_far - debits_so_far AS cents
        FROM ledger_entries
        WHERE member_id = :memberId
        ORDER BY date DESC, sequence DESC
        LIMIT 1
    `);
    const selectPending = db.prepare<{memberId: string}, {count: number; cents: number}>(`
        SELECT count(*) AS count, coalesce(sum(amount), 0) AS cents
        FROM transfers
        WHERE member_id = :memberId AND status = 'pending'
    `);
    const selectTotalsUpTo = db.prepare<{memberId: string; date: string}, Totals>(`
        SELECT credits_so_far AS creditsCents, debits_so_far AS debitsCents
        FROM ledger_entries
        WHERE member_id = :memberId AND date <= :date
        ORDER BY date DESC, sequence DESC
        LIMIT 1
    `);
    const selectEntries = db.prepare<{memberId: string; from: string} & Position, Entry & Position>(`
        SELECT sequence, id, date, description, amount AS amountCents, credits_so_far - debits_so_far AS balanceCents
        FROM ledger_entries
        WHERE member_id = :memberId AND date >= :from AND (date, sequence) < (:date, :sequence) AND amount <> 0
        ORDER BY date DESC, sequence DESC
        LIMIT ${PAGE_LIMIT}
    `);

    return {
        balanceOf(memberId) {
            const balanceCents = selectBalance.get({memberId})?.cents ?? 0;
            const pending = found(selectPending.get({memberId}));
            return {balanceCents, availableCents: balanceCents - pending.cents, pendingTransfers: pending.count};
        },
        totalsOf(memberId, {from, to}) {
            const atStart = selectTotalsUpTo.get({memberId, date: addDays(from, -1)}) ?? NO_TOTALS;
            const atEnd = selectTotalsUpTo.get({memberId, date: to}) ?? NO_TOTALS;
            return {
                creditsCents: atEnd.creditsCents - atStart.creditsCents,
                debitsCents: atEnd.debitsCents - atStart.debitsCents,
            };
        },
        entriesOf(memberId, {from, to}, before) {
            const end = before && before.date <= to ? before : {date: to, sequence: Number.MAX_SAFE_INTEGER};
            return selectEntries.all({memberId, from, ...end});
        },
    };
}
