import type {ItemList, Page} from '../../../domain/lists';
import type {BankAccount, NewTransfer, Transfer} from '../../../domain/transfers';
import {api} from '../api';
import {type Keyed, postOnce} from '../idempotency';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';

export const {useBankAccountsQuery, useTransfersInfiniteQuery, useTransferQuery, useSendTransferMutation} =
    api.injectEndpoints({
        endpoints: build => ({
            bankAccounts: build.query<ItemList<BankAccount>, void>({
                query: () => '/bank-accounts',
                providesTags: ['Account'],
            }),
            transfers: build.infiniteQuery<Page<Transfer>, void, Cursor>({
                infiniteQueryOptions: BY_CURSOR,
                query: pagesAt('/transfers'),
                providesTags: ['Account'],
            }),
            transfer: build.query<Transfer, string>({query: id => `/transfers/${id}`, providesTags: ['Account']}),
            sendTransfer: build.mutation<Transfer, Keyed<NewTransfer>>({
                query: transfer => postOnce('/transfers', transfer),
                // Also after a failure: a transfer whose reply was lost has to show in the list and the balance.
                invalidatesTags: ['Account'],
            }),
        }),
    });
