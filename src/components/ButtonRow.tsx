import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Buttons side by side, and one under the other when their labels need the room. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
    return (
        <View style={styles.row}>
            {Children.map(children, button => button && <View style={styles.cell}>{button}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    cell: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
