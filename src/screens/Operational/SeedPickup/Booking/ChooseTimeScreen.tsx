import type {ReactElement} from 'react';
import type {Pickup} from '../../../../../domain/seedPickups';
import {Button} from '../../../../components/Button';
import {QueryPage} from '../../../../components/queries/QueryPage';
import {StepBar} from '../../../../components/StepBar';
import {useTexts} from '../../../../hooks/useTexts';
import {useNavigation} from '../../../../navigation/useNavigation';
import {useUnsentInput} from '../../../../navigation/useUnsentInput';
import {slotChosen} from '../../../../store/bookingDraftSlice';
import {useAppDispatch, useAppSelector} from '../../../../store/hooks';
import type {KeyFor} from '../../../../store/idempotency';
import {DeadlineBanner} from '../Slots/DeadlineBanner';
import {SlotPicker} from '../Slots/SlotPicker';
import {useSlotOffer} from '../Slots/useSlotOffer';
import type {Load} from '../usePickupWording';
import {BOOKING_STEPS} from './useStartBooking';

/** What the first step hands to the later ones. */
export interface ChosenSeeds {
    items: Load[];
    /** From the first step, so that a key outlives going back and forth between the others. */
    keyFor: KeyFor;
    onEditSeeds(): void;
    onBooked(pickup: Pickup): void;
}

export function ChooseTimeScreen(seeds: ChosenSeeds): ReactElement {
    const texts = useTexts().booking;
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const choice = useAppSelector(state => state.bookingDraft.slotChoice);
    const query = useSlotOffer(choice);
    const {unit, slot} = query.currentData ?? {};
    useUnsentInput(true);

    function review(): void {
        if (unit && slot) {
            navigation.push('Operational/SeedPickup/Review', {...seeds, unit, slot});
        }
    }

    return (
        <QueryPage
            query={query}
            controls={<StepBar step={2} steps={BOOKING_STEPS} />}
            action={<Button label={texts.review} disabled={!slot} onPress={review} />}>
            {offer => (
                <>
                    <SlotPicker offer={offer} choice={choice} onChoose={chosen => dispatch(slotChosen(chosen))} />
                    {slot && <DeadlineBanner slot={slot} />}
                </>
            )}
        </QueryPage>
    );
}
