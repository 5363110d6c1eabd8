import type {ReactElement} from 'react';
import {Card} from '../../../../components/Card';
import {IconTile} from '../../../../components/IconTile';
import {Row} from '../../../../components/Row';
import {useFormats} from '../../../../hooks/useFormats';
import {useTexts} from '../../../../hooks/useTexts';
import {useNavigation} from '../../../../navigation/useNavigation';
import {useNearestUnits} from './useNearestUnits';

export function NearestUnitCard(): ReactElement {
    const texts = useTexts().receptionUnits;
    const formats = useFormats();
    const navigation = useNavigation();
    const {nearest} = useNearestUnits({mayAsk: false});
    const unit = nearest?.currentData?.items[0];

    return (
        <Card flush>
            <Row
                leading={<IconTile icon="map-marker-outline" tone="info" />}
                title={texts.nearestUnit}
                subtitle={unit ? `${unit.name} · ${texts.distance(formats.number(unit.distanceKm))}` : texts.findIt}
                onPress={() => navigation.push('Operational/Reception/Units')}
            />
        </Card>
    );
}
