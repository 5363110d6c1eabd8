import {pageOf} from '../../../domain/lists';
import {reservationSchema} from '../../../domain/reservations';
import type {Context} from '../../context';
import {sortedQuerySchema} from '../../http/paging';
import {memberRoute, type Route} from '../../http/route';
import {reservationQueries} from './queries';

export function reservationRoutes(context: Context): Route[] {
    const reservations = reservationQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/reservations',
            summary: 'Credit and products set aside for the member, active ones first',
            query: sortedQuerySchema,
            reply: pageOf(reservationSchema),
            handle: ({memberId, query}) => reservations.pageOf(memberId, query.cursor),
        }),
    ];
}
