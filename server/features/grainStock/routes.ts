import {grainForSaleSchema, grainStockSchema} from '../../../domain/grainStock';
import {listOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {grainStockQueries} from './queries';

export function grainStockRoutes(context: Context): Route[] {
    const stock = grainStockQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/grain-stock',
            summary: "The member's stored grain by product and harvest year, newest year first",
            reply: listOf(grainStockSchema),
            handle: ({memberId}) => ({items: stock.storedBy(memberId)}),
        }),
        memberRoute({
            method: 'get',
            path: '/grain-for-sale',
            summary: "Grain available for sale by product: the member's own, then the cooperative's",
            reply: listOf(grainForSaleSchema),
            handle: ({memberId}) => ({items: stock.forSaleSeenBy(memberId)}),
        }),
    ];
}
