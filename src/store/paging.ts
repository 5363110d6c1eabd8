import type {FetchArgs} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import type {Page} from '../../domain/lists';
import type {Query} from '../components/queries/query';

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list that grows. */
export const BY_CURSOR = {
    initialPageParam: null,
    getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
    // Otherwise a refresh would fetch every page seen so far, one after the other.
    refetchCachedPages: false,
};

/** The `query` of such a list. The endpoint's argument, if it has one, is the list's filter. */
export function pagesAt(url: string): (page: {queryArg: object | void; pageParam: Cursor}) => FetchArgs {
    return ({queryArg, pageParam}) => ({url, params: {...queryArg, cursor: pageParam ?? undefined}});
}

/** Joins the pages fetched so far into one list. Totals and the like come from the first page. */
export function useJoinedPages<Data extends Page<unknown>>(query: Query<{pages: Data[]}>): Query<Data> {
    const pages = query.currentData?.pages;
    const currentData = useMemo(() => pages?.[0] && {...pages[0], items: pages.flatMap(page => page.items)}, [pages]);
    return {...query, currentData};
}
