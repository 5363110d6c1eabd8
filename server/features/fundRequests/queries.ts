import {randomUUID} from 'node:crypto';
import type {FundRequest, FundStatus} from '../../../domain/fundRequests';
import type {Page} from '../../../domain/lists';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT, toSequencePage} from '../../http/paging';
import {queueReader, type ReadQueue} from '../queues/queueReader';
import {type Move, REQUEST_COLUMNS} from '../queues/requestRows';
import {type FundRequestRow, type FundTerms, type QueuedFundRequest, toFundRequest, toQueuedFundRequest} from './rows';

/** A member sees the requests on their own account, and on another's only those that they made. */
interface FundRequestQueries {
    add(request: FundTerms & {accountId: string; requesterId: string}): FundRequest;
    pageOf(filter: {memberId: string; accountId: string; cursor: number}): Page<FundRequest>;
    seenBy(memberId: string, id: string): FundRequestRow;
    queue: ReadQueue<QueuedFundRequest>;
    byId(id: string): FundRequestRow;
    move(id: string, move: Move<FundStatus>): FundRequestRow;
}

const SELECT_REQUESTS = `
    SELECT ${REQUEST_COLUMNS},
        amount_cents AS amountCents, purpose, purpose_label AS purposeLabel, desired_date AS desiredDate,
        requesters.id AS requesterId, requesters.registration AS requesterRegistration, requester_name AS requesterName
    FROM fund_requests AS requests
    JOIN members ON members.id = requests.member_id
    JOIN members AS requesters ON requesters.id = requests.requester_id
`;

export function fundRequestQueries(context: Context): FundRequestQueries {
    const {db, clock} = context;
    const insertRequest = db.prepare(`
        INSERT INTO fund_requests
            (id, member_id, requester_id, requester_name, amount_cents, purpose, purpose_label, desired_date, created_at)
        SELECT :id, :accountId, id, name, :amountCents, :purpose, :purposeLabel, :desiredDate, :now
        FROM members
        WHERE id = :requesterId
    `);
    const selectPage = db.prepare<{memberId: string; accountId: string; cursor: number}, FundRequestRow>(`
        ${SELECT_REQUESTS}
        WHERE member_id = :accountId AND :memberId IN (member_id, requester_id) AND sequence < :cursor
        ORDER BY sequence DESC
        LIMIT ${PAGE_LIMIT}
    `);
    const selectSeen = db.prepare<{memberId: string; id: string}, FundRequestRow>(`
        ${SELECT_REQUESTS} WHERE requests.id = :id AND :memberId IN (member_id, requester_id)
    `);
    const selectById = db.prepare<{id: string}, FundRequestRow>(`${SELECT_REQUESTS} WHERE requests.id = :id`);
    const updateStatus = db.prepare(`
        UPDATE fund_requests SET status = :status, staff_note = :staffNote, status_changed_at = :now WHERE id = :id
    `);

    const byId = (id: string): FundRequestRow => found(selectById.get({id}));

    return {
        add(request) {
            const id = randomUUID();
            insertRequest.run({...request, id, now: clock()});
            return toFundRequest(byId(id));
        },
        pageOf: filter => toSequencePage(selectPage.all(filter), toFundRequest),
        seenBy: (memberId, id) => found(selectSeen.get({memberId, id})),
        queue: queueReader(context, SELECT_REQUESTS, toQueuedFundRequest),
        byId,
        move(id, move) {
            updateStatus.run({...move, id, now: clock()});
            return byId(id);
        },
    };
}
