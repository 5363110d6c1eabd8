import {z} from 'zod';
import type {ItemList} from '../../../domain/lists';
import type {SurplusReport} from '../../../domain/surplus';
import {api} from '../api';
import type {AppThunk} from '../createStore';

/** A refusal comes as JSON, like that of any other route. */
async function readAsBase64(response: Response): Promise<unknown> {
    return response.ok ? z.util.uint8ArrayToBase64(new Uint8Array(await response.arrayBuffer())) : response.json();
}

const surplusApi = api.injectEndpoints({
    endpoints: build => ({
        surplusReports: build.query<ItemList<SurplusReport>, void>({query: () => '/surplus'}),
        surplusPdf: build.mutation<string, number>({
            query: year => ({url: `/surplus/${year}.pdf`, responseHandler: readAsBase64}),
        }),
    }),
});

export const {useSurplusReportsQuery} = surplusApi;

/** The file in base64. It is an untracked mutation so that the store never holds it. */
export function fetchSurplusPdf(year: number): AppThunk<string> {
    return dispatch => dispatch(surplusApi.endpoints.surplusPdf.initiate(year, {track: false})).unwrap();
}
