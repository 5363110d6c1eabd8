import {useTheme} from '@rneui/themed';
import type {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormats} from '../hooks/useFormats';
import type {Tone} from '../styles/theme';
import {Text} from './Text';

export function DateTile({date, tone}: {date: DateTime; tone: Tone}): ReactElement {
    const {colors} = useTheme().theme;
    const formats = useFormats();
    return (
        <View style={[styles.tile, {backgroundColor: colors[`${tone}Tint`]}]}>
            <Text variant="title" color={tone} style={styles.day}>
                {date.day}
            </Text>
            <Text variant="tag" color={tone}>
                {formats.month(date)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {minWidth: 48, alignItems: 'center', borderRadius: 12, padding: 5},
    day: {lineHeight: 24},
});
