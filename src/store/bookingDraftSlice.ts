import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Driver} from '../../domain/seedPickups';
import {signedOut} from './session/sessionSlice';

/** A unit or slot that is null has not been chosen yet. */
export interface SlotChoice {
    unitCode: string | null;
    slotId: string | null;
}

/** The choices of a booking's later steps. They are kept here so that going back a step loses none. */
interface BookingDraft {
    slotChoice: SlotChoice;
    driver: Driver;
}

const initialState: BookingDraft = {slotChoice: {unitCode: null, slotId: null}, driver: {driverName: '', plate: ''}};

export const bookingDraftSlice = createSlice({
    name: 'bookingDraft',
    initialState,
    reducers: {
        bookingStarted: () => initialState,
        slotChosen(state, {payload}: PayloadAction<SlotChoice>) {
            state.slotChoice = payload;
        },
        driverTyped(state, {payload}: PayloadAction<Driver>) {
            state.driver = payload;
        },
    },
    extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {bookingStarted, slotChosen, driverTyped} = bookingDraftSlice.actions;
