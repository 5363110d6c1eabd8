import {useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, StyleSheet} from 'react-native';
import {type ColorName, FONTS} from '../styles/theme';

interface TextProps extends NativeTextProps {
    variant?: keyof typeof variants;
    color?: ColorName;
    align?: 'center' | 'right';
}

export function Text({variant = 'body', color = 'text', align, style, ...props}: TextProps): ReactElement {
    const {colors} = useTheme().theme;
    const look = {color: colors[color], textAlign: align};
    return <NativeText style={[styles.base, variants[variant], look, style]} {...props} />;
}

const variants = StyleSheet.create({
    figure: {fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38},
    headline: {fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32},
    title: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28},
    section: {fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22},
    strong: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
    body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
    label: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19},
    caption: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19},
    tag: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
});

const styles = StyleSheet.create({base: {fontVariant: ['tabular-nums']}});
