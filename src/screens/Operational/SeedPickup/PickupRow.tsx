import type {ReactElement} from 'react';
import {atItsOffset} from '../../../../domain/dates';
import type {Pickup} from '../../../../domain/seedPickups';
import {DateTile} from '../../../components/DateTile';
import {Row} from '../../../components/Row';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {PICKUP_TONES, PickupTag} from './PickupTag';
import {usePickupWording} from './usePickupWording';

export function PickupRow({pickup}: {pickup: Pickup}): ReactElement {
    const texts = useTexts().pickups;
    const wording = usePickupWording();
    const navigation = useNavigation();
    const {items, status} = pickup;
    const seeds = items.length > 1 ? texts.seedCount(items.length) : wording.products(items);
    const subtitles = {
        booked: wording.whenAndWhere(pickup),
        done: texts.collected(wording.collected(items)),
        cancelled: wording.whyCancelled(pickup),
    };

    return (
        <Row
            leading={<DateTile date={atItsOffset(pickup.slot.start)} tone={PICKUP_TONES[status]} />}
            title={status === 'booked' ? `${seeds} · ${wording.total(items)}` : wording.products(items)}
            subtitle={subtitles[status]}
            trailing={<PickupTag pickup={pickup} />}
            accessory={null}
            onPress={() => navigation.push('Operational/SeedPickup/Pass', {id: pickup.id})}
        />
    );
}
