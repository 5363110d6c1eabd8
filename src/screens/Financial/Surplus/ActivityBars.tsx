import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {SurplusLine} from '../../../../domain/surplus';
import {RowGroup} from '../../../components/RowGroup';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {layout} from '../../../styles/layout';
import {SIZES} from '../../../styles/theme';

export function ActivityBars({lines}: {lines: SurplusLine[]}): ReactElement {
    const styles = useStyles();
    const formats = useFormats();
    const longest = Math.max(...lines.map(line => Math.abs(line.cents)));

    return (
        <RowGroup>
            {lines.map(({activity, cents}) => (
                <View key={activity} accessible style={styles.row}>
                    <View style={layout.spread}>
                        <Text style={layout.shrink}>{activity}</Text>
                        <Text variant="strong">{formats.money(cents)}</Text>
                    </View>
                    <View style={styles.track}>
                        <View
                            style={[
                                styles.bar,
                                cents < 0 && styles.deduction,
                                {width: `${(Math.abs(cents) / longest) * 100}%`},
                            ]}
                        />
                    </View>
                </View>
            ))}
        </RowGroup>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {gap: 8, paddingHorizontal: SIZES.margin, paddingTop: 12, paddingBottom: 14},
    track: {borderRadius: 5, backgroundColor: colors.background},
    bar: {height: 10, minWidth: 4, borderRadius: 5, backgroundColor: colors.barGreen},
    deduction: {backgroundColor: colors.barAmber},
}));
