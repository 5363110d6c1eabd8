import {type BaseQueryApi, type FetchArgs, fetchBaseQuery} from '@reduxjs/toolkit/query';
import {SECOND} from '../../domain/dates';
import {type ErrorReply, failureOf, UNREACHABLE} from '../../domain/errors';
import type {AppThunk} from './createStore';

const TIMEOUT = 15 * SECOND;
const FIRST_SERVER_FAULT = 500;

export type Outcome = {data: unknown; error?: undefined} | {error: ErrorReply; data?: undefined};

/** One request to the cooperative's server. Every kind of failure comes back in the shape of its error body. */
export function send(request: FetchArgs, call: BaseQueryApi, accessToken?: string): AppThunk<Outcome> {
    return async (_dispatch, _getState, {services}) => {
        const fetchFromServer = fetchBaseQuery({
            baseUrl: services.config.apiUrl,
            timeout: TIMEOUT,
            prepareHeaders: headers => {
                headers.set('Accept-Language', services.device.languageTag);
                if (accessToken) {
                    headers.set('Authorization', `Bearer ${accessToken}`);
                }
            },
        });
        const {data, error} = await fetchFromServer(request, call, {});
        if (!error) {
            return {data};
        }
        const isRefusal = typeof error.status === 'number' && error.status < FIRST_SERVER_FAULT;
        return {error: isRefusal ? failureOf(error.data) : UNREACHABLE};
    };
}
