import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {NearbyUnit} from '../../../../../domain/reception';
import type {UnitPlace} from '../../../../../domain/units';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {IconTile} from '../../../../components/IconTile';
import {Row} from '../../../../components/Row';
import {Tag} from '../../../../components/Tag';
import {useFormats} from '../../../../hooks/useFormats';
import {useServices} from '../../../../hooks/useServices';
import {useTexts} from '../../../../hooks/useTexts';

export function UnitRow({unit}: {unit: UnitPlace | NearbyUnit}): ReactElement {
    const {receptionUnits: texts, pass} = useTexts();
    const formats = useFormats();
    const {links} = useServices();
    const [hasNoMaps, setHasNoMaps] = useState(false);

    async function showDirections(): Promise<void> {
        setHasNoMaps(!(await links.openDirections(unit)));
    }

    return (
        <>
            <Row
                leading={<IconTile icon="map-marker-outline" tone="info" />}
                title={unit.name}
                subtitle={unit.address}
                trailing={
                    'distanceKm' in unit && <Tag tone="info" label={texts.distance(formats.number(unit.distanceKm))} />
                }
            />
            <View style={styles.tools}>
                <Button kind="tinted" icon="directions" label={pass.directions} onPress={showDirections} />
                {hasNoMaps && <Banner tone="info" icon="map-marker-outline" text={pass.noMaps(unit.address)} />}
            </View>
        </>
    );
}

const styles = StyleSheet.create({tools: {gap: 10, paddingHorizontal: 14, paddingBottom: 14}});
