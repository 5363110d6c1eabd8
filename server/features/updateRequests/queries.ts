import {randomUUID} from 'node:crypto';
import type {Page} from '../../../domain/lists';
import type {Contacts, UpdateRequest, UpdateStatus} from '../../../domain/updateRequests';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT, toSequencePage} from '../../http/paging';
import {queueReader, type ReadQueue} from '../queues/queueReader';
import {type Move, REQUEST_COLUMNS} from '../queues/requestRows';
import {type QueuedUpdateRequest, toQueuedUpdateRequest, toUpdateRequest, type UpdateRequestRow} from './rows';

interface UpdateRequestQueries {
    add(memberId: string, changes: Partial<Contacts>): UpdateRequest;
    pageOf(memberId: string, cursor: number): Page<UpdateRequest>;
    own(memberId: string, id: string): UpdateRequest;
    queue: ReadQueue<QueuedUpdateRequest>;
    byId(id: string): UpdateRequestRow;
    move(id: string, move: Move<UpdateStatus>): UpdateRequestRow;
    /** Leaves alone any contact that a later request has already set, so the order of staff's work does not matter. */
    copyToProfile(row: UpdateRequestRow): void;
}

const SELECT_REQUESTS = `
    SELECT ${REQUEST_COLUMNS}, requests.phone, requests.email, requests.address
    FROM update_requests AS requests
    JOIN members ON members.id = requests.member_id
`;

export function updateRequestQueries(context: Context): UpdateRequestQueries {
    const {db, clock} = context;
    const insertRequest = db.prepare(`
        INSERT INTO update_requests (id, member_id, phone, email, address, created_at)
        VALUES (:id, :memberId, :phone, :email, :address, :now)
    `);
    const selectPage = db.prepare<{memberId: string; cursor: number}, UpdateRequestRow>(`
        ${SELECT_REQUESTS}
        WHERE member_id = :memberId AND sequence < :cursor
        ORDER BY sequence DESC
        LIMIT ${PAGE_LIMIT}
    `);
    const selectOwn = db.prepare<{memberId: string; id: string}, UpdateRequestRow>(`
        ${SELECT_REQUESTS} WHERE requests.id = :id AND member_id = :memberId
    `);
    const selectById = db.prepare<{id: string}, UpdateRequestRow>(`${SELECT_REQUESTS} WHERE requests.id = :id`);
    const updateStatus = db.prepare(`
        UPDATE update_requests SET status = :status, staff_note = :staffNote, status_changed_at = :now WHERE id = :id
    `);
    const updateProfile = db.prepare<UpdateRequestRow>(`
        UPDATE members
        SET phone = iif(:phone IS NULL OR later.phones > 0, phone, :phone),
            email = iif(:email IS NULL OR later.emails > 0, email, :email),
            address = iif(:address IS NULL OR later.addresses > 0, address, :address)
        FROM (
            SELECT count(phone) AS phones, count(email) AS emails, count(address) AS addresses
            FROM update_requests
            WHERE member_id = :memberId AND sequence > :sequence AND status = 'applied'
        ) AS later
        WHERE id = :memberId
    `);

    const byId = (id: string): UpdateRequestRow => found(selectById.get({id}));

    return {
        add(memberId, {phone = null, email = null, address = null}) {
            const id = randomUUID();
            insertRequest.run({id, memberId, phone, email, address, now: clock()});
            return toUpdateRequest(byId(id));
        },
        pageOf: (memberId, cursor) => toSequencePage(selectPage.all({memberId, cursor}), toUpdateRequest),
        own: (memberId, id) => toUpdateRequest(found(selectOwn.get({memberId, id}))),
        queue: queueReader(context, SELECT_REQUESTS, toQueuedUpdateRequest),
        byId,
        move(id, move) {
            updateStatus.run({...move, id, now: clock()});
            return byId(id);
        },
        copyToProfile(row) {
            updateProfile.run(row);
        },
    };
}
