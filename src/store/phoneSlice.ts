import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface PhoneState {
    online: boolean;
    inForeground: boolean;
    /** The navigation library's id of the screen on top. */
    visibleComponentId: string | null;
}

const initialState: PhoneState = {online: true, inForeground: true, visibleComponentId: null};

export const phoneSlice = createSlice({
    name: 'phone',
    initialState,
    reducers: {
        connectionChanged(state, {payload}: PayloadAction<boolean>) {
            state.online = payload;
        },
        foregroundChanged(state, {payload}: PayloadAction<boolean>) {
            state.inForeground = payload;
        },
        screenAppeared(state, {payload}: PayloadAction<string>) {
            state.visibleComponentId = payload;
        },
    },
});

export const {connectionChanged, foregroundChanged, screenAppeared} = phoneSlice.actions;
