import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRoomForText} from '../hooks/useRoomForText';
import {SIZES} from '../styles/theme';
import {Caption} from './Caption';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface RowProps {
    leading?: ReactNode;
    overline?: string;
    title: string;
    subtitle?: string;
    /** Moves under the title when both do not fit side by side. */
    trailing?: ReactNode;
    /** Stays at the row's end. A row that can be pressed has a chevron there, unless this is null. */
    accessory?: ReactNode;
    onPress?(): void;
}

export function Row({leading, overline, title, subtitle, trailing, accessory, onPress}: RowProps): ReactElement {
    const roomForWords = useRoomForText(SIZES.rowTitle);
    const content = (
        <>
            {leading}
            <View style={styles.body}>
                <View style={roomForWords}>
                    {overline ? <Caption>{overline}</Caption> : null}
                    <Text variant="strong">{title}</Text>
                    {subtitle ? <Caption>{subtitle}</Caption> : null}
                </View>
                {trailing && <View style={styles.trailing}>{trailing}</View>}
            </View>
            {accessory === undefined && onPress ? <Icon name="chevron-right" color="outline" /> : accessory}
        </>
    );

    return onPress ? (
        <Touchable onPress={() => onPress()} style={styles.row}>
            {content}
        </Touchable>
    ) : (
        <View style={styles.row}>{content}</View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: SIZES.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SIZES.gap,
        paddingHorizontal: 14,
        paddingVertical: 11,
    },
    body: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 8,
        rowGap: 4,
    },
    trailing: {maxWidth: '100%', alignItems: 'flex-end', gap: 1},
});
