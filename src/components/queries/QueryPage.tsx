import type {ReactElement, ReactNode} from 'react';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {Page} from '../Page';
import {MissingData} from './MissingData';
import {dataToShow, type Query} from './query';
import {StaleBanner} from './StaleBanner';

interface QueryPageProps<Data> {
    query: Query<Data>;
    /** Filters and the like, on show in every state. */
    controls?: ReactNode;
    action?: ReactNode;
    children(data: Data): ReactNode;
}

/** A screen about one record, with the same states as a list. */
export function QueryPage<Data>({query, controls, action, children}: QueryPageProps<Data>): ReactElement {
    const refreshControl = usePullToRefresh(query.refetch);
    const data = dataToShow(query);
    return (
        <Page action={action} refreshControl={refreshControl}>
            <StaleBanner query={query} />
            {controls}
            {data === undefined ? <MissingData query={query} /> : children(data)}
        </Page>
    );
}
