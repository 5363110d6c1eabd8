import type {Commitment, CommitmentKind, CommitmentTotals} from '../../../domain/commitments';
import {type Context, today} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT} from '../../http/paging';

/** A commitment's place in the list, which is sorted by these three numbers. */
export interface Position {
    stage: number;
    day: number;
    sequence: number;
}

interface Filter {
    memberId: string;
    kind: CommitmentKind | null;
}

interface CommitmentQueries {
    /** Overdue ones and then open ones, soonest first. Then paid ones, latest first. */
    after(position: Position, filter: Filter): Array<Commitment & Position>;
    nextOf(memberId: string): Commitment | undefined;
    totalsOf(memberId: string): CommitmentTotals;
}

const COLUMNS = `
    id, description, due_date AS dueDate, amount AS amountCents, kind,
    CASE WHEN status = 'open' AND due_date < :today THEN 'overdue' ELSE status END AS status
`;

export function commitmentQueries(context: Context): CommitmentQueries {
    const {db} = context;
    const selectPage = db.prepare<Position & Filter & {today: string}, Commitment & Position>(`
        WITH shown AS (
            SELECT sequence, ${COLUMNS}
            FROM commitments
            WHERE member_id = :memberId AND amount > 0 AND (:kind IS NULL OR kind = :kind)
        )
        SELECT
            *,
            CASE status WHEN 'overdue' THEN 1 WHEN 'open' THEN 2 ELSE 3 END AS stage,
            CASE status WHEN 'paid' THEN -unixepoch(dueDate) ELSE unixepoch(dueDate) END AS day
        FROM shown
        WHERE (stage, day, sequence) > (:stage, :day, :sequence)
        ORDER BY stage, day, sequence
        LIMIT ${PAGE_LIMIT}
    `);
    const selectNext = db.prepare<{memberId: string; today: string}, Commitment>(`
        SELECT ${COLUMNS}
        FROM commitments
        WHERE member_id = :memberId AND status <> 'paid' AND amount > 0
        ORDER BY due_date, sequence
        LIMIT 1
    `);
    const selectTotals = db.prepare<{memberId: string}, CommitmentTotals>(`
        SELECT
            coalesce(sum(amount) FILTER (WHERE kind = 'payable'), 0) AS payableCents,
            coalesce(sum(amount) FILTER (WHERE kind = 'receivable'), 0) AS receivableCents
        FROM commitments
        WHERE member_id = :memberId AND status <> 'paid'
    `);

    return {
        after: (position, filter) => selectPage.all({...position, ...filter, today: today(context)}),
        nextOf: memberId => selectNext.get({memberId, today: today(context)}),
        totalsOf: memberId => found(selectTotals.get({memberId})),
    };
}
