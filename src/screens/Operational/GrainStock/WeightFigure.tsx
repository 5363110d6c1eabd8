import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {bagsIn, KG_PER_BAG} from '../../../../domain/grainStock';
import {fromThousandths} from '../../../../domain/quantities';
import {Figure} from '../../../components/Figure';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';

/** A screen's main weight of grain, followed by the bags that it makes. */
export function WeightFigure({kilograms, shownIn}: {kilograms: number; shownIn: 'kg' | 't'}): ReactElement {
    const texts = useTexts().grainStock;
    const {number, quantity} = useFormats();

    return (
        <View style={styles.line}>
            <Figure value={number(shownIn === 't' ? fromThousandths(kilograms) : kilograms)} suffix={shownIn} />
            <Text color="muted">{texts.ofBagSize(quantity(bagsIn(kilograms), 'bag'), quantity(KG_PER_BAG, 'kg'))}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 14},
});
