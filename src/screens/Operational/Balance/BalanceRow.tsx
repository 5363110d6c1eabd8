import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Balance} from '../../../../domain/balances';
import {Caption} from '../../../components/Caption';
import {Figure} from '../../../components/Figure';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {layout} from '../../../styles/layout';
import {BalanceBar, type BalancePart, PartSwatch} from './BalanceBar';

export function BalanceRow({balance}: {balance: Balance}): ReactElement {
    const texts = useTexts().balance;
    const formats = useFormats();
    const navigation = useNavigation();
    const {productCode, product, isSeed, unit, remaining, freeToBook} = balance;

    return (
        <Touchable onPress={() => navigation.push('Operational/Balance/Product', {productCode})} style={styles.card}>
            <Row
                leading={isSeed ? <IconTile icon="seed-outline" /> : <IconTile icon="flask-outline" tone="info" />}
                title={product}
                subtitle={isSeed ? texts.isFree(formats.quantity(freeToBook, unit)) : texts.input}
                trailing={
                    <>
                        <Figure
                            variant="title"
                            value={formats.number(remaining)}
                            suffix={formats.measure(remaining, unit)}
                        />
                        <Caption>{texts.remaining}</Caption>
                    </>
                }
            />
            <View style={styles.details}>
                <BalanceBar balance={balance} />
                <View style={layout.spread}>
                    <Legend balance={balance} figure="contracted" />
                    <Legend balance={balance} figure="withdrawn" />
                    {balance.booked > 0 && <Legend balance={balance} figure="booked" />}
                </View>
            </View>
        </Touchable>
    );
}

function Legend({balance, figure}: {balance: Balance; figure: BalancePart | 'contracted'}): ReactElement {
    const texts = useTexts().balance;
    const formats = useFormats();
    return (
        <View style={styles.legend}>
            {figure !== 'contracted' && <PartSwatch part={figure} />}
            <Caption>
                {texts[figure]}{' '}
                <Text variant="label" color="muted">
                    {formats.number(balance[figure])}
                </Text>
            </Caption>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {paddingTop: 4, paddingBottom: 16},
    details: {gap: 10, paddingHorizontal: 14},
    legend: {flexDirection: 'row', alignItems: 'center', gap: 5},
});
