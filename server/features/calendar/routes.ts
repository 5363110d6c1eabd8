import {z} from 'zod';
import {calendarEventSchema, monthSchema, toMonth} from '../../../domain/calendar';
import {listOf} from '../../../domain/lists';
import {type Context, localNow} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {eventQueries} from './queries';

export function calendarRoutes(context: Context): Route[] {
    const events = eventQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/calendar',
            summary: "The cooperative's events in a month, by default this one, soonest first",
            query: z.object({month: monthSchema.optional()}),
            reply: listOf(calendarEventSchema),
            handle: ({query}) => ({items: events.inMonth(query.month ?? toMonth(localNow(context)))}),
        }),
    ];
}
