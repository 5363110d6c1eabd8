import {randomUUID} from 'node:crypto';
import type {Context} from '../../context';

interface EntryKey {
    memberId: string;
    reference: string;
}

export interface Posting extends EntryKey {
    date: string;
    description: string;
    /** In cents, negative for a debit. */
    amount: number;
}

type StoredEntry = Pick<Posting, 'date' | 'amount'>;

/** Whoever saves entries has to call `addUpFrom` in the same transaction. */
interface LedgerPosting {
    find(key: EntryKey): StoredEntry | undefined;
    /** Adds the entry, or alters the one with its reference. Says whether anything changed. */
    save(posting: Posting): boolean;
    /** Renews the running totals of the member's entries of that date and later. */
    addUpFrom(memberId: string, date: string): void;
}

export function ledgerPosting({db}: Context): LedgerPosting {
    const selectEntry = db.prepare<EntryKey, StoredEntry>(`
        SELECT date, amount FROM ledger_entries WHERE member_id = :memberId AND reference = :reference
    `);
    const upsertIfChanged = db.prepare<Posting & {id: string}>(`
        INSERT INTO ledger_entries (id, member_id, reference, date, description, amount)
        VALUES (:id, :memberId, :reference, :date, :description, :amount)
        ON CONFLICT DO UPDATE SET date = :date, description = :description, amount = :amount
        WHERE (date, description, amount) <> (:date, :description, :amount)
    `);
    const updateTotals = db.prepare<{memberId: string; date: string}>(`
        WITH
            earlier AS (
                SELECT credits_so_far AS credits, debits_so_far AS debits
                FROM ledger_entries
                WHERE member_id = :memberId AND date < :date
                ORDER BY date DESC, sequence DESC
                LIMIT 1
            ),
            since AS (
                SELECT
                    sequence,
                    sum(max(amount, 0)) OVER in_order AS credits,
                    sum(max(-amount, 0)) OVER in_order AS debits
                FROM ledger_entries
                WHERE member_id = :memberId AND date >= :date
                WINDOW in_order AS (ORDER BY date, sequence ROWS UNBOUNDED PRECEDING)
            )
        UPDATE ledger_entries
        SET credits_so_far = since.credits + coalesce((SELECT credits FROM earlier), 0),
            debits_so_far = since.debits + coalesce((SELECT debits FROM earlier), 0)
        FROM since
        WHERE ledger_entries.sequence = since.sequence
    `);

    return {
        find: key => selectEntry.get(key),
        save: posting => upsertIfChanged.run({id: randomUUID(), ...posting}).changes > 0,
        addUpFrom(memberId, date) {
            updateTotals.run({memberId, date});
        },
    };
}
