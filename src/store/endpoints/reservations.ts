import type {Page} from '../../../domain/lists';
import type {Reservation} from '../../../domain/reservations';
import {api} from '../api';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';

export const {useReservationsInfiniteQuery} = api.injectEndpoints({
    endpoints: build => ({
        reservations: build.infiniteQuery<Page<Reservation>, void, Cursor>({
            infiniteQueryOptions: BY_CURSOR,
            query: pagesAt('/reservations'),
            providesTags: ['Account'],
        }),
    }),
});
