import {randomUUID} from 'node:crypto';
import type {TransferDraft, TransferStatus} from '../../../domain/transfers';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT} from '../../http/paging';
import type {BankAccountRow} from '../bankAccounts/queries';
import type {TransferRow} from './rows';

type Outcome = Pick<TransferRow, 'id' | 'status' | 'staffNote' | 'reference'>;

/** Lists come newest first. */
interface TransferQueries {
    byId(id: string): TransferRow;
    ofMember(key: {memberId: string; id: string}): TransferRow;
    /** The transfer that this ledger entry paid. */
    paidBy(entry: {memberId: string; reference: string}): TransferRow | undefined;
    pageOf(filter: {memberId: string; cursor: number}): TransferRow[];
    queue(filter: {status?: TransferStatus; cursor: number}): TransferRow[];
    add(memberId: string, draft: TransferDraft, account: BankAccountRow): TransferRow;
    recordOutcome(outcome: Outcome): TransferRow;
}

const SELECT_TRANSFERS = `
    SELECT
        sequence, transfers.id, member_id AS memberId, registration, name AS memberName, language,
        account_label AS accountLabel, bank, branch, account_number AS accountNumber,
        amount AS amountCents, note, status, staff_note AS staffNote, reference,
        transfers.created_at AS createdAt, answered_at AS answeredAt
    FROM transfers
    JOIN members ON members.id = member_id
`;
const ONE_PAGE = `sequence < :cursor ORDER BY sequence DESC LIMIT ${PAGE_LIMIT}`;

export function transferQueries({db, clock}: Context): TransferQueries {
    const selectById = db.prepare<object, TransferRow>(`${SELECT_TRANSFERS} WHERE transfers.id = :id`);
    const selectOwn = db.prepare<object, TransferRow>(
        `${SELECT_TRANSFERS} WHERE transfers.id = :id AND member_id = :memberId`,
    );
    const selectByEntry = db.prepare<object, TransferRow>(
        `${SELECT_TRANSFERS} WHERE member_id = :memberId AND reference = :reference`,
    );
    const selectOfMember = db.prepare<object, TransferRow>(
        `${SELECT_TRANSFERS} WHERE member_id = :memberId AND ${ONE_PAGE}`,
    );
    const selectAll = db.prepare<object, TransferRow>(`${SELECT_TRANSFERS} WHERE ${ONE_PAGE}`);
    const selectByStatus = db.prepare<object, TransferRow>(
        `${SELECT_TRANSFERS} WHERE status = :status AND ${ONE_PAGE}`,
    );
    const insertTransfer = db.prepare(`
        INSERT INTO transfers (id, member_id, account_label, bank, branch, account_number, amount, note, created_at)
        VALUES (:id, :memberId, :label, :bank, :branch, :number, :amountCents, :note, :now)
    `);
    const updateOutcome = db.prepare(`
        UPDATE transfers
        SET status = :status, staff_note = :staffNote, reference = :reference, answered_at = :now
        WHERE id = :id
    `);

    const byId = (id: string): TransferRow => found(selectById.get({id}));

    return {
        byId,
        ofMember: key => found(selectOwn.get(key)),
        paidBy: entry => selectByEntry.get(entry),
        pageOf: filter => selectOfMember.all(filter),
        queue: filter => (filter.status ? selectByStatus : selectAll).all(filter),
        add(memberId, draft, account) {
            const id = randomUUID();
            insertTransfer.run({...account, ...draft, id, memberId, now: clock()});
            return byId(id);
        },
        recordOutcome(outcome) {
            updateOutcome.run({...outcome, now: clock()});
            return byId(outcome.id);
        },
    };
}
