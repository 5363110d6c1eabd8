import {pageOf} from '../../../domain/lists';
import {articleSchema, headlineSchema} from '../../../domain/news';
import type {Context} from '../../context';
import {idParamsSchema} from '../../http/idParams';
import {sortedQuerySchema} from '../../http/paging';
import {memberRoute, type Route} from '../../http/route';
import {newsQueries} from './queries';

export function newsRoutes(context: Context): Route[] {
    const news = newsQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/news',
            summary: 'The published news, newest first, each with its opening words',
            query: sortedQuerySchema,
            reply: pageOf(headlineSchema),
            handle: ({query}) => news.publishedPage(query.cursor),
        }),
        memberRoute({
            method: 'get',
            path: '/news/:id',
            summary: 'One published article',
            params: idParamsSchema,
            reply: articleSchema,
            handle: ({params}) => news.published(params.id),
        }),
    ];
}
