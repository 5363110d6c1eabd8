import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Member {
    id: string;
    name: string;
}

export type EndedBy = 'member' | 'server';

interface SessionState {
    member: Member | null;
    /** The server wants a new 2FA code before it answers again. */
    idle: boolean;
    /** Who ended the last session, so that Sign-in can say why it is showing. */
    endedBy: EndedBy | null;
}

const initialState: SessionState = {member: null, idle: false, endedBy: null};

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        signedIn: (_state, {payload}: PayloadAction<Member>) => ({...initialState, member: payload}),
        wentIdle: state => ({...state, idle: true}),
        signedOut: (_state, {payload}: PayloadAction<EndedBy>) => ({...initialState, endedBy: payload}),
    },
});

export const {signedIn, wentIdle, signedOut} = sessionSlice.actions;
