import type {GrantChange, Grants, Lookup} from '../../../domain/grants';
import {api} from '../api';

export const {useGrantsQuery, useLookUpMemberMutation, useChangeGrantMutation} = api.injectEndpoints({
    endpoints: build => ({
        grants: build.query<Grants, void>({query: () => '/grants', providesTags: ['Grants']}),
        lookUpMember: build.mutation<{name: string}, Lookup>({
            query: body => ({url: '/member-lookups', method: 'POST', body}),
        }),
        changeGrant: build.mutation<void, GrantChange & Lookup>({
            query: ({registration, ...body}) => ({url: `/grants/${registration}`, method: 'PUT', body}),
            invalidatesTags: ['Grants'],
        }),
    }),
});
