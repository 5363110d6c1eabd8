import {useEffect} from 'react';
import type {Page} from '../../../domain/lists';
import type {Query} from '../../components/queries/query';
import {useAppDispatch, useAppSelector} from '../hooks';
import {useJoinedPages} from '../paging';
import type {SavedList} from './savedList';

/**
 * Saves what a query fetches, and shows the saved copy until there is a fresh one.
 * Pass null for a view that must not be saved, such as another member's account.
 */
export function useSaved<Data>(list: SavedList<Data> | null, query: Query<Data>): Query<Data> {
    const dispatch = useAppDispatch();
    const {currentData, fulfilledTimeStamp} = query;
    const saved = useAppSelector(state => (currentData === undefined ? list?.select(state) : undefined));

    useEffect(() => {
        if (list && currentData !== undefined && fulfilledTimeStamp !== undefined) {
            dispatch(list.save({data: currentData, asOf: fulfilledTimeStamp}));
        }
    }, [dispatch, list, currentData, fulfilledTimeStamp]);

    return saved ? {...query, currentData: saved.data, fulfilledTimeStamp: saved.asOf} : query;
}

/** The same for a list that grows. Only its first page is saved, so that what the phone stores stays small. */
export function useSavedPages<Data extends Page<unknown>>(
    list: SavedList<Data> | null,
    query: Query<{pages: Data[]}>,
): Query<Data> {
    const firstPage = useSaved(list, {...query, currentData: query.currentData?.pages[0]});
    const allPages = useJoinedPages(query);
    return allPages.currentData ? allPages : firstPage;
}
