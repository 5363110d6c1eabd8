import type {GrantChange, Grants, GrantTerms, Lookup} from '../../../domain/grants';
import {api} from '../api';
import type {AppThunk} from '../createStore';

const grantsApi = api.injectEndpoints({
    endpoints: build => ({
        grants: build.query<Grants, void>({query: () => '/grants', providesTags: ['Grants']}),
        lookUpMember: build.mutation<{name: string}, Lookup>({
            query: body => ({url: '/member-lookups', method: 'POST', body}),
        }),
        changeGrant: build.mutation<null, GrantChange & Lookup>({
            query: ({registration, ...body}) => ({url: `/grants/${registration}`, method: 'PUT', body}),
            invalidatesTags: ['Grants'],
        }),
    }),
});

export const {useGrantsQuery, useLookUpMemberMutation, useChangeGrantMutation} = grantsApi;

/** The signal may be gone before the list can be fetched again, and it must not show access that has ended. */
export function showAcceptedTerms(registration: string, terms: GrantTerms): AppThunk {
    return async dispatch => {
        dispatch(
            grantsApi.util.updateQueryData('grants', undefined, grants => {
                grants.given = grants.given
                    .map(grant => (grant.registration === registration ? {...grant, ...terms} : grant))
                    .filter(grant => grant.functions.length > 0);
            }),
        );
    };
}
