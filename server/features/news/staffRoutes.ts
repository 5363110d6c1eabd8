import {pageOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {sortedQuerySchema} from '../../http/paging';
import {type Route, staffRoute} from '../../http/route';
import {codeParamsSchema} from '../../http/staffRecords';
import {newsQueries} from './queries';
import {articleFieldsSchema, staffArticleSchema} from './schemas';

export function newsStaffRoutes(context: Context): Route[] {
    const news = newsQueries(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/news',
            summary: 'The news, newest first, including articles that members cannot see yet',
            query: sortedQuerySchema,
            reply: pageOf(staffArticleSchema),
            handle: ({query}) => news.staffPage(query.cursor),
        }),
        staffRoute({
            method: 'put',
            path: '/admin/news/:code',
            summary: 'Add or replace an article. Members see it from publishedAt, or at once',
            params: codeParamsSchema,
            body: articleFieldsSchema,
            reply: staffArticleSchema,
            handle: ({params, body}) => news.save(params.code, body),
        }),
        staffRoute({
            method: 'delete',
            path: '/admin/news/:code',
            summary: 'Remove an article',
            params: codeParamsSchema,
            handle: ({params}) => news.remove(params.code),
        }),
    ];
}
