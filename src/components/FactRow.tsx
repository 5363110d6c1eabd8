import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {SIZES} from '../styles/theme';
import {Text} from './Text';

export function FactRow({label, value}: {label: string; value: string}): ReactElement {
    return (
        <View accessible style={[layout.spread, styles.row]}>
            <Text color="muted" style={layout.shrink}>
                {label}
            </Text>
            <Text variant="strong" style={layout.shrink}>
                {value}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({row: {paddingHorizontal: SIZES.margin, paddingVertical: 12}});
