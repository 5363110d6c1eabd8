import {type FundStatus, fundStatusSchema} from '../../../domain/fundRequests';
import {pageOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {idParamsSchema} from '../../http/idParams';
import {type Route, staffRoute} from '../../http/route';
import {grantChecks} from '../grants/grantChecks';
import {notifier} from '../notifications/notifier';
import {checkMove, type Moves, moveSchema, queueQuerySchema} from '../queues/queues';
import {fundRequestNotice} from './notices';
import {fundRequestQueries} from './queries';
import {queuedFundRequestSchema, toQueuedFundRequest} from './rows';

const MOVES: Moves<FundStatus> = {submitted: ['approved', 'rejected'], approved: ['paid'], rejected: [], paid: []};

export function fundRequestStaffRoutes(context: Context): Route[] {
    const requests = fundRequestQueries(context);
    const grants = grantChecks(context);
    const notify = notifier(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/fund-requests',
            summary: 'The queue of fund requests, newest first',
            query: queueQuerySchema(fundStatusSchema),
            reply: pageOf(queuedFundRequestSchema),
            handle: ({query}) => requests.queue(query),
        }),
        staffRoute({
            method: 'patch',
            path: '/admin/fund-requests/:id',
            summary: 'Approve or reject a fund request, or mark an approved one paid',
            params: idParamsSchema,
            body: moveSchema(fundStatusSchema),
            reply: queuedFundRequestSchema,
            handle({params, body}) {
                checkMove(MOVES, requests.byId(params.id).status, body.status);
                const row = requests.move(params.id, body);
                const request = toQueuedFundRequest(row);

                const notice = fundRequestNotice(request);
                notify(row.memberId, notice);
                if (grants.holdersOf(row.requesterId, 'fund_request').includes(row.memberId)) {
                    notify(row.requesterId, notice);
                }
                return request;
            },
        }),
    ];
}
