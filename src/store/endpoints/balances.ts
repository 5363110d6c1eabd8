import {type Balance, balanceSchema, type Withdrawals} from '../../../domain/balances';
import {type ItemList, listOf} from '../../../domain/lists';
import type {Query} from '../../components/queries/query';
import {api} from '../api';
import {savedList} from '../saved/savedList';
import {useSaved} from '../saved/useSaved';

const balancesApi = api.injectEndpoints({
    endpoints: build => ({
        balances: build.query<ItemList<Balance>, void>({
            query: () => '/balances',
            transformResponse: ({items}: ItemList<Balance>) => ({items: items.sort(byUsefulness)}),
            providesTags: ['Balances'],
        }),
        withdrawals: build.query<Withdrawals, string>({
            query: productCode => `/balances/${encodeURIComponent(productCode)}/withdrawals`,
            providesTags: ['Balances'],
        }),
    }),
});

export const {useWithdrawalsQuery} = balancesApi;

const savedBalances = savedList('balances', listOf(balanceSchema));

export function useBalances(): Query<ItemList<Balance>> {
    return useSaved(savedBalances, balancesApi.useBalancesQuery());
}

/** Seeds, then inputs, then whatever is used up. Within each, by name. */
function byUsefulness(first: Balance, second: Balance): number {
    return (
        Number(second.remaining > 0) - Number(first.remaining > 0) ||
        Number(second.isSeed) - Number(first.isSeed) ||
        first.product.localeCompare(second.product)
    );
}
