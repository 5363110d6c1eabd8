import type {FuelRequest, NewFuelRequest} from '../../../domain/fuelRequests';
import type {Page} from '../../../domain/lists';
import {api} from '../api';
import {type Keyed, postOnce} from '../idempotency';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';

export const {useFuelRequestsInfiniteQuery, useFuelRequestQuery, useRequestFuelMutation} = api.injectEndpoints({
    endpoints: build => ({
        fuelRequests: build.infiniteQuery<Page<FuelRequest>, void, Cursor>({
            infiniteQueryOptions: BY_CURSOR,
            query: pagesAt('/fuel-requests'),
            providesTags: ['FuelRequests'],
        }),
        fuelRequest: build.query<FuelRequest, string>({
            query: id => `/fuel-requests/${id}`,
            providesTags: ['FuelRequests'],
        }),
        requestFuel: build.mutation<FuelRequest, Keyed<NewFuelRequest>>({
            query: request => postOnce('/fuel-requests', request),
            invalidatesTags: ['FuelRequests'],
        }),
    }),
});
