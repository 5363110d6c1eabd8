import {z} from 'zod';
import {externalLinkSchema, LINK_TOPICS} from '../../../domain/externalLinks';
import {listOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {type Route, staffRoute} from '../../http/route';
import {codeParamsSchema, filledText, optionalText} from '../../http/staffRecords';
import {externalLinkQueries} from './queries';

const MAX_ORDER = 10_000;

/** Stored as a browser would write it, since a phone's web view is stricter about spaces and accents. */
const httpsUrlSchema = z
    .url({protocol: /^https$/, error: 'notHttps'})
    .max(2000)
    .transform(typed => new URL(typed))
    // Every member receives the address, and with it any password that it holds.
    .refine(url => !url.username && !url.password, 'holdsCredentials')
    .transform(url => url.href);

const linkFieldsSchema = z.object({
    title: filledText(80),
    url: httpsUrlSchema,
    order: z.int().min(0).max(MAX_ORDER).default(0),
    topic: z.enum(LINK_TOPICS).default('other'),
    description: optionalText(120),
});

export function externalLinkStaffRoutes(context: Context): Route[] {
    const links = externalLinkQueries(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/links',
            summary: 'The links to external platforms, as members see them',
            reply: listOf(externalLinkSchema),
            handle: () => ({items: links.list()}),
        }),
        staffRoute({
            method: 'put',
            path: '/admin/links/:code',
            summary: 'Add or replace the link to an external platform, whose address must be https',
            params: codeParamsSchema,
            body: linkFieldsSchema,
            reply: externalLinkSchema,
            handle: ({params, body}) => links.save({code: params.code, ...body}),
        }),
        staffRoute({
            method: 'delete',
            path: '/admin/links/:code',
            summary: 'Remove the link to an external platform',
            params: codeParamsSchema,
            handle: ({params}) => links.remove(params.code),
        }),
    ];
}
