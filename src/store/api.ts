import {type BaseQueryFn, createApi, type FetchArgs} from '@reduxjs/toolkit/query/react';
import type {ErrorReply} from '../../domain/errors';
import type {AppDispatch, AppThunk} from './createStore';
import {send} from './send';
import {sendAsMember} from './session/sendAsMember';

/** What staff can change behind the member's back. A new notification is the sign to fetch it again. */
export const STAFF_CHANGEABLE = [
    'Balances',
    'Pickups',
    'Account',
    'FundRequests',
    'FuelRequests',
    'Grants',
    'Profile',
    'Devices',
] as const;

const TAGS = [...STAFF_CHANGEABLE, 'Slots', 'Notifications', 'Market', 'Harvest'] as const;
type Tag = (typeof TAGS)[number];

const baseQuery: BaseQueryFn<string | FetchArgs, unknown, ErrorReply, {anonymous?: boolean}> = (
    target,
    call,
    options,
) => {
    const request = typeof target === 'string' ? {url: target} : target;
    const dispatch: AppDispatch = call.dispatch;
    return dispatch(options?.anonymous ? send(request, call) : sendAsMember(request, call));
};

/** Each feature adds its endpoints from a file of its own. */
export const api = createApi({
    baseQuery,
    tagTypes: TAGS,
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
    endpoints: () => ({}),
});

/** For a screen made of several queries: fetches again what carries these tags, and resolves when all have answered. */
export function refresh(tags: readonly Tag[] = TAGS): AppThunk {
    return async dispatch => {
        dispatch(api.util.invalidateTags([...tags]));
        await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    };
}
