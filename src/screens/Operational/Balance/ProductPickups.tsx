import type {ReactElement} from 'react';
import {atItsOffset} from '../../../../domain/dates';
import {DateTile} from '../../../components/DateTile';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {usePickups} from '../SeedPickup/usePickups';
import {usePickupWording} from '../SeedPickup/usePickupWording';

export function ProductPickups({productCode}: {productCode: string}): ReactElement | null {
    const texts = useTexts().balance;
    const wording = usePickupWording();
    const navigation = useNavigation();
    const upcoming = (usePickups().currentData?.items ?? [])
        .map(pickup => ({...pickup, items: pickup.items.filter(item => item.productCode === productCode)}))
        .filter(pickup => pickup.status === 'booked' && pickup.items.length > 0);
    if (upcoming.length === 0) {
        return null;
    }

    return (
        <>
            <SectionTitle title={texts.upcomingPickups} />
            <RowGroup>
                {upcoming.map(pickup => (
                    <Row
                        key={pickup.id}
                        leading={<DateTile date={atItsOffset(pickup.slot.start)} tone="warning" />}
                        title={wording.total(pickup.items)}
                        subtitle={wording.whenAndWhere(pickup)}
                        onPress={() => navigation.push('Operational/SeedPickup/Pass', {id: pickup.id})}
                    />
                ))}
            </RowGroup>
        </>
    );
}
