import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SIZES} from '../styles/theme';
import type {Selection} from './OptionSheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Past this, a word no longer fits a third of the screen, and would break in the middle. */
const MAX_SCALE_IN_THIRDS = 1.3;

export function Segmented<Value>({label, options, value, onChange}: Selection<Value>): ReactElement {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map(option => {
                const checked = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-checked={checked}
                        hitSlop={3}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, checked && styles.checked]}>
                        <Text
                            variant="label"
                            color={checked ? 'primary' : 'text'}
                            align="center"
                            maxFontSizeMultiplier={options.length > 2 ? MAX_SCALE_IN_THIRDS : undefined}>
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({colors, mode}) => ({
    track: {flexDirection: 'row', padding: 3, borderRadius: SIZES.fieldRadius, backgroundColor: colors.neutralTint},
    segment: {flex: 1, minHeight: 44, justifyContent: 'center', paddingHorizontal: 4, borderRadius: 10},
    // In the dark theme the surface is darker than the track, and alone would read as the choice not taken.
    checked: {backgroundColor: colors.surface, borderColor: colors.primary, borderWidth: mode === 'dark' ? 1 : 0},
}));
