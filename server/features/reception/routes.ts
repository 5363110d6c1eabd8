import {listOf} from '../../../domain/lists';
import {
    type LoadFilter,
    loadFilterSchema,
    loadPageSchema,
    type NearbyUnit,
    nearbyUnitSchema,
} from '../../../domain/reception';
import {type Position, positionSchema, unitPlaceSchema} from '../../../domain/units';
import type {Context} from '../../context';
import {sortedQuerySchema} from '../../http/paging';
import {memberRoute, type Route} from '../../http/route';
import {grantChecks} from '../grants/grantChecks';
import {unitQueries} from '../units/queries';
import {kilometresBetween} from './distance';
import {loadQueries} from './queries';

export function receptionRoutes(context: Context): Route[] {
    const loads = loadQueries(context);
    const units = unitQueries(context);
    const grants = grantChecks(context);

    function whoseLoads(memberId: string, {family, holderId}: LoadFilter): string[] {
        return family && holderId === undefined
            ? [memberId, ...grants.holdersOf(memberId, 'harvest_loads')]
            : [grants.accountFor(memberId, holderId, 'harvest_loads')];
    }

    function receptionUnitsFrom(position: Position): NearbyUnit[] {
        return units
            .all()
            .filter(unit => unit.receivesGrain)
            .map(unit => ({unit, kilometres: kilometresBetween(position, unit)}))
            .sort((first, second) => first.kilometres - second.kilometres)
            .map(({unit, kilometres}) => ({...unitPlaceSchema.parse(unit), distanceKm: Math.round(kilometres)}));
    }

    return [
        memberRoute({
            method: 'get',
            path: '/loads',
            summary: 'Loads of the last 7 days and any not yet closed, newest first, with a summary of the day',
            polled: true,
            query: loadFilterSchema.extend(sortedQuerySchema.shape),
            reply: loadPageSchema,
            handle({memberId, query}) {
                const memberIds = whoseLoads(memberId, query);
                return {...loads.pageOf(memberIds, query.status, query.cursor), summary: loads.summaryOf(memberIds)};
            },
        }),
        memberRoute({
            // Not a GET, because proxies log addresses.
            method: 'post',
            path: '/units/nearest',
            summary: 'The units that receive grain, nearest first. The position is neither stored nor logged',
            body: positionSchema,
            reply: listOf(nearbyUnitSchema),
            handle: ({body}) => ({items: receptionUnitsFrom(body)}),
        }),
    ];
}
