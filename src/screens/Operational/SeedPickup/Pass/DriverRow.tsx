import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Pickup} from '../../../../../domain/seedPickups';
import {FactRow} from '../../../../components/FactRow';
import {Icon} from '../../../../components/Icon';
import {Touchable} from '../../../../components/Touchable';
import {useTexts} from '../../../../hooks/useTexts';
import {useNavigation} from '../../../../navigation/useNavigation';

/** Who collects. For as long as the pickup is open, it leads to changing that. */
export function DriverRow({pickup}: {pickup: Pickup}): ReactElement {
    const texts = useTexts().pass;
    const navigation = useNavigation();
    const collector = [pickup.driverName ?? texts.you, pickup.plate].filter(Boolean).join(' · ');
    const fact = <FactRow label={texts.collectedBy} value={collector} />;
    if (pickup.status !== 'booked') {
        return fact;
    }

    return (
        <Touchable
            aria-label={`${texts.collectedBy}: ${collector}. ${texts.changeDriver}`}
            onPress={() => navigation.openModal('Operational/SeedPickup/ChangeDriver', {pickup})}
            style={styles.row}>
            <View style={styles.fact}>{fact}</View>
            <Icon name="pencil-outline" color="primary" size={20} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingRight: 14},
    fact: {flex: 1, marginRight: -8},
});
