import {Avatar, useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Tone} from '../styles/theme';
import {Text} from './Text';

interface InitialsAvatarProps {
    name: string;
    tone?: Tone;
    /** The member's own: larger, and in solid colour. */
    prominent?: boolean;
}

export function InitialsAvatar({name, tone = 'primary', prominent}: InitialsAvatarProps): ReactElement {
    const {colors} = useTheme().theme;
    return (
        <View aria-hidden>
            <Avatar
                rounded
                size={prominent ? 56 : 40}
                containerStyle={{backgroundColor: prominent ? colors.primary : colors[`${tone}Tint`]}}>
                <Text
                    variant={prominent ? 'title' : 'section'}
                    color={prominent ? 'onPrimary' : tone}
                    align="center"
                    allowFontScaling={false}>
                    {initialsOf(name)}
                </Text>
            </Avatar>
        </View>
    );
}

function initialsOf(name: string): string {
    const [first = '', ...others] = name.trim().split(/\s+/);
    return (first.charAt(0) + (others.at(-1)?.charAt(0) ?? '')).toUpperCase();
}
