import {fundRequestSchema, newFundRequestSchema} from '../../../domain/fundRequests';
import {pageOf} from '../../../domain/lists';
import {referenceSchema} from '../../../domain/requests';
import {type Context, today} from '../../context';
import {invalid} from '../../http/errors';
import {idParamsSchema} from '../../http/idParams';
import {sequenceQuerySchema} from '../../http/paging';
import {idempotentRoute, memberRoute, type Route} from '../../http/route';
import {fundPurposeQueries} from '../fundPurposes/queries';
import {grantChecks} from '../grants/grantChecks';
import {notifier} from '../notifications/notifier';
import {fundRequestNotice} from './notices';
import {fundRequestQueries} from './queries';
import {toFundRequest} from './rows';

export function fundRequestRoutes(context: Context): Route[] {
    const requests = fundRequestQueries(context);
    const purposes = fundPurposeQueries(context);
    const grants = grantChecks(context);
    const notify = notifier(context);

    return [
        idempotentRoute({
            path: '/fund-requests',
            summary: 'Ask for funds, for oneself or for a holder who granted it',
            body: newFundRequestSchema,
            reply: fundRequestSchema,
            handle({memberId, body: {holderId, ...terms}}) {
                const accountId = grants.accountFor(memberId, holderId, 'fund_request');
                const purpose = purposes.list().find(({code}) => code === terms.purpose);
                if (!purpose) {
                    throw invalid({purpose: 'unknownPurpose'});
                }
                if (terms.desiredDate < today(context)) {
                    throw invalid({desiredDate: 'inThePast'});
                }

                const request = requests.add({...terms, purposeLabel: purpose.label, accountId, requesterId: memberId});
                if (accountId !== memberId) {
                    notify(accountId, fundRequestNotice(request));
                }
                return request;
            },
        }),
        memberRoute({
            method: 'get',
            path: '/fund-requests',
            summary: "The member's fund requests, or those that they made for a holder, newest first",
            query: sequenceQuerySchema.extend({holderId: referenceSchema.optional()}),
            reply: pageOf(fundRequestSchema),
            handle({memberId, query}) {
                const accountId = grants.accountFor(memberId, query.holderId, 'fund_request');
                return requests.pageOf({memberId, accountId, cursor: query.cursor});
            },
        }),
        memberRoute({
            method: 'get',
            path: '/fund-requests/:id',
            summary: 'One fund request',
            params: idParamsSchema,
            reply: fundRequestSchema,
            handle({memberId, params}) {
                const row = requests.seenBy(memberId, params.id);
                // Refuses a delegate whose grant has ended since they asked.
                grants.accountFor(memberId, row.memberId, 'fund_request');
                return toFundRequest(row);
            },
        }),
    ];
}
