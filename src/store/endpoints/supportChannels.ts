import type {ItemList} from '../../../domain/lists';
import type {SupportChannel} from '../../../domain/supportChannels';
import {api} from '../api';

export const {useSupportChannelsQuery} = api.injectEndpoints({
    endpoints: build => ({
        supportChannels: build.query<ItemList<SupportChannel>, void>({
            query: () => '/support-channels',
            extraOptions: {anonymous: true},
        }),
    }),
});
