import {fundPurposeSchema} from '../../../domain/fundRequests';
import {listOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {fundPurposeQueries} from './queries';

export function fundPurposeRoutes(context: Context): Route[] {
    const purposes = fundPurposeQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/fund-purposes',
            summary: 'What funds can be requested for',
            reply: listOf(fundPurposeSchema),
            handle: () => ({items: purposes.list()}),
        }),
    ];
}
