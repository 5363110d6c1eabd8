import type {ReactElement} from 'react';
import {OnlineButton} from '../../../components/OnlineButton';
import {QueryList} from '../../../components/queries/QueryList';
import {useTexts} from '../../../hooks/useTexts';
import {useStartBooking} from './Booking/useStartBooking';
import {PickupRow} from './PickupRow';
import {usePickups} from './usePickups';

export function PickupsScreen(): ReactElement {
    const {pickups: texts, booking} = useTexts();
    const pickups = usePickups();
    const startBooking = useStartBooking();

    return (
        <QueryList
            query={pickups}
            empty={{icon: 'calendar-check-outline', tone: 'primary', ...texts.none}}
            keyOf={pickup => pickup.id}
            headingOf={pickup => (pickup.status === 'booked' ? texts.upcoming : texts.past)}
            renderItem={pickup => <PickupRow pickup={pickup} />}
            action={<OnlineButton icon="calendar-plus" label={booking.title} onPress={() => startBooking()} />}
        />
    );
}
