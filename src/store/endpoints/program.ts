import type {Program} from '../../../domain/program';
import {api} from '../api';

export const {useProgramQuery} = api.injectEndpoints({
    endpoints: build => ({program: build.query<Program | null, void>({query: () => '/program'})}),
});
