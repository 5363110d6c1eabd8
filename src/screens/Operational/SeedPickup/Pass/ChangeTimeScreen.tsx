import {type ReactElement, useState} from 'react';
import type {Pickup} from '../../../../../domain/seedPickups';
import {Caption} from '../../../../components/Caption';
import {FailureBanner} from '../../../../components/forms/FailureBanner';
import {OnlineButton} from '../../../../components/OnlineButton';
import {QueryPage} from '../../../../components/queries/QueryPage';
import {useTexts} from '../../../../hooks/useTexts';
import {useNavigation} from '../../../../navigation/useNavigation';
import type {SlotChoice} from '../../../../store/bookingDraftSlice';
import {useChangePickupMutation} from '../../../../store/endpoints/seedPickups';
import {DeadlineBanner} from '../Slots/DeadlineBanner';
import {SlotPicker} from '../Slots/SlotPicker';
import {useSlotOffer} from '../Slots/useSlotOffer';
import {usePickupWording} from '../usePickupWording';

export function ChangeTimeScreen({pickup}: {pickup: Pickup}): ReactElement {
    const texts = useTexts().pass;
    const wording = usePickupWording();
    const navigation = useNavigation();
    const [choice, setChoice] = useState<SlotChoice>({unitCode: pickup.unit.code, slotId: pickup.slot.id});
    const [change, attempt] = useChangePickupMutation();
    const query = useSlotOffer(choice);
    const newSlot = choice.slotId === pickup.slot.id ? undefined : query.currentData?.slot;

    function choose(chosen: SlotChoice): void {
        setChoice(chosen);
        attempt.reset();
    }

    async function move(): Promise<void> {
        const {data} = await change({id: pickup.id, slotId: choice.slotId ?? undefined});
        if (data) {
            await navigation.closeModal();
        }
    }

    return (
        <QueryPage
            query={query}
            controls={<Caption>{texts.keepsPlace(wording.when(pickup.slot))}</Caption>}
            action={
                <>
                    {newSlot && !attempt.error && <DeadlineBanner slot={newSlot} />}
                    <FailureBanner error={attempt.error} onRetry={move} />
                    <OnlineButton
                        label={newSlot ? texts.moveTo(wording.when(newSlot)) : texts.chooseNewTime}
                        disabled={!newSlot}
                        busy={attempt.isLoading}
                        onPress={move}
                    />
                </>
            }>
            {offer => <SlotPicker offer={offer} choice={choice} onChoose={choose} />}
        </QueryPage>
    );
}
