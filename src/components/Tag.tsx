import {useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../styles/theme';
import {Text} from './Text';

export function Tag({label, tone}: {label: string; tone: Tone}): ReactElement {
    const {colors} = useTheme().theme;
    return (
        <View style={[styles.tag, {backgroundColor: colors[`${tone}Tint`]}]}>
            <Text variant="tag" color={tone}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({tag: {borderRadius: 24, paddingHorizontal: 10, paddingVertical: 3}});
