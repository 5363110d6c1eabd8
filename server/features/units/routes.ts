import {listOf} from '../../../domain/lists';
import {unitSchema} from '../../../domain/units';
import type {Context} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {unitQueries} from './queries';

export function unitRoutes(context: Context): Route[] {
    const units = unitQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/units',
            summary: "The cooperative's sites, by name",
            reply: listOf(unitSchema),
            handle: () => ({items: units.all().map(unit => unitSchema.parse(unit))}),
        }),
    ];
}
