import type {ExternalLink} from '../../../domain/externalLinks';
import type {ItemList} from '../../../domain/lists';
import {api} from '../api';

export const {useExternalLinksQuery} = api.injectEndpoints({
    endpoints: build => ({externalLinks: build.query<ItemList<ExternalLink>, void>({query: () => '/links'})}),
});
