import type {ItemList} from '../../../domain/lists';
import type {Slot, Unit} from '../../../domain/units';
import {api} from '../api';

export const {useUnitsQuery, useSlotsQuery} = api.injectEndpoints({
    endpoints: build => ({
        units: build.query<ItemList<Unit>, void>({query: () => '/units'}),
        slots: build.query<ItemList<Slot>, string>({
            query: unitCode => ({url: '/slots', params: {unitCode}}),
            providesTags: ['Slots'],
            // Free places go out of date quickly, so no copy outlives the form that asked for it.
            keepUnusedDataFor: 0,
        }),
    }),
});
