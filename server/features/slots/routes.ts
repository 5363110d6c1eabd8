import {z} from 'zod';
import {listOf} from '../../../domain/lists';
import {slotSchema, unitCodeSchema} from '../../../domain/units';
import type {Context} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {slotQueries} from './queries';

export function slotRoutes(context: Context): Route[] {
    const slots = slotQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/slots',
            summary: 'The open slots of the next 30 days, soonest first, full ones included',
            query: z.object({unitCode: unitCodeSchema.optional()}),
            reply: listOf(slotSchema),
            handle: ({query}) => ({items: slots.onOffer(query.unitCode ?? null)}),
        }),
    ];
}
