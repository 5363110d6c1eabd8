import {type FuelStatus, fuelStatusSchema} from '../../../domain/fuelRequests';
import {pageOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {idParamsSchema} from '../../http/idParams';
import {type Route, staffRoute} from '../../http/route';
import {notifier} from '../notifications/notifier';
import {checkMove, type Moves, moveSchema, queueQuerySchema} from '../queues/queues';
import {fuelRequestNotice} from './notices';
import {fuelRequestQueries} from './queries';
import {queuedFuelRequestSchema, toQueuedFuelRequest} from './rows';

const MOVES: Moves<FuelStatus> = {
    submitted: ['scheduled', 'cancelled'],
    scheduled: ['delivered', 'cancelled'],
    delivered: [],
    cancelled: [],
};

export function fuelRequestStaffRoutes(context: Context): Route[] {
    const requests = fuelRequestQueries(context);
    const notify = notifier(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/fuel-requests',
            summary: 'The queue of fuel requests, newest first',
            query: queueQuerySchema(fuelStatusSchema),
            reply: pageOf(queuedFuelRequestSchema),
            handle: ({query}) => requests.queue(query),
        }),
        staffRoute({
            method: 'patch',
            path: '/admin/fuel-requests/:id',
            summary: 'Schedule a fuel request, mark a scheduled one delivered, or cancel one before delivery',
            params: idParamsSchema,
            body: moveSchema(fuelStatusSchema),
            reply: queuedFuelRequestSchema,
            handle({params, body}) {
                checkMove(MOVES, requests.byId(params.id).status, body.status);
                const row = requests.move(params.id, body);
                const request = toQueuedFuelRequest(row);
                notify(row.memberId, fuelRequestNotice(request));
                return request;
            },
        }),
    ];
}
