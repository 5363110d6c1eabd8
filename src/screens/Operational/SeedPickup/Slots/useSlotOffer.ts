import {skipToken} from '@reduxjs/toolkit/query';
import {placesLeft, type Slot, type Unit} from '../../../../../domain/units';
import type {Query} from '../../../../components/queries/query';
import type {SlotChoice} from '../../../../store/bookingDraftSlice';
import {useSlotsQuery, useUnitsQuery} from '../../../../store/endpoints/units';
import {useKnownPickups} from '../usePickups';

/** In seconds. What the first step fetched ahead is still good in the second. */
const FETCHED_AHEAD = {refetchOnMountOrArgChange: 60};

export interface SlotOffer {
    /** The units that have slots. */
    units: Unit[];
    /** Undefined when no unit has any. */
    unit: Unit | undefined;
    isLastUnit: boolean;
    slots: Query<{items: Slot[]}>;
    /** The chosen slot, for as long as it has room. */
    slot: Slot | undefined;
}

/** The slots of the chosen unit. Until one is chosen, it is the unit where the member collected last time. */
export function useSlotOffer(choice: SlotChoice): Query<SlotOffer> {
    const pickups = useKnownPickups();
    const lastCollected = pickups?.find(pickup => pickup.status === 'done');
    const wantedCode = choice.unitCode ?? (lastCollected ?? pickups?.[0])?.unit.code;

    const unitsQuery = useUnitsQuery(undefined, FETCHED_AHEAD);
    const units = unitsQuery.currentData?.items.filter(candidate => candidate.hasSlots);
    const unit = units?.find(candidate => candidate.code === wantedCode) ?? units?.[0];
    // The wanted unit's slots need not wait for the list of units.
    const slots = useSlotsQuery((units ? unit?.code : wantedCode) ?? skipToken, FETCHED_AHEAD);
    const slot = slots.currentData?.items.find(
        candidate => candidate.id === choice.slotId && placesLeft(candidate) > 0,
    );

    return {
        ...(unit && slots.currentData ? slots : unitsQuery),
        currentData: units && {units, unit, isLastUnit: unit?.code === lastCollected?.unit.code, slots, slot},
    };
}
