import {fuelRequestSchema, newFuelRequestSchema} from '../../../domain/fuelRequests';
import {pageOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {invalid} from '../../http/errors';
import {idParamsSchema} from '../../http/idParams';
import {sequenceQuerySchema} from '../../http/paging';
import {idempotentRoute, memberRoute, type Route} from '../../http/route';
import {farmQueries} from '../farms/queries';
import {fuelRequestQueries} from './queries';

export function fuelRequestRoutes(context: Context): Route[] {
    const requests = fuelRequestQueries(context);
    const farms = farmQueries(context);

    return [
        idempotentRoute({
            path: '/fuel-requests',
            summary: "Ask for fuel for one of the member's farms",
            body: newFuelRequestSchema,
            reply: fuelRequestSchema,
            handle({memberId, body}) {
                if (!farms.listOf(memberId).some(farm => farm.id === body.farmId)) {
                    throw invalid({farmId: 'unknownFarm'});
                }
                return requests.add(memberId, body);
            },
        }),
        memberRoute({
            method: 'get',
            path: '/fuel-requests',
            summary: "The member's fuel requests, newest first",
            query: sequenceQuerySchema,
            reply: pageOf(fuelRequestSchema),
            handle: ({memberId, query}) => requests.pageOf(memberId, query.cursor),
        }),
        memberRoute({
            method: 'get',
            path: '/fuel-requests/:id',
            summary: 'One fuel request',
            params: idParamsSchema,
            reply: fuelRequestSchema,
            handle: ({memberId, params}) => requests.own(memberId, params.id),
        }),
    ];
}
