import type {Profile} from '../../../domain/members';
import {api} from '../api';

export const {useProfileQuery} = api.injectEndpoints({
    endpoints: build => ({
        profile: build.query<Profile, void>({query: () => '/me', providesTags: ['Profile']}),
    }),
});
