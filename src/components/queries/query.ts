import {failureOf} from '../../../domain/errors';

/** Data that is being fetched, as much of it as a screen needs. The results of RTK Query's hooks fit it. */
export interface Query<Data> {
    currentData?: Data;
    /** When the data came from the server, in epoch milliseconds. */
    fulfilledTimeStamp?: number;
    error?: unknown;
    isFetching: boolean;
    refetch(): PromiseLike<unknown>;
    hasNextPage?: boolean;
    fetchNextPage?(): void;
}

/** RTK Query keeps the last error while it tries again. */
export function hasFailed(query: Query<unknown>): boolean {
    return query.error !== undefined && !query.isFetching;
}

/** Earlier data outlives a failed refresh, unless the server has said that it is gone or no longer theirs to see. */
export function dataToShow<Data>(query: Query<Data>): Data | undefined {
    const isWithdrawn = query.error !== undefined && ['noAccess', 'notFound'].includes(failureOf(query.error).error);
    return isWithdrawn ? undefined : query.currentData;
}

/** A record as the screen before had it. */
export type Known<Data> = Pick<Query<Data>, 'currentData' | 'fulfilledTimeStamp'>;

/** Shows the known copy at once, and for as long as the server sends no newer one. */
export function startingFrom<Data>(known: Known<Data> | undefined, query: Query<Data>): Query<Data> {
    return query.currentData === undefined ? {...query, ...known} : query;
}
