import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {layout} from '../../styles/layout';
import type {ColorName} from '../../styles/theme';

interface Total {
    label: string;
    amount: string;
    color?: ColorName;
}

/** What a list of amounts adds up to. */
export function Totals({totals}: {totals: Total[]}): ReactElement {
    return (
        <Card style={layout.spread}>
            {totals.map(({label, amount, color}) => (
                <View key={label} accessible style={layout.shrink}>
                    <Caption>{label}</Caption>
                    <Text variant="section" color={color}>
                        {amount}
                    </Text>
                </View>
            ))}
        </Card>
    );
}
