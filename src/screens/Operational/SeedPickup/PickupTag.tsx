import type {ReactElement} from 'react';
import type {Pickup} from '../../../../domain/seedPickups';
import {Tag} from '../../../components/Tag';
import {useTexts} from '../../../hooks/useTexts';
import type {Tone} from '../../../styles/theme';

export const PICKUP_TONES: Record<Pickup['status'], Tone> = {booked: 'warning', done: 'primary', cancelled: 'neutral'};

export function PickupTag({pickup}: {pickup: Pickup}): ReactElement {
    const texts = useTexts().pickups;
    if (pickup.overBalance) {
        return <Tag tone="error" label={texts.overBalance} />;
    }
    return <Tag tone={PICKUP_TONES[pickup.status]} label={texts.statuses[pickup.status]} />;
}
