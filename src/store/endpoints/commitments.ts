import type {CommitmentKind, CommitmentPage, NextCommitment} from '../../../domain/commitments';
import {api} from '../api';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';

export const {useCommitmentsInfiniteQuery, useNextCommitmentQuery} = api.injectEndpoints({
    endpoints: build => ({
        commitments: build.infiniteQuery<CommitmentPage, {kind?: CommitmentKind}, Cursor>({
            infiniteQueryOptions: BY_CURSOR,
            query: pagesAt('/commitments'),
            providesTags: ['Account'],
        }),
        nextCommitment: build.query<NextCommitment, void>({
            query: () => '/commitments/next',
            providesTags: ['Account'],
        }),
    }),
});
