import type {ReactElement} from 'react';
import type {Balance} from '../../../../../domain/balances';
import {Placeholder} from '../../../../components/Placeholder';
import {useTexts} from '../../../../hooks/useTexts';
import {useSupportAction} from '../../../MyArea/Support/useSupportAction';

/** Says why none of the member's seeds, if they have any, is free to book. */
export function NothingToBook({seeds}: {seeds: Balance[]}): ReactElement {
    const texts = useTexts().booking;
    const contactSupport = useSupportAction();

    if (seeds.some(seed => seed.booked > 0)) {
        return <Placeholder icon="calendar-check-outline" tone="primary" {...texts.allBooked} />;
    }
    return (
        <Placeholder
            icon="seed-outline"
            {...(seeds.length > 0 ? texts.allWithdrawn : texts.noContract)}
            action={contactSupport}
        />
    );
}
