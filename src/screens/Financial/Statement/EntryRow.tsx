import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Entry} from '../../../../domain/statement';
import {Caption} from '../../../components/Caption';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useRoomForText} from '../../../hooks/useRoomForText';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {SIZES} from '../../../styles/theme';
import {useSignedMoney} from './useSignedMoney';

/** Two lines and not a `Row`'s two columns, so that the long balance takes no width from the description. */
export function EntryRow({entry}: {entry: Entry}): ReactElement {
    const texts = useTexts().statement;
    const formats = useFormats();
    const signedMoney = useSignedMoney();
    const roomForDescription = useRoomForText(SIZES.rowTitle);
    const isCredit = entry.amountCents > 0;

    return (
        <View accessible style={styles.row}>
            <View style={[layout.spread, styles.line]}>
                <Text variant="strong" style={roomForDescription}>
                    {entry.description}
                </Text>
                <Text variant="strong" color={isCredit ? 'primary' : 'text'} style={styles.figure}>
                    {signedMoney(entry.amountCents)}
                </Text>
            </View>
            <View style={layout.spread}>
                <Caption>{isCredit ? texts.credit : texts.debit}</Caption>
                <Caption style={styles.figure}>{texts.balance(formats.money(entry.balanceCents))}</Caption>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {gap: 1, paddingHorizontal: 14, paddingVertical: 11},
    line: {alignItems: 'flex-start'},
    figure: {flexShrink: 1, marginLeft: 'auto'},
});
