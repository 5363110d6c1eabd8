import {pageOf} from '../../../domain/lists';
import {transferStatusSchema} from '../../../domain/transfers';
import type {Context} from '../../context';
import {idParamsSchema} from '../../http/idParams';
import {type Route, staffRoute} from '../../http/route';
import {queueQuerySchema} from '../queues/queues';
import {transferAnswering} from './answering';
import {transferQueries} from './queries';
import {toQueuedTransfer} from './rows';
import {answerSchema, queuedTransferSchema} from './schemas';

export function transferStaffRoutes(context: Context): Route[] {
    const transfers = transferQueries(context);
    const answer = transferAnswering(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/transfers',
            summary: "Members' transfers, newest first, with the bank details to pay them to",
            query: queueQuerySchema(transferStatusSchema),
            reply: pageOf(queuedTransferSchema),
            handle: ({query}) => transfers.queue(query),
        }),
        staffRoute({
            method: 'patch',
            path: '/admin/transfers/:id',
            summary: 'Mark a transfer done, which posts its debit, or reject it',
            params: idParamsSchema,
            body: answerSchema,
            reply: queuedTransferSchema,
            handle: ({params, body}) => toQueuedTransfer(answer(params.id, body)),
        }),
    ];
}
