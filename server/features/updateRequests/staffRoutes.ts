import {pageOf} from '../../../domain/lists';
import {type UpdateStatus, updateStatusSchema} from '../../../domain/updateRequests';
import type {Context} from '../../context';
import {idParamsSchema} from '../../http/idParams';
import {type Route, staffRoute} from '../../http/route';
import {notifier} from '../notifications/notifier';
import {checkMove, type Moves, moveSchema, queueQuerySchema} from '../queues/queues';
import {updateRequestNotice} from './notices';
import {updateRequestQueries} from './queries';
import {queuedUpdateRequestSchema, toQueuedUpdateRequest} from './rows';

const MOVES: Moves<UpdateStatus> = {pending: ['applied', 'rejected'], applied: [], rejected: []};

export function updateRequestStaffRoutes(context: Context): Route[] {
    const requests = updateRequestQueries(context);
    const notify = notifier(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/update-requests',
            summary: 'The queue of update requests, newest first',
            query: queueQuerySchema(updateStatusSchema),
            reply: pageOf(queuedUpdateRequestSchema),
            handle: ({query}) => requests.queue(query),
        }),
        staffRoute({
            method: 'patch',
            path: '/admin/update-requests/:id',
            summary: 'Apply an update request, once the ERP has the change, or reject it',
            params: idParamsSchema,
            body: moveSchema(updateStatusSchema),
            reply: queuedUpdateRequestSchema,
            handle({params, body}) {
                checkMove(MOVES, requests.byId(params.id).status, body.status);
                const row = requests.move(params.id, body);
                if (row.status === 'applied') {
                    requests.copyToProfile(row);
                }
                const request = toQueuedUpdateRequest(row);
                notify(row.memberId, updateRequestNotice(request));
                return request;
            },
        }),
    ];
}
