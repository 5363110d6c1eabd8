import type {ReactElement} from 'react';
import type {Pickup} from '../../../../../domain/seedPickups';
import {Banner} from '../../../../components/Banner';
import {useTexts} from '../../../../hooks/useTexts';
import {useSupportAction} from '../../../MyArea/Support/useSupportAction';
import {usePickupWording} from '../usePickupWording';

/** Explains a pickup that did not go, or will not go, as it was booked. */
export function PassNotice({pickup}: {pickup: Pickup}): ReactElement | null {
    const texts = useTexts().pass;
    const wording = usePickupWording();
    const contactSupport = useSupportAction();

    if (pickup.overBalance) {
        return <Banner tone="warning" text={texts.overBalance} action={contactSupport} />;
    }
    if (pickup.cancelledBy === 'staff') {
        return <Banner tone="warning" lead={texts.cancelledByStaff} text={wording.whyCancelled(pickup)} />;
    }
    if (pickup.status === 'cancelled') {
        return <Banner tone="info" lead={wording.whyCancelled(pickup)} text={texts.freeAgain} />;
    }
    if (pickup.status === 'done' && pickup.items.some(item => item.handedOut !== item.quantity)) {
        return <Banner tone="info" text={texts.shortHandOut} />;
    }
    return null;
}
