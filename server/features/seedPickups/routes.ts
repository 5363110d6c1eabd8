import {pageOf} from '../../../domain/lists';
import {newPickupSchema, pickupChangeSchema, pickupSchema} from '../../../domain/seedPickups';
import type {Context} from '../../context';
import {idParamsSchema} from '../../http/idParams';
import {idempotentRoute, memberRoute, type Route} from '../../http/route';
import {pickupBooking} from './booking';
import {pickupCancelling} from './cancelling';
import {pickupQueries} from './queries';
import {pickupFilterSchema} from './schemas';

export function seedPickupRoutes(context: Context): Route[] {
    const pickups = pickupQueries(context);
    const booking = pickupBooking(context);
    const cancelling = pickupCancelling(context);

    return [
        idempotentRoute({
            path: '/seed-pickups',
            summary: 'Book a pickup of one or more seeds',
            body: newPickupSchema,
            reply: pickupSchema,
            handle: ({memberId, body}) => booking.book(memberId, body),
        }),
        memberRoute({
            method: 'get',
            path: '/seed-pickups',
            summary: "The member's pickups: the open ones, soonest first, then the past ones, latest first",
            query: pickupFilterSchema,
            reply: pageOf(pickupSchema),
            handle: ({memberId, query}) => pickups.pageOf(memberId, query),
        }),
        memberRoute({
            method: 'get',
            path: '/seed-pickups/:id',
            summary: 'One pickup',
            params: idParamsSchema,
            reply: pickupSchema,
            handle: ({memberId, params}) => pickups.own({memberId, id: params.id}),
        }),
        memberRoute({
            method: 'patch',
            path: '/seed-pickups/:id',
            summary: 'Move a pickup to another slot, or change its driver',
            params: idParamsSchema,
            body: pickupChangeSchema,
            reply: pickupSchema,
            handle: ({memberId, params, body}) => booking.change({memberId, id: params.id}, body),
        }),
        memberRoute({
            method: 'post',
            path: '/seed-pickups/:id/cancel',
            summary: 'Cancel a pickup, until 24 hours before its slot',
            params: idParamsSchema,
            reply: pickupSchema,
            handle: ({memberId, params}) => cancelling.cancelOwn({memberId, id: params.id}),
        }),
    ];
}
