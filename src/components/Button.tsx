import {useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTexts} from '../hooks/useTexts';
import {layout} from '../styles/layout';
import {type ColorName, SIZES} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Kind = 'primary' | 'tinted' | 'plain' | 'danger';

export interface ButtonProps {
    label: string;
    kind?: Kind;
    icon?: IconName;
    busy?: boolean;
    disabled?: boolean;
    onPress(): void;
}

const LOOKS: Record<Kind, {ink: ColorName; fill?: ColorName}> = {
    primary: {ink: 'onPrimary', fill: 'primary'},
    tinted: {ink: 'primary', fill: 'primaryTint'},
    plain: {ink: 'primary'},
    danger: {ink: 'error'},
};

export function Button({label, kind = 'primary', icon, busy, disabled, onPress}: ButtonProps): ReactElement {
    const {colors} = useTheme().theme;
    const texts = useTexts().common;
    const {fill} = LOOKS[kind];
    const ink = disabled ? 'muted' : LOOKS[kind].ink;

    return (
        <Touchable
            aria-label={label}
            aria-busy={busy}
            disabled={disabled || busy}
            onPress={() => onPress()}
            style={[
                styles.button,
                fill && [styles.filled, {backgroundColor: colors[disabled ? 'neutralTint' : fill]}],
            ]}>
            {busy && <ActivityIndicator color={colors[ink]} accessibilityLabel={texts.loading} />}
            {icon && !busy && <Icon name={icon} color={ink} size={20} />}
            <Text variant={fill ? 'section' : 'strong'} color={ink} align="center" style={layout.shrink}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: SIZES.touchTarget,
        minWidth: SIZES.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    filled: {minHeight: SIZES.control, borderRadius: SIZES.buttonRadius, paddingHorizontal: 12, paddingVertical: 4},
});
