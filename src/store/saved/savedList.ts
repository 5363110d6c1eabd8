import {createSelector} from '@reduxjs/toolkit';
import type {z} from 'zod';
import type {AppThunk, RootState} from '../createStore';
import {listSaved, type SavedCopy} from './savedSlice';

export interface SavedList<Data> {
    select(state: RootState): SavedCopy<Data> | undefined;
    save(copy: SavedCopy<Data>): AppThunk;
}

/** Declares a list that opens with no signal. Its name and schema are part of what phones have stored. */
export function savedList<Data>(name: string, schema: z.ZodType<Data>): SavedList<Data> {
    return {
        select: createSelector(
            (state: RootState) => state.saved[name],
            copy => {
                const data = schema.safeParse(copy?.data).data;
                return copy && data !== undefined ? {data, asOf: copy.asOf} : undefined;
            },
        ),
        save: copy => async (dispatch, getState) => {
            const {session, saved} = getState();
            const isNew = saved[name]?.data !== copy.data || saved[name]?.asOf !== copy.asOf;
            if (session.member && isNew) {
                dispatch(listSaved({name, ...copy}));
            }
        },
    };
}
