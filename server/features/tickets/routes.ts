import {z} from 'zod';
import {FIRST_YEAR, LAST_YEAR} from '../../../domain/dates';
import {loadSchema} from '../../../domain/reception';
import {ticketPageSchema, totalsOf} from '../../../domain/tickets';
import type {Context} from '../../context';
import {idParamsSchema} from '../../http/idParams';
import {sortedQuerySchema} from '../../http/paging';
import {memberRoute, type Route} from '../../http/route';
import {grantChecks} from '../grants/grantChecks';
import {ticketQueries} from './queries';

const ticketQuerySchema = z.object({
    harvestYear: z.union([z.literal('latest'), z.coerce.number().int().min(FIRST_YEAR).max(LAST_YEAR)]).optional(),
    product: z.string().min(1).max(200).optional(),
    ...sortedQuerySchema.shape,
});

export function ticketRoutes(context: Context): Route[] {
    const tickets = ticketQueries(context);
    const grants = grantChecks(context);

    return [
        memberRoute({
            method: 'get',
            path: '/tickets',
            summary: "The member's own delivery tickets, newest first, with the totals of the whole filter",
            query: ticketQuerySchema,
            reply: ticketPageSchema,
            handle({memberId, query}) {
                const crops = tickets.cropsOf(memberId);
                const harvestYear = query.harvestYear === 'latest' ? crops[0]?.harvestYear : query.harvestYear;
                const filter = {harvestYear, product: query.product};
                return {...tickets.pageOf(memberId, filter, query.cursor), totals: totalsOf(crops, filter), crops};
            },
        }),
        memberRoute({
            method: 'get',
            path: '/tickets/:id',
            summary: 'A ticket of the member, or of a holder who shares their loads',
            params: idParamsSchema,
            reply: loadSchema,
            handle: ({memberId, params}) =>
                tickets.byId(params.id, [memberId, ...grants.holdersOf(memberId, 'harvest_loads')]),
        }),
    ];
}
