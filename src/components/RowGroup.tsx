import {makeStyles} from '@rneui/themed';
import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from './Card';

/** A card of divided rows. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
    const styles = useStyles();
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card flush>
            {rows.map((row, index) => (
                <View key={row.key} style={index > 0 && styles.divided}>
                    {row}
                </View>
            ))}
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({divided: {borderTopColor: colors.divider, borderTopWidth: 1}}));
