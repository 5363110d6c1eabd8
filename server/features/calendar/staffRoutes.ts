import {z} from 'zod';
import {calendarEventSchema} from '../../../domain/calendar';
import {enteredInstantSchema} from '../../../domain/dates';
import {pageOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {sequenceQuerySchema} from '../../http/paging';
import {type Route, staffRoute} from '../../http/route';
import {codeParamsSchema, filledText, optionalText} from '../../http/staffRecords';
import {eventQueries} from './queries';

const eventFieldsSchema = z.object({
    title: filledText(120),
    start: enteredInstantSchema,
    place: filledText(200),
    description: optionalText(1000),
});

export function calendarStaffRoutes(context: Context): Route[] {
    const events = eventQueries(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/events',
            summary: "The calendar's events, the last one added first",
            query: sequenceQuerySchema,
            reply: pageOf(calendarEventSchema),
            handle: ({query}) => events.page(query.cursor),
        }),
        staffRoute({
            method: 'put',
            path: '/admin/events/:code',
            summary: 'Add or replace an event',
            params: codeParamsSchema,
            body: eventFieldsSchema,
            reply: calendarEventSchema,
            handle: ({params, body}) => events.save({code: params.code, ...body}),
        }),
        staffRoute({
            method: 'delete',
            path: '/admin/events/:code',
            summary: 'Remove an event',
            params: codeParamsSchema,
            handle: ({params}) => events.remove(params.code),
        }),
    ];
}
