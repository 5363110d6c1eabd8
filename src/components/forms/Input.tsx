import {useTheme} from '@rneui/themed';
import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {FONTS, SIZES} from '../../styles/theme';

export interface InputProps extends TextInputProps {
    ref?: Ref<TextInput>;
}

/** A bare text input in the app's type and colours. */
export function Input({style, ...props}: InputProps): ReactElement {
    const {colors} = useTheme().theme;
    return (
        <TextInput
            placeholderTextColor={colors.muted}
            cursorColor={colors.primary}
            style={[styles.input, {color: colors.text}, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: SIZES.touchTarget,
        paddingHorizontal: 13,
        paddingVertical: 12,
        fontFamily: FONTS.regular,
        fontSize: 16,
    },
});
