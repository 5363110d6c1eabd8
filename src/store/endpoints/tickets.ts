import type {Load} from '../../../domain/reception';
import {type TicketFilter, type TicketPage, ticketPageSchema} from '../../../domain/tickets';
import {api} from '../api';
import {BY_CURSOR, type Cursor} from '../paging';
import {savedList} from '../saved/savedList';

/** The first page of the member's latest harvest year, for all products. */
export const savedTickets = savedList('tickets', ticketPageSchema);

export const {useTicketsInfiniteQuery, useTicketQuery} = api.injectEndpoints({
    endpoints: build => ({
        tickets: build.infiniteQuery<TicketPage, TicketFilter, Cursor>({
            infiniteQueryOptions: BY_CURSOR,
            query: ({queryArg: {harvestYear = 'latest', product}, pageParam}) => ({
                url: '/tickets',
                params: {harvestYear, product, cursor: pageParam ?? undefined},
            }),
            providesTags: ['Harvest'],
        }),
        ticket: build.query<Load, string>({
            query: id => `/tickets/${id}`,
            providesTags: ['Harvest', 'Grants'],
            // It may be a family member's, so no copy outlives its screen.
            keepUnusedDataFor: 0,
        }),
    }),
});
