import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from '../session/sessionSlice';

export interface SavedCopy<Data = unknown> {
    data: Data;
    /** When it came from the server, in epoch milliseconds. */
    asOf: number;
}

export type SavedLists = Record<string, SavedCopy>;

const initialState: SavedLists = {};

/** The lists that open with no signal. RTK Query's cache cannot serve: it evicts entries and resets their times. */
export const savedSlice = createSlice({
    name: 'saved',
    initialState,
    reducers: {
        listsRestored: (_state, {payload}: PayloadAction<SavedLists>) => payload,
        listSaved(state, {payload: {name, ...copy}}: PayloadAction<SavedCopy & {name: string}>) {
            state[name] = copy;
        },
    },
    extraReducers: builder => builder.addCase(signedOut, () => ({})),
});

export const {listsRestored, listSaved} = savedSlice.actions;
