import {z} from 'zod';
import {enteredDateSchema} from '../../../domain/dates';
import type {Context} from '../../context';
import {type Route, staffRoute} from '../../http/route';
import {quoteQueries} from './queries';

const MAX_HOLIDAYS = 1000;

const holidaysSchema = z.object({dates: z.array(enteredDateSchema).max(MAX_HOLIDAYS)});

export function marketHolidayStaffRoutes(context: Context): Route[] {
    const quotes = quoteQueries(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/market-holidays',
            summary: 'The weekdays on which the market does not trade',
            reply: holidaysSchema,
            handle: () => ({dates: quotes.holidays()}),
        }),
        staffRoute({
            method: 'put',
            path: '/admin/market-holidays',
            summary: 'Replace the whole list of market holidays',
            body: holidaysSchema,
            reply: holidaysSchema,
            handle({body}) {
                quotes.replaceHolidays(body.dates);
                return {dates: quotes.holidays()};
            },
        }),
    ];
}
