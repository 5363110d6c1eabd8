import {
    combineSlices,
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/services';
import {api} from './api';
import {bookingDraftSlice} from './bookingDraftSlice';
import {phoneSlice} from './phoneSlice';
import {savedSlice} from './saved/savedSlice';
import {sessionSlice} from './session/sessionSlice';
import {createTokenKeeper, type TokenKeeper} from './session/tokenKeeper';

const reducer = combineSlices(api, sessionSlice, phoneSlice, savedSlice, bookingDraftSlice);

interface ThunkTools {
    services: Services;
    tokens: TokenKeeper;
    /** Resolves once the state passes the test. */
    until(test: (state: RootState) => boolean): Promise<void>;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, ThunkTools, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(services: Services): AppStore {
    const extraArgument: ThunkTools = {services, tokens: createTokenKeeper(services), until};
    const store = configureStore({
        reducer,
        // The two development checks walk every cached list on every action.
        middleware: defaults =>
            defaults({thunk: {extraArgument}, immutableCheck: false, serializableCheck: false}).concat(api.middleware),
    });

    function until(test: (state: RootState) => boolean): Promise<void> {
        return new Promise(resolve => {
            function check(): void {
                if (test(store.getState())) {
                    unsubscribe();
                    resolve();
                }
            }
            const unsubscribe = store.subscribe(check);
            check();
        });
    }

    return store;
}
