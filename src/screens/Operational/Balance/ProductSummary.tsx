import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Balance} from '../../../../domain/balances';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {BalanceBar, type BalancePart, PartSwatch} from './BalanceBar';

export function ProductSummary({balance}: {balance: Balance}): ReactElement {
    const texts = useTexts().balance;
    const formats = useFormats();
    const parts: BalancePart[] = balance.isSeed ? ['withdrawn', 'booked', 'freeToBook'] : ['withdrawn'];

    return (
        <Card>
            <View accessible>
                <Caption>{texts.remaining}</Caption>
                <Figure
                    value={formats.number(balance.remaining)}
                    suffix={texts.ofContracted(formats.quantity(balance.contracted, balance.unit))}
                />
            </View>
            <BalanceBar balance={balance} />
            <View style={layout.spread}>
                {parts.map(part => (
                    <View key={part} accessible>
                        <View style={layout.row}>
                            <PartSwatch part={part} />
                            <Caption>{texts[part]}</Caption>
                        </View>
                        <Text variant="title">{formats.number(balance[part])}</Text>
                    </View>
                ))}
            </View>
        </Card>
    );
}
