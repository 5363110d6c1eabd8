import {isWorthRetrying} from '../../../domain/errors';
import {type Page, pageOf} from '../../../domain/lists';
import {type NewPickup, type Pickup, type PickupChange, pickupSchema} from '../../../domain/seedPickups';
import {api} from '../api';
import type {AppDispatch, AppThunk} from '../createStore';
import {type Keyed, postOnce} from '../idempotency';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';
import {savedList} from '../saved/savedList';

export const savedPickups = savedList('pickups', pageOf(pickupSchema));

const pickupListApi = api.injectEndpoints({
    endpoints: build => ({
        pickups: build.infiniteQuery<Page<Pickup>, void, Cursor>({
            infiniteQueryOptions: BY_CURSOR,
            query: pagesAt('/seed-pickups'),
            providesTags: ['Pickups'],
        }),
    }),
});

export const {usePickupsInfiniteQuery} = pickupListApi;

export const {usePickupQuery, useBookPickupMutation, useChangePickupMutation, useCancelPickupMutation} =
    api.injectEndpoints({
        endpoints: build => ({
            pickup: build.query<Pickup, string>({
                query: id => `/seed-pickups/${id}`,
                providesTags: ['Pickups'],
                onQueryStarted: keepReply,
            }),
            bookPickup: build.mutation<Pickup, Keyed<NewPickup>>({
                query: booking => postOnce('/seed-pickups', booking),
                invalidatesTags: outdatedByChange,
                onQueryStarted: keepReply,
            }),
            changePickup: build.mutation<Pickup, PickupChange & {id: string}>({
                query: ({id, ...body}) => ({url: `/seed-pickups/${id}`, method: 'PATCH', body}),
                invalidatesTags: outdatedByChange,
                onQueryStarted: keepReply,
            }),
            cancelPickup: build.mutation<Pickup, string>({
                query: id => ({url: `/seed-pickups/${id}/cancel`, method: 'POST'}),
                invalidatesTags: outdatedByChange,
                onQueryStarted: keepReply,
            }),
        }),
    });

/** After a refusal the member chooses again, and needs the slots as they are now. */
function outdatedByChange(_pickup: unknown, error: unknown): Array<'Balances' | 'Pickups' | 'Slots'> {
    return error && !isWorthRetrying(error) ? ['Balances', 'Pickups', 'Slots'] : ['Balances', 'Pickups'];
}

async function keepReply(
    _request: unknown,
    {dispatch, queryFulfilled}: {dispatch: AppDispatch; queryFulfilled: Promise<{data: Pickup}>},
): Promise<void> {
    // The screen that sent the request shows its failure.
    const reply = await queryFulfilled.catch(() => null);
    if (reply) {
        await dispatch(putInList(reply.data));
    }
}

/** The signal may be gone before the list can be fetched again, and the pass has to be on the phone by then. */
function putInList(pickup: Pickup): AppThunk {
    return async (dispatch, getState, {services}) => {
        const saved = savedPickups.select(getState()) ?? {data: {items: [], nextCursor: null}, asOf: services.clock()};
        await dispatch(savedPickups.save({...saved, data: withPickup(saved.data, pickup)}));
        dispatch(
            pickupListApi.util.updateQueryData('pickups', undefined, ({pages}) => {
                if (pages[0]) {
                    pages[0] = withPickup(pages[0], pickup);
                }
            }),
        );
    };
}

/** Open pickups are all on the first page. */
function withPickup(firstPage: Page<Pickup>, pickup: Pickup): Page<Pickup> {
    const others = firstPage.items.filter(item => item.id !== pickup.id);
    const belongs = pickup.status === 'booked' || others.length < firstPage.items.length;
    return belongs ? {...firstPage, items: [pickup, ...others].sort(inListOrder)} : firstPage;
}

/** Open pickups soonest first, then past ones latest first. */
function inListOrder(first: Pickup, second: Pickup): number {
    const isFirstOpen = first.status === 'booked';
    if (isFirstOpen !== (second.status === 'booked')) {
        return isFirstOpen ? -1 : 1;
    }
    const timeApart = Date.parse(first.slot.start) - Date.parse(second.slot.start);
    return isFirstOpen ? timeApart : -timeApart;
}
