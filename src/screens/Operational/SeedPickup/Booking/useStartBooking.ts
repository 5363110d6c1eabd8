import type {Balance} from '../../../../../domain/balances';
import type {Pickup} from '../../../../../domain/seedPickups';
import {useServices} from '../../../../hooks/useServices';
import {useNavigation} from '../../../../navigation/useNavigation';
import {bookingStarted} from '../../../../store/bookingDraftSlice';
import {useAppDispatch} from '../../../../store/hooks';

export const BOOKING_STEPS = 3;

/** Opens the booking steps, with a seed already ticked if one is given. They end on the pass. */
export function useStartBooking(): (firstSeed?: Balance) => void {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const {alerts, crashReports} = useServices();

    async function onBooked({id}: Pickup): Promise<void> {
        await navigation.push('Operational/SeedPickup/Pass', {id});
        // Asked now, when the member has a reason to want a reminder.
        await alerts.askPermission().catch(crashReports.report);
    }

    return firstSeed => {
        dispatch(bookingStarted());
        navigation.openModal('Operational/SeedPickup/ChooseSeeds', {firstSeed, onBooked});
    };
}
