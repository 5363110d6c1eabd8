import {pageOf} from '../../../domain/lists';
import {newUpdateRequestSchema, updateRequestSchema} from '../../../domain/updateRequests';
import type {Context} from '../../context';
import {idParamsSchema} from '../../http/idParams';
import {sequenceQuerySchema} from '../../http/paging';
import {idempotentRoute, memberRoute, type Route} from '../../http/route';
import {updateRequestQueries} from './queries';

export function updateRequestRoutes(context: Context): Route[] {
    const requests = updateRequestQueries(context);

    return [
        idempotentRoute({
            path: '/update-requests',
            summary: "Ask staff to change the member's phone, e-mail or address",
            body: newUpdateRequestSchema,
            reply: updateRequestSchema,
            handle: ({memberId, body}) => requests.add(memberId, body.changes),
        }),
        memberRoute({
            method: 'get',
            path: '/update-requests',
            summary: "The member's update requests, newest first",
            query: sequenceQuerySchema,
            reply: pageOf(updateRequestSchema),
            handle: ({memberId, query}) => requests.pageOf(memberId, query.cursor),
        }),
        memberRoute({
            method: 'get',
            path: '/update-requests/:id',
            summary: 'One update request',
            params: idParamsSchema,
            reply: updateRequestSchema,
            handle: ({memberId, params}) => requests.own(memberId, params.id),
        }),
    ];
}
