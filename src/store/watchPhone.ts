import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import type {Services, Unsubscribe} from '../services/services';
import type {AppStore} from './createStore';
import {connectionChanged, foregroundChanged, screenAppeared} from './phoneSlice';

/** Keeps the phone's state in the store, and has lists refresh when the signal or the member comes back. */
export function watchPhone(store: AppStore, {connectivity, navigation}: Services): Unsubscribe {
    return setupListeners(store.dispatch, (dispatch, {onOnline, onOffline, onFocus, onFocusLost}) => {
        const stopConnectivity = connectivity.subscribe(online => {
            if (online !== store.getState().phone.online) {
                dispatch(connectionChanged(online));
                dispatch(online ? onOnline() : onOffline());
            }
        });
        const appState = AppState.addEventListener('change', status => {
            const inForeground = status !== 'background';
            if (inForeground !== store.getState().phone.inForeground) {
                dispatch(foregroundChanged(inForeground));
                dispatch(inForeground ? onFocus() : onFocusLost());
            }
        });
        const appearances = navigation
            .events()
            .registerComponentDidAppearListener(({componentId}) => dispatch(screenAppeared(componentId)));

        return () => {
            stopConnectivity();
            appState.remove();
            appearances.remove();
        };
    });
}
