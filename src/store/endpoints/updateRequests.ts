import type {Page} from '../../../domain/lists';
import type {NewUpdateRequest, UpdateRequest} from '../../../domain/updateRequests';
import {api} from '../api';
import {type Keyed, postOnce} from '../idempotency';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';

/** These share the profile's tag, so that the two are always fetched again together. */
export const {useUpdateRequestsInfiniteQuery, useUpdateRequestQuery, useRequestUpdateMutation} = api.injectEndpoints({
    endpoints: build => ({
        updateRequests: build.infiniteQuery<Page<UpdateRequest>, void, Cursor>({
            infiniteQueryOptions: BY_CURSOR,
            query: pagesAt('/update-requests'),
            providesTags: ['Profile'],
        }),
        updateRequest: build.query<UpdateRequest, string>({
            query: id => `/update-requests/${id}`,
            providesTags: ['Profile'],
        }),
        requestUpdate: build.mutation<UpdateRequest, Keyed<NewUpdateRequest>>({
            query: request => postOnce('/update-requests', request),
            invalidatesTags: ['Profile'],
        }),
    }),
});
