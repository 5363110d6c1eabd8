import {type Period, type Statement, statementSchema} from '../../../domain/statement';
import type {Query} from '../../components/queries/query';
import {api} from '../api';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';
import {savedList} from '../saved/savedList';
import {useSavedPages} from '../saved/useSaved';

interface StatementFilter extends Partial<Period> {
    holderId?: string;
}

const statementApi = api.injectEndpoints({
    endpoints: build => ({
        statement: build.infiniteQuery<Statement, StatementFilter, Cursor>({
            infiniteQueryOptions: BY_CURSOR,
            query: pagesAt('/statement'),
            providesTags: ['Account'],
        }),
    }),
});

const savedStatement = savedList('statement', statementSchema);

/** Without a filter it is the member's own last 30 days, which are the only ones saved on the phone. */
export function useStatement(filter: StatementFilter = {}): Query<Statement> {
    const query = statementApi.useStatementInfiniteQuery(filter);
    const isFiltered = Object.values(filter).some(value => value !== undefined);
    return useSavedPages(isFiltered ? null : savedStatement, query);
}
