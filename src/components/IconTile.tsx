import {useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../styles/theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
    icon: IconName;
    tone?: Tone;
    size?: keyof typeof ICON_SIZES;
}

const ICON_SIZES = {row: 22, heading: 34, hero: 42};

export function IconTile({icon, tone = 'primary', size = 'row'}: IconTileProps): ReactElement {
    const {colors} = useTheme().theme;
    return (
        <View style={[styles.tile, styles[size], {backgroundColor: colors[`${tone}Tint`]}]}>
            <Icon name={icon} color={tone} size={ICON_SIZES[size]} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {alignItems: 'center', justifyContent: 'center'},
    row: {width: 40, height: 40, borderRadius: 12},
    heading: {width: 64, height: 64, borderRadius: 18},
    hero: {width: 88, height: 88, borderRadius: 44},
});
