import {useEffect, useEffectEvent, useRef} from 'react';
import type {LoadFilter, LoadPage} from '../../../../domain/reception';
import type {Query} from '../../../components/queries/query';
import {useIsInView} from '../../../navigation/useIsInView';
import {useLoadsInfiniteQuery} from '../../../store/endpoints/reception';
import {useJoinedPages} from '../../../store/paging';

/** Keeps the loads fresh while the screen is in view, and not otherwise. */
export function useLoads(filter: LoadFilter, pollingInterval: number): Query<LoadPage> {
    const isInView = useIsInView();
    const pages = useLoadsInfiniteQuery(filter, {
        pollingInterval: isInView ? pollingInterval : 0,
        refetchOnReconnect: isInView,
        refetchOnFocus: false,
    });
    useOnReturn(pages.refetch);
    return useJoinedPages(pages);
}

/** Runs each time the screen comes back into view, but not when it first appears. */
function useOnReturn(onReturn: () => unknown): void {
    const isInView = useIsInView();
    const hasAppeared = useRef(false);
    const handleReturn = useEffectEvent(onReturn);

    useEffect(() => {
        if (isInView && hasAppeared.current) {
            handleReturn();
        }
        hasAppeared.current ||= isInView;
    }, [isInView]);
}
