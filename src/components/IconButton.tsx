import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {type ColorName, SIZES} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    color?: ColorName;
    disabled?: boolean;
    onPress(): void;
}

export function IconButton({icon, label, color, disabled, onPress}: IconButtonProps): ReactElement {
    return (
        <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
            <Icon name={icon} color={disabled ? 'barGrey' : color} size={24} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center'},
});
