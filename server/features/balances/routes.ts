import {z} from 'zod';
import {balanceSchema, productCodeSchema, withdrawalsSchema} from '../../../domain/balances';
import {listOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {balanceQueries} from './queries';

export function balanceRoutes(context: Context): Route[] {
    const balances = balanceQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/balances',
            summary: "The member's inputs and seeds, with what is free to book",
            reply: listOf(balanceSchema),
            handle: ({memberId}) => ({items: balances.allOf(memberId)}),
        }),
        memberRoute({
            method: 'get',
            path: '/balances/:productCode/withdrawals',
            summary: "What makes up a product's withdrawn figure, newest first",
            params: z.object({productCode: productCodeSchema}),
            reply: withdrawalsSchema,
            handle: ({memberId, params}) => balances.withdrawalsOf({memberId, productCode: params.productCode}),
        }),
    ];
}
