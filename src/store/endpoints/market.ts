import {type ExchangeRates, exchangeRatesSchema} from '../../../domain/exchangeRates';
import {type ItemList, listOf, type Page} from '../../../domain/lists';
import type {Article, Headline} from '../../../domain/news';
import {type Quote, quoteSchema} from '../../../domain/quotes';
import type {Query} from '../../components/queries/query';
import {api} from '../api';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';
import {savedList} from '../saved/savedList';
import {useSaved} from '../saved/useSaved';

const marketApi = api.injectEndpoints({
    endpoints: build => ({
        quotes: build.query<ItemList<Quote>, void>({query: () => '/quotes', providesTags: ['Market']}),
        exchangeRates: build.query<ExchangeRates, void>({query: () => '/exchange-rates', providesTags: ['Market']}),
        news: build.infiniteQuery<Page<Headline>, void, Cursor>({
            infiniteQueryOptions: BY_CURSOR,
            query: pagesAt('/news'),
        }),
        article: build.query<Article, string>({query: id => `/news/${id}`}),
    }),
});

export const {useNewsInfiniteQuery, useArticleQuery} = marketApi;

const savedQuotes = savedList('quotes', listOf(quoteSchema));
const savedExchangeRates = savedList('exchangeRates', exchangeRatesSchema);

export function useQuotes(): Query<ItemList<Quote>> {
    return useSaved(savedQuotes, marketApi.useQuotesQuery());
}

export function useExchangeRates(): Query<ExchangeRates> {
    return useSaved(savedExchangeRates, marketApi.useExchangeRatesQuery());
}
