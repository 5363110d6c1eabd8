import {listOf} from '../../../domain/lists';
import {quoteSchema} from '../../../domain/quotes';
import type {Context} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {quoteQueries} from './queries';

export function quoteRoutes(context: Context): Route[] {
    const quotes = quoteQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/quotes',
            summary: 'The latest quote of each commodity, and until when it is fresh',
            reply: listOf(quoteSchema),
            handle: () => ({items: quotes.list()}),
        }),
    ];
}
