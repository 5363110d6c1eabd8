import type {GrainForSale, GrainStock} from '../../../domain/grainStock';
import type {ItemList} from '../../../domain/lists';
import {api} from '../api';

const grainStockApi = api.injectEndpoints({
    endpoints: build => ({
        grainStock: build.query<ItemList<GrainStock>, void>({query: () => '/grain-stock', providesTags: ['Harvest']}),
        grainForSale: build.query<ItemList<GrainForSale>, void>({
            query: () => '/grain-for-sale',
            providesTags: ['Market'],
        }),
    }),
});

export const {useGrainStockQuery, useGrainForSaleQuery} = grainStockApi;
