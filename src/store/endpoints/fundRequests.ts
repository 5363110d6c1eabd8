import type {FundPurpose, FundRequest, NewFundRequest} from '../../../domain/fundRequests';
import type {ItemList, Page} from '../../../domain/lists';
import {api} from '../api';
import {type Keyed, postOnce} from '../idempotency';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';

export const {useFundPurposesQuery, useFundRequestsInfiniteQuery, useFundRequestQuery, useRequestFundsMutation} =
    api.injectEndpoints({
        endpoints: build => ({
            fundPurposes: build.query<ItemList<FundPurpose>, void>({
                query: () => '/fund-purposes',
                providesTags: ['FundRequests'],
            }),
            fundRequests: build.infiniteQuery<Page<FundRequest>, Pick<NewFundRequest, 'holderId'>, Cursor>({
                infiniteQueryOptions: BY_CURSOR,
                query: pagesAt('/fund-requests'),
                providesTags: ['FundRequests'],
            }),
            fundRequest: build.query<FundRequest, string>({
                query: id => `/fund-requests/${id}`,
                providesTags: ['FundRequests'],
            }),
            requestFunds: build.mutation<FundRequest, Keyed<NewFundRequest>>({
                query: request => postOnce('/fund-requests', request),
                invalidatesTags: ['FundRequests'],
            }),
        }),
    });
