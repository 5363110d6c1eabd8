import {randomUUID} from 'node:crypto';
import type {Page} from '../../../domain/lists';
import type {Transfer, TransferDraft} from '../../../domain/transfers';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT, toSequencePage} from '../../http/paging';
import type {BankAccountRow} from '../bankAccounts/queries';
import {queueReader, type ReadQueue} from '../queues/queueReader';
import {REQUEST_COLUMNS} from '../queues/requestRows';
import {toQueuedTransfer, toTransfer, type TransferRow} from './rows';
import type {QueuedTransfer} from './schemas';

type Outcome = Pick<TransferRow, 'id' | 'status' | 'staffNote' | 'reference'>;

/** Lists come newest first. */
interface TransferQueries {
    byId(id: string): TransferRow;
    own(memberId: string, id: string): Transfer;
    /** The transfer that this ledger entry paid. */
    paidBy(entry: {memberId: string; reference: string}): TransferRow | undefined;
    pageOf(memberId: string, cursor: number): Page<Transfer>;
    queue: ReadQueue<QueuedTransfer>;
    add(memberId: string, draft: TransferDraft, account: BankAccountRow): Transfer;
    recordOutcome(outcome: Outcome): TransferRow;
}

const SELECT_TRANSFERS = `
    SELECT ${REQUEST_COLUMNS},
        account_label AS accountLabel, bank, branch, account_number AS accountNumber,
        amount AS amountCents, note, reference
    FROM transfers AS requests
    JOIN members ON members.id = requests.member_id
`;

export function transferQueries(context: Context): TransferQueries {
    const {db, clock} = context;
    const selectById = db.prepare<{id: string}, TransferRow>(`${SELECT_TRANSFERS} WHERE requests.id = :id`);
    const selectOwn = db.prepare<{memberId: string; id: string}, TransferRow>(
        `${SELECT_TRANSFERS} WHERE requests.id = :id AND member_id = :memberId`,
    );
    const selectByEntry = db.prepare<{memberId: string; reference: string}, TransferRow>(
        `${SELECT_TRANSFERS} WHERE member_id = :memberId AND reference = :reference`,
    );
    const selectPage = db.prepare<{memberId: string; cursor: number}, TransferRow>(`
        ${SELECT_TRANSFERS} WHERE member_id = :memberId AND sequence < :cursor ORDER BY sequence DESC LIMIT ${PAGE_LIMIT}
    `);
    const insertTransfer = db.prepare(`
        INSERT INTO transfers (id, member_id, account_label, bank, branch, account_number, amount, note, created_at)
        VALUES (:id, :memberId, :label, :bank, :branch, :number, :amountCents, :note, :now)
    `);
    const updateOutcome = db.prepare(`
        UPDATE transfers
        SET status = :status, staff_note = :staffNote, reference = :reference, status_changed_at = :now
        WHERE id = :id
    `);

    const byId = (id: string): TransferRow => found(selectById.get({id}));

    return {
        byId,
        own: (memberId, id) => toTransfer(found(selectOwn.get({memberId, id}))),
        paidBy: entry => selectByEntry.get(entry),
        pageOf: (memberId, cursor) => toSequencePage(selectPage.all({memberId, cursor}), toTransfer),
        queue: queueReader(context, SELECT_TRANSFERS, toQueuedTransfer),
        add(memberId, draft, account) {
            const id = randomUUID();
            insertTransfer.run({...account, ...draft, id, memberId, now: clock()});
            return toTransfer(byId(id));
        },
        recordOutcome(outcome) {
            updateOutcome.run({...outcome, now: clock()});
            return byId(outcome.id);
        },
    };
}
