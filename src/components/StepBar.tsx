import {useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTexts} from '../hooks/useTexts';
import type {ColorName} from '../styles/theme';

interface StepBarProps {
    /** Counted from 1. */
    step: number;
    steps: number;
    currentColor?: ColorName;
}

export function StepBar({step, steps, currentColor = 'barGreen'}: StepBarProps): ReactElement {
    const {colors} = useTheme().theme;
    const texts = useTexts().common;

    function colorOf(position: number): ColorName {
        if (position === step) {
            return currentColor;
        }
        return position < step ? 'barGreen' : 'divider';
    }

    return (
        <View accessible role="img" aria-label={texts.stepOf(step, steps)} style={styles.bar}>
            {Array.from({length: steps}, (_, index) => (
                <View key={index} style={[styles.step, {backgroundColor: colors[colorOf(index + 1)]}]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', gap: 4},
    step: {flex: 1, height: 5, borderRadius: 3},
});
