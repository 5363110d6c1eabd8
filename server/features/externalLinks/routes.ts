import {externalLinkSchema} from '../../../domain/externalLinks';
import {listOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {externalLinkQueries} from './queries';

export function externalLinkRoutes(context: Context): Route[] {
    const links = externalLinkQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/links',
            summary: 'The external platforms, in the order that staff gave them',
            reply: listOf(externalLinkSchema),
            handle: () => ({items: links.list()}),
        }),
    ];
}
