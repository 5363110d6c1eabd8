import type {ReactElement} from 'react';
import {OnlineButton} from '../../../../components/OnlineButton';
import {QueryPage} from '../../../../components/queries/QueryPage';
import {useTexts} from '../../../../hooks/useTexts';
import {useStartBooking} from '../Booking/useStartBooking';
import {usePickup} from '../usePickups';
import {PassCard} from './PassCard';
import {PassChanges} from './PassChanges';
import {PassNotice} from './PassNotice';
import {PassTools} from './PassTools';

export function PassScreen({id}: {id: string}): ReactElement {
    const texts = useTexts().pass;
    const query = usePickup(id);
    const startBooking = useStartBooking();
    const isCancelled = query.currentData?.status === 'cancelled';

    return (
        <QueryPage
            query={query}
            action={
                isCancelled && (
                    <OnlineButton icon="calendar-plus" label={texts.bookAgain} onPress={() => startBooking()} />
                )
            }>
            {pickup => (
                <>
                    <PassNotice pickup={pickup} />
                    <PassCard pickup={pickup} />
                    {pickup.status === 'booked' && (
                        <>
                            <PassTools pickup={pickup} />
                            <PassChanges pickup={pickup} />
                        </>
                    )}
                </>
            )}
        </QueryPage>
    );
}
