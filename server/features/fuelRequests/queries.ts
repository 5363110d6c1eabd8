import {randomUUID} from 'node:crypto';
import type {FuelRequest, FuelStatus, NewFuelRequest} from '../../../domain/fuelRequests';
import type {Page} from '../../../domain/lists';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT, toSequencePage} from '../../http/paging';
import {queueReader, type ReadQueue} from '../queues/queueReader';
import {type Move, REQUEST_COLUMNS} from '../queues/requestRows';
import {type FuelRequestRow, type QueuedFuelRequest, toFuelRequest, toQueuedFuelRequest} from './rows';

interface FuelRequestQueries {
    add(memberId: string, request: NewFuelRequest): FuelRequest;
    pageOf(memberId: string, cursor: number): Page<FuelRequest>;
    own(memberId: string, id: string): FuelRequest;
    queue: ReadQueue<QueuedFuelRequest>;
    byId(id: string): FuelRequestRow;
    move(id: string, move: Move<FuelStatus>): FuelRequestRow;
}

const SELECT_REQUESTS = `
    SELECT ${REQUEST_COLUMNS},
        fuel_type AS fuelType, litres, mode, farms.id AS farmId, farms.name AS farmName, farms.reference AS farmReference
    FROM fuel_requests AS requests
    JOIN members ON members.id = requests.member_id
    JOIN farms ON farms.id = requests.farm_id
`;

export function fuelRequestQueries(context: Context): FuelRequestQueries {
    const {db, clock} = context;
    const insertRequest = db.prepare(`
        INSERT INTO fuel_requests (id, member_id, farm_id, fuel_type, litres, mode, created_at)
        VALUES (:id, :memberId, :farmId, :fuelType, :litres, :mode, :now)
    `);
    const selectPage = db.prepare<{memberId: string; cursor: number}, FuelRequestRow>(`
        ${SELECT_REQUESTS}
        WHERE requests.member_id = :memberId AND sequence < :cursor
        ORDER BY sequence DESC
        LIMIT ${PAGE_LIMIT}
    `);
    const selectOwn = db.prepare<{memberId: string; id: string}, FuelRequestRow>(`
        ${SELECT_REQUESTS} WHERE requests.id = :id AND requests.member_id = :memberId
    `);
    const selectById = db.prepare<{id: string}, FuelRequestRow>(`${SELECT_REQUESTS} WHERE requests.id = :id`);
    const updateStatus = db.prepare(`
        UPDATE fuel_requests SET status = :status, staff_note = :staffNote, status_changed_at = :now WHERE id = :id
    `);

    const byId = (id: string): FuelRequestRow => found(selectById.get({id}));

    return {
        add(memberId, request) {
            const id = randomUUID();
            insertRequest.run({...request, id, memberId, now: clock()});
            return toFuelRequest(byId(id));
        },
        pageOf: (memberId, cursor) => toSequencePage(selectPage.all({memberId, cursor}), toFuelRequest),
        own: (memberId, id) => toFuelRequest(found(selectOwn.get({memberId, id}))),
        queue: queueReader(context, SELECT_REQUESTS, toQueuedFuelRequest),
        byId,
        move(id, move) {
            updateStatus.run({...move, id, now: clock()});
            return byId(id);
        },
    };
}
