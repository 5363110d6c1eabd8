import type {ItemList} from '../../../domain/lists';
import type {LoadFilter, LoadPage, NearbyUnit} from '../../../domain/reception';
import type {Position} from '../../../domain/units';
import {api} from '../api';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';

export const {useLoadsInfiniteQuery, useNearestUnitsQuery} = api.injectEndpoints({
    endpoints: build => ({
        loads: build.infiniteQuery<LoadPage, LoadFilter, Cursor>({
            // A poll must not cut short a list that the member has scrolled.
            infiniteQueryOptions: {...BY_CURSOR, refetchCachedPages: true},
            query: pagesAt('/loads'),
            providesTags: ['Harvest', 'Grants'],
            // Otherwise going back to an earlier filter would show loads whose grant has been revoked since.
            keepUnusedDataFor: 0,
        }),
        nearestUnits: build.query<ItemList<NearbyUnit>, Position>({
            query: position => ({url: '/units/nearest', method: 'POST', body: position}),
            keepUnusedDataFor: 0,
        }),
    }),
});
