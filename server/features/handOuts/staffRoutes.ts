import {z} from 'zod';
import {instantSchema, toInstant} from '../../../domain/dates';
import {listOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {type Route, staffRoute} from '../../http/route';
import {handOutQueries, handOutSchema} from './queries';
import {handOutTimeline} from './timeline';

export function handOutStaffRoutes(context: Context): Route[] {
    const handOuts = handOutQueries(context);
    const timeline = handOutTimeline(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/hand-outs',
            summary: "All that left since a moment, oldest first. upTo is the ERP's next after, and its next asOf",
            query: z.object({after: instantSchema}),
            reply: listOf(handOutSchema).extend({upTo: instantSchema}),
            handle({query}) {
                const upTo = timeline.sealUpToNow();
                return {items: handOuts.between(Date.parse(query.after), upTo), upTo: toInstant(upTo)};
            },
        }),
    ];
}
