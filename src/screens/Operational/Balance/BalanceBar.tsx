import {useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Balance} from '../../../../domain/balances';
import type {ColorName} from '../../../styles/theme';

const PARTS = ['withdrawn', 'booked', 'freeToBook'] as const;
export type BalancePart = (typeof PARTS)[number];

const PART_COLORS: Record<BalancePart, ColorName> = {withdrawn: 'barGrey', booked: 'barAmber', freeToBook: 'barGreen'};

/** The figures that it draws always stand beside it as text. */
export function BalanceBar({balance}: {balance: Balance}): ReactElement {
    const {colors} = useTheme().theme;
    const total = balance.withdrawn + balance.booked + balance.freeToBook;
    return (
        <View aria-hidden style={styles.bar}>
            {PARTS.filter(part => balance[part] > 0).map(part => (
                <View
                    key={part}
                    style={[styles.part, {flexGrow: balance[part] / total, backgroundColor: colors[PART_COLORS[part]]}]}
                />
            ))}
        </View>
    );
}

export function PartSwatch({part}: {part: BalancePart}): ReactElement {
    const {colors} = useTheme().theme;
    return <View style={[styles.swatch, {backgroundColor: colors[PART_COLORS[part]]}]} />;
}

const styles = StyleSheet.create({
    bar: {height: 10, flexDirection: 'row', gap: 2, borderRadius: 5, overflow: 'hidden'},
    part: {minWidth: 4},
    swatch: {width: 9, height: 9, borderRadius: 3},
});
